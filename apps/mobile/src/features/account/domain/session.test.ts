import { expect, test, vi } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { createSessionStorage } from '../data/session-storage';
import { memoryToken } from '../testing/memory-token';
import { openSession } from './session';

const account = { userId: 'a', email: 'a@example.com', premium: false };
const offline = () => Promise.reject(new FailureError({ kind: 'offline' }));

async function setUp(calls = {}) {
  let sessions = 0;
  const api = {
    openSession: async () => ({ token: `token-${++sessions}`, account }),
    closeSession: async () => {},
    deleteAccount: async () => {},
    ...calls,
  };
  const storage = createSessionStorage(memoryRecords().records, memoryToken());
  const restart = () => openSession(api, storage);
  return { session: await restart(), restart };
}

async function signedIn(calls?) {
  const device = await setUp(calls);
  await device.session.signIn(account.email, '123456');
  return device;
}

test('a sign-in survives a restart', async () => {
  const session = await (await signedIn()).restart();
  expect(session.store.getState().account).toEqual(account);
  expect(session.token()).toBe('token-1');
  expect(await session.requireSignIn('why')).toBe(true);
  expect(session.store.getState().prompt).toBeUndefined();
});

test('all who wait for a sign-in share one prompt and its outcome', async () => {
  const { session } = await setUp();
  const cancelled = session.requireSignIn('to save');
  session.closePrompt();
  expect(await cancelled).toBe(false);

  const waits = ['to save', 'to share'].map(session.requireSignIn);
  expect(session.store.getState().prompt.reason).toBe('to save');
  await session.signIn(account.email, '123456');
  session.closePrompt();
  expect(await Promise.all(waits)).toEqual([true, true]);
});

test('a 401 signs out and asks for a sign-in with the same address', async () => {
  const { session, restart } = await signedIn();
  session.onUnauthorized('token-1');
  expect(session.store.getState()).toMatchObject({
    account: undefined,
    prompt: { email: account.email },
  });
  expect((await restart()).token()).toBeUndefined();
});

test('a late 401 for an earlier session changes nothing', async () => {
  const { session } = await signedIn();
  await session.signOut();
  session.onUnauthorized('token-1');
  await session.signIn(account.email, '123456');
  session.onUnauthorized('token-1');
  expect(session.store.getState()).toEqual({ account });
});

test('signing out sends the token to be revoked, and works offline', async () => {
  const sent = [];
  const { session, restart } = await signedIn({
    closeSession: () => (sent.push(session.token()), offline()),
  });
  await session.signOut();
  expect(sent).toEqual(['token-1']);
  expect(session.token()).toBeUndefined();
  expect((await restart()).token()).toBeUndefined();
});

test('the confirmed premium flag holds offline and after a restart', async () => {
  const { session, restart } = await signedIn({ fetchAccount: offline });
  session.confirm({ ...account, premium: true });
  await session.refresh();
  expect((await restart()).store.getState().account.premium).toBe(true);
});

test('neither an older reply nor another account undoes a purchase', async () => {
  let reply;
  const { session } = await signedIn({
    fetchAccount: () => new Promise((resolve) => (reply = resolve)),
  });
  const refreshing = session.refresh();
  session.confirm({ ...account, premium: true });
  reply(account);
  await refreshing;
  session.confirm({ ...account, userId: 'b' });
  expect(session.store.getState().account).toEqual({
    ...account,
    premium: true,
  });
});

test('the device forgets an account only once the server has deleted it', async () => {
  const deleteAccount = vi.fn(async () => {}).mockImplementationOnce(offline);
  const { session, restart } = await signedIn({ deleteAccount });
  const cleanUp = vi.fn();
  session.onAccountDeleted(cleanUp);
  await expect(session.deleteAccount()).rejects.toThrow('offline');
  expect(cleanUp).not.toHaveBeenCalled();
  expect(session.token()).toBe('token-1');

  await session.deleteAccount();
  expect(cleanUp).toHaveBeenCalledWith('a');
  expect((await restart()).token()).toBeUndefined();
});
