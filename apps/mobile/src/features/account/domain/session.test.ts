import { expect, test, vi } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { createRetiredTokens } from '../data/retired-tokens';
import { createSessionStorage } from '../data/session-storage';
import { memoryToken } from '../testing/memory-token';
import { openSession } from './session';

const account = { userId: 'a', email: 'a@example.com', premium: false };
const offline = () => Promise.reject(new FailureError({ kind: 'offline' }));

async function setUp(calls = {}) {
  let sessions = 0;
  const api = {
    createSession: async () => ({ token: `token-${++sessions}`, account }),
    endSession: async () => {},
    deleteAccount: async () => {},
    fetchAccount: offline,
    isDeleted: async () => false,
    ...calls,
  };
  const [items, token, retired] = [new Map(), memoryToken(), memoryToken()];
  const restart = () =>
    openSession(
      api,
      createSessionStorage(memoryRecords(items).records, token),
      createRetiredTokens(retired),
    );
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

  const waits = ['to save', 'to share'].map((why) =>
    session.requireSignIn(why),
  );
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
  expect(session.store.getState()).toEqual({ account, viewerId: 'a' });
});

test('drafts stay in view after a 401, until a sign-out', async () => {
  const { session, restart } = await signedIn();
  session.onUnauthorized('token-1');
  expect((await restart()).store.getState()).toEqual({ viewerId: 'a' });
  await session.signOut();
  expect((await restart()).store.getState()).toEqual({});
});

test("work on one account's route does not go on under another", async () => {
  const { session } = await setUp();
  const waits = ['a', 'b'].map((id) => session.requireSignIn('to save', id));
  await session.signIn(account.email, '123456');
  session.closePrompt();
  expect(await Promise.all(waits)).toEqual([true, false]);
});

test("an offline sign-out ends the server's session later, once", async () => {
  const endSession = vi.fn(async () => {}).mockImplementationOnce(offline);
  const { session, restart } = await signedIn({ endSession });
  await session.signOut();
  const later = await restart();
  expect([session.token(), later.token()]).toEqual([undefined, undefined]);
  await later.signIn(account.email, '123456');
  await later.catchUp();
  await later.catchUp();
  expect(endSession.mock.calls).toEqual([['token-1'], ['token-1']]);
  expect(later.token()).toBe('token-2');
});

test('a second window follows sign-in, premium and sign-out', async () => {
  const { session, restart } = await setUp();
  const other = await restart();
  await session.signIn(account.email, '123456');
  await expect.poll(other.token).toBe('token-1');
  session.confirm({ ...account, premium: true });
  await expect.poll(() => other.store.getState().account.premium).toBe(true);
  await session.signOut();
  await expect.poll(other.store.getState).toEqual({});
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

test('a 401 for a deleted account erases its data, and says why', async () => {
  const { session, restart } = await signedIn({ isDeleted: async () => true });
  const cleanUp = vi.fn();
  session.onAccountDeleted(cleanUp);
  session.onUnauthorized('token-1');
  await expect.poll(() => cleanUp.mock.calls).toEqual([['a']]);
  expect(session.store.getState().prompt.reason).toContain('was deleted');
  expect((await restart()).store.getState()).toEqual({});
});

test('signed out too, only accounts known to be deleted are erased', async () => {
  const isDeleted = async (id) => (id === 'unsure' ? offline() : id === 'gone');
  const { session } = await setUp({ isDeleted });
  const cleanUp = vi.fn();
  session.onAccountDeleted(cleanUp, async () => ['unsure', 'gone', 'alive']);
  await session.catchUp();
  expect(cleanUp.mock.calls).toEqual([['gone']]);
});

test('a reply that arrives during a sign-out leaves no account behind', async () => {
  const { session, restart } = await signedIn();
  const leaving = session.signOut();
  session.confirm({ ...account, premium: true });
  await leaving;
  expect((await restart()).store.getState().viewerId).toBeUndefined();
});
