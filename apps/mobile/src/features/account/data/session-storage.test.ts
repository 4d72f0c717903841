import { expect, test } from 'vitest';
import { notices } from '@/core/notices/notices';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { memoryToken } from '../testing/memory-token';
import { createSessionStorage } from './session-storage';
import sample from './stored-samples/sign-in-v1.json';

const signedIn = (userId) => ({
  token: `token-of-${userId}`,
  account: { userId, email: `${userId}@example.com`, premium: false },
});

function setUp(items?, token = memoryToken()) {
  const device = memoryRecords(items);
  const storage = createSessionStorage(device.records, token);
  return { ...device, token, storage };
}

test('opens the sign-in that version 1 stored', async () => {
  const { storage } = setUp(
    new Map(Object.entries(sample.records)),
    memoryToken(sample.secureStore),
  );
  expect(await storage.read()).toMatchObject({
    token: sample.secureStore,
    account: { email: 'walker@example.com', premium: true },
  });
});

test('the token goes to the secure store and nowhere else', async () => {
  const { storage, token, items } = setUp();
  await storage.write(signedIn('a'));
  expect(token.value).toBe('token-of-a');
  expect([...items.values()].join()).not.toContain('token-of-a');
  expect(await storage.read()).toEqual(signedIn('a'));
});

test('a token that outlived a reinstall signs nobody in', async () => {
  const { storage } = setUp(new Map(), memoryToken('left-over'));
  expect(await storage.read()).toBeUndefined();
});

test('a failed write is shown and pairs no token with the wrong account', async () => {
  const full = setUp();
  await full.storage.write(signedIn('a'));
  full.disk.full = true;
  await full.storage.write(signedIn('b'));
  expect(await full.storage.read()).toBeUndefined();
  expect(full.failures).toEqual([{ kind: 'write-failed' }]);

  const locked = setUp();
  await locked.storage.write(signedIn('a'));
  locked.token.locked = true;
  await locked.storage.write(signedIn('b'));
  locked.token.locked = false;
  expect(await locked.storage.read()).toBeUndefined();
  expect(notices.getState().current.title).toBe('Not stored');
});

test('signing out holds even if the secure store refuses', async () => {
  const { storage, token } = setUp();
  await storage.write(signedIn('a'));
  token.locked = true;
  expect(await storage.clear()).toBe(true);
  token.locked = false;
  expect(await storage.read()).toBeUndefined();
});
