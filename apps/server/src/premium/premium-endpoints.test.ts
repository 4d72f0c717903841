import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../limits';
import { localReceipt } from '../testing/client';
import { DATABASES } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';

describe.each(DATABASES)('premium on %s', (database) => {
  test('a local receipt buys 30 days, however often it is shown', async () => {
    const { call } = await (await startTestServer({ database })).signIn();
    const receipt = localReceipt();
    const { body } = await call('POST', '/premium/verify', receipt);
    expect(body.premium).toBe(true);
    passTime(29 * DAY_MS);
    expect((await call('POST', '/premium/verify', receipt)).body).toEqual(body);
    passTime(DAY_MS);
    expect((await call('GET', '/me')).body.premium).toBe(false);
    expect((await call('POST', '/premium/verify', receipt)).status).toBe(422);
  });

  test('a purchase belongs to one account', async () => {
    const { signIn } = await startTestServer({ database });
    const users = [await signIn(), await signIn()];
    const receipt = localReceipt();
    const replies = await Promise.all(
      users.map(({ call }) => call('POST', '/premium/verify', receipt)),
    );
    const loser = users[replies.findIndex((r) => r.code === 'receipt-taken')];
    expect(replies.filter(({ body }) => body.premium)).toHaveLength(1);
    expect((await loser.call('GET', '/me')).body.premium).toBe(false);
  });

  test.each([
    ['apple', 'not-set-up'],
    ['google', 'not-set-up'],
    ['local', 'receipt-refused'],
  ])('a made-up %s receipt is %s', async (store, code) => {
    const { call } = await (await startTestServer({ database })).signIn();
    const reply = await call('POST', '/premium/verify', {
      store,
      receipt: 'x',
    });
    expect(reply.code).toBe(code);
  });
});
