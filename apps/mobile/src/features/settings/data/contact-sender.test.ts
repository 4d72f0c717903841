import { randomUUID } from 'node:crypto';
import { contactMessageSchema } from '@route-distance/contract';
import { expect, test, vi } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import sample from './stored-samples/contact-draft-v1.json';
import trySample from './stored-samples/contact-try-v1.json';
import { createContactSender } from './contact-sender';

function openSender({
  items = new Map([['contact-draft/ann', JSON.stringify(sample)]]),
  viewerId = 'ann',
  userId = viewerId,
} = {}) {
  const call = vi.fn();
  let deletion;
  const sender = createContactSender({
    api: { call },
    records: memoryRecords(items).records,
    appVersion: '1.2.3',
    session: {
      store: { getState: () => ({ viewerId }) },
      userId: () => userId,
      onAccountDeleted: (erase, owners) => (deletion = { erase, owners }),
    },
    newId: randomUUID,
  });
  async function idOfSend(changes = {}) {
    await sender.send({ ...sample.data, ...changes }).catch(() => {});
    return call.mock.lastCall[0].body.id;
  }
  return { call, items, idOfSend, ...sender, ...deletion };
}

test("the device's draft goes to the account that opens it, and is erased with that", async () => {
  const items = new Map([['contact-draft', JSON.stringify(sample)]]);
  const shownTo = (viewerId) => openSender({ items, viewerId }).readDraft();
  expect(await shownTo(null)).toEqual(sample.data);
  expect(await shownTo('ann')).toEqual(sample.data);
  expect((await shownTo(null)).body).toBe('');
  expect((await shownTo('bob')).body).toBe('');
  expect(await shownTo('ann')).toEqual(sample.data);

  const { owners, erase } = openSender({ items });
  expect(await owners()).toEqual(['ann']);
  await erase('ann');
  expect(items.size).toBe(0);
});

test('a message goes with the version and the time, and leaves nothing behind', async () => {
  const { call, send, items } = openSender();
  await send(sample.data);
  expect(contactMessageSchema.parse(call.mock.calls[0][0].body)).toMatchObject({
    ...sample.data,
    appVersion: '1.2.3',
  });
  expect(items.size).toBe(0);
});

test('a message that fails keeps its draft, and its id through a restart', async () => {
  const first = openSender();
  first.call.mockRejectedValue(new Error('timeout'));
  const id = await first.idOfSend();
  const restarted = openSender({ items: first.items });
  expect(await restarted.readDraft()).toEqual(sample.data);
  expect(await restarted.idOfSend()).toBe(id);
  expect(await restarted.idOfSend()).not.toBe(id);
});

test.each([
  ['nothing', true, {}, 'ann'],
  ['the text', false, { body: 'Another matter.' }, 'ann'],
  ['the category', false, { category: 'billing' }, 'ann'],
  ['the sender', false, {}, null],
])(
  'with %s changed, the stored try is repeated: %s',
  async (_, isRepeat, changes, userId) => {
    const items = new Map([['contact-try/ann', JSON.stringify(trySample)]]);
    const id = await openSender({ items, userId }).idOfSend(changes);
    expect(id === trySample.data.id).toBe(isRepeat);
  },
);
