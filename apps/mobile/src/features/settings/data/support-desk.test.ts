import { contactMessageSchema } from '@route-distance/contract';
import { expect, test, vi } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import sample from './stored-samples/contact-draft-v1.json';
import { createSupport } from './support-desk';

function desk() {
  const call = vi.fn();
  const { records } = memoryRecords(
    new Map([['contact-draft', JSON.stringify(sample)]]),
  );
  return { call, ...createSupport({ call }, records, '1.2.3') };
}

test('opens the stored sample', async () => {
  expect(await desk().readDraft()).toEqual(sample.data);
});

test('a message goes with the version and the time, and its draft ends', async () => {
  const { call, send, readDraft } = desk();
  await send(sample.data);
  expect(contactMessageSchema.parse(call.mock.calls[0][0].body)).toMatchObject({
    ...sample.data,
    appVersion: '1.2.3',
  });
  expect(await readDraft()).toEqual({ category: 'question', body: '' });
});

test('a message that fails keeps its draft', async () => {
  const { call, send, readDraft } = desk();
  call.mockRejectedValue(new Error('offline'));
  await expect(send(sample.data)).rejects.toThrow();
  expect(await readDraft()).toEqual(sample.data);
});
