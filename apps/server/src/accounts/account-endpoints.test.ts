import { accountSchema } from '@route-distance/contract';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../limits';
import { connect, localReceipt } from '../testing/client';
import { namedRoute, newRoutePath, routePut } from '../testing/samples';
import { DATABASES } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';

const email = 'kim@example.com';
const other = (code) => (code === '000000' ? '000001' : '000000');
const times = (count, act) => Promise.all(Array.from({ length: count }, act));

describe.each(DATABASES)('accounts on %s', (database) => {
  async function start() {
    const server = await startTestServer({ database });
    const ask = () => server.call('POST', '/auth/code', { email });
    const enter = (code) =>
      server.call('POST', '/auth/session', { email, code });
    return { ...server, ask, enter };
  }

  test('signs in however the address and code are typed', async () => {
    const { call, codeFor, signIn } = await start();
    const { account } = await signIn(email);
    await call('POST', '/auth/code', { email: ' KIM@Example.com ' });
    const code = codeFor(email).replace(/^\d{3}/, ' $& ');
    const { body } = await call('POST', '/auth/session', {
      email: 'ｋｉｍ@example.com',
      code,
    });
    expect(accountSchema.parse(body.account)).toEqual(account);
    expect(account).toMatchObject({ email, premium: false });
  });

  test('a code works once, also when sent twice at a time', async () => {
    const { ask, enter, codeFor } = await start();
    await ask();
    const replies = await times(4, () => enter(codeFor(email)));
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200, 400, 400, 400,
    ]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gives %i', async (tries, status) => {
    const { ask, enter, codeFor } = await start();
    await ask();
    await times(tries, () => enter(other(codeFor(email))));
    expect((await enter(codeFor(email))).status).toBe(status);
  });

  test('a code expires after ten minutes', async () => {
    const { ask, enter, codeFor } = await start();
    await ask();
    passTime(10 * 60_000);
    expect((await enter(codeFor(email))).code).toBe('wrong-code');
  });

  test('sends an address ten codes an hour', async () => {
    const { ask } = await start();
    const replies = await times(15, ask);
    expect(replies.filter(({ status }) => status === 204)).toHaveLength(10);
    expect((await ask()).body.error).toMatchObject({
      code: 'rate-limited',
      reason: 'too-many-codes',
    });
    passTime(60 * 60_000);
    expect((await ask()).status).toBe(204);
  });

  test('answers alike for an address with and without an account', async () => {
    const { ask, enter, codeFor, signIn } = await start();
    const probe = async () => [await ask(), await enter(other(codeFor(email)))];
    const without = await probe();
    await signIn(email);
    expect(await probe()).toEqual(without);
  });

  test('stores no token and no code', async () => {
    const { ask, codeFor, signIn, db } = await start();
    const { token, call } = await signIn(email);
    const link = await call('POST', '/share', namedRoute());
    await ask();
    for (const table of ['sessions', 'sign_in_codes', 'shares']) {
      const row = await db.selectFrom(table).selectAll().executeTakeFirst();
      for (const secret of [token, link.body.token, codeFor(email)]) {
        expect(Object.values(row)).not.toContain(secret);
      }
    }
  });

  test('sign-out ends one token, and a year ends the rest', async () => {
    const { signIn } = await start();
    const phone = await signIn(email);
    const tablet = await signIn(email);
    expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
    expect((await phone.call('GET', '/me')).status).toBe(401);
    expect((await tablet.call('GET', '/me')).body.email).toBe(email);
    passTime(365 * DAY_MS);
    expect((await tablet.call('GET', '/me')).status).toBe(401);
  });

  test("deleting an account removes its data and nobody else's", async () => {
    const { signIn, call, db } = await start();
    const users = [await signIn(email), await signIn()];
    const links = [];
    for (const user of users) {
      await user.call('PUT', newRoutePath(), routePut());
      await user.call('DELETE', newRoutePath());
      await user.call('POST', '/premium/verify', localReceipt());
      links.push((await user.call('POST', '/share', namedRoute())).body.token);
    }
    expect((await users[0].call('DELETE', '/me')).status).toBe(204);

    expect((await users[0].call('GET', '/me')).status).toBe(401);
    expect((await call('GET', `/share/${links[0]}`)).status).toBe(404);
    expect((await call('GET', `/share/${links[1]}`)).status).toBe(200);
    for (const table of ['sessions', 'routes', 'deleted_routes', 'purchases']) {
      expect(await db.selectFrom(table).select('account_id').execute()).toEqual(
        [{ account_id: users[1].account.userId }],
      );
    }
  });

  test('tells a signed-out device that its account was deleted', async () => {
    const { signIn, call } = await start();
    const user = await signIn(email);
    const ask = async (id) =>
      (await call('GET', `/deleted-accounts/${id}`)).body;
    expect(await ask(user.account.userId)).toEqual({ deleted: false });
    await user.call('DELETE', '/me');
    const again = await signIn(email);
    expect(await ask(user.account.userId)).toEqual({ deleted: true });
    expect(await ask(again.account.userId)).toEqual({ deleted: false });
    expect(await ask('unknown')).toEqual({ deleted: false });
  });

  test('every private call refuses a missing or unknown token', async () => {
    const { url } = await start();
    for (const token of [undefined, 'x'.repeat(43)]) {
      for (const [method, path] of [
        ['DELETE', '/auth/session'],
        ['GET', '/me'],
        ['DELETE', '/me'],
        ['GET', '/routes'],
        ['PUT', newRoutePath()],
        ['DELETE', newRoutePath()],
        ['POST', '/share'],
        ['POST', '/premium/verify'],
        ['POST', '/route/road'],
      ]) {
        const { status, code } = await connect(url, token)(method, path);
        expect([path, status, code]).toEqual([path, 401, 'unauthorized']);
      }
    }
  });
});
