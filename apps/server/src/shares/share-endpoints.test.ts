import { decodeRoute, shareReplySchema } from '@route-distance/contract';
import { describe, expect, test } from 'vitest';
import { SERVER_LIMITS } from '../limits';
import { namedRoute, newRoutePath, routePut, WHEN } from '../testing/samples';
import { DATABASES } from '../testing/scratch';
import { startTestServer } from '../testing/test-server';

describe.each(DATABASES)('share links on %s', (database) => {
  test('a link shows anyone the snapshot and nothing more', async () => {
    const { url, call, signIn } = await startTestServer({ database });
    const owner = await signIn();
    const shared = namedRoute();
    const path = newRoutePath();
    await owner.call('PUT', path, routePut(shared));
    const made = await owner.call('POST', '/share', { ...shared, age: 30 });
    const link = shareReplySchema.parse(made.body);
    await owner.call('DELETE', path);

    expect(link.url).toBe(`${url}/s/${link.token}`);
    expect((await call('GET', `/share/${link.token}`)).body).toEqual({
      ...shared,
      distanceM: decodeRoute(shared.route).distanceM,
      createdAt: expect.any(String),
    });
  });

  test('an unknown or malformed token is 404', async () => {
    const { call } = await startTestServer({ database });
    for (const token of ['A'.repeat(22), '', '%00', '%E0', 'x'.repeat(500)]) {
      expect((await call('GET', `/share/${token}`)).code).toBe('not-found');
    }
  });

  test('sharing an unchanged route again stores nothing more', async () => {
    const { db, signIn } = await startTestServer({ database });
    const [kim, lee] = [await signIn(), await signIn()];
    const route = namedRoute();
    const share = async ({ call }, body = route) =>
      (await call('POST', '/share', body)).body.token;
    const repeats = await Promise.all([kim, kim, kim].map((u) => share(u)));
    const others = [
      await share(lee),
      await share(kim, { ...route, name: 'B' }),
    ];
    expect(new Set([...repeats, ...others]).size).toBe(3);
    expect(await db.selectFrom('shares').selectAll().execute()).toHaveLength(3);
  });

  test("an account's links are limited in bytes, and its saves go on", async () => {
    const { db, signIn } = await startTestServer({ database });
    const { call, account } = await signIn();
    const large = namedRoute({ points: 2000 });
    const first = await call('POST', '/share', large);
    const usedBytes = SERVER_LIMITS.shareBytesPerAccount - 12_000;
    await db
      .insertInto('shares')
      .values({
        token_hash: 'earlier',
        account_id: account.userId,
        content: '🏃'.repeat(usedBytes / 4),
        distance_m: 0,
        created_at: WHEN,
      })
      .execute();

    const refused = await call('POST', '/share', { ...large, name: 'B' });
    expect(refused.code).toBe('share-limit');
    expect(await call('POST', '/share', large)).toEqual(first);
    expect((await call('POST', '/share', namedRoute())).status).toBe(200);
    expect((await call('PUT', newRoutePath(), routePut(large))).status).toBe(
      200,
    );
  });

  test('the limit of links holds under parallel requests', async () => {
    const { db, signIn } = await startTestServer({ database });
    const { call, account } = await signIn();
    const rows = Array.from(
      { length: SERVER_LIMITS.sharesPerAccount - 2 },
      (_, i) => ({
        token_hash: String(i),
        account_id: account.userId,
        content: '{}',
        distance_m: 0,
        created_at: WHEN,
      }),
    );
    await db.insertInto('shares').values(rows).execute();
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map(() => call('POST', '/share', namedRoute())),
    );
    expect(replies.filter((r) => r.code === 'share-limit')).toHaveLength(3);
  });
});
