import {
  decodeRoute,
  routeListSchema,
  cloudRouteSchema,
} from '@route-distance/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { connect } from '../testing/client';
import { namedRoute, newRoutePath, routePut } from '../testing/samples';
import { DATABASES } from '../testing/scratch';
import { startTestServer } from '../testing/test-server';

describe.each(DATABASES)('cloud routes on %s', (database) => {
  async function start() {
    const server = await startTestServer({ database });
    const user = await server.signIn();
    const list = async (who = user) =>
      routeListSchema.parse((await who.call('GET', '/routes')).body).routes;
    return { server, ...user, list, path: newRoutePath() };
  }

  test('keeps text as written, and measures the route itself', async () => {
    const { call, list, path } = await start();
    const put = routePut({
      ...namedRoute({ points: 2000, memos: 20, text: '🏃'.repeat(200) }),
      name: `皇居 <b>'); drop table routes;--`,
      distanceM: 1,
    });
    const saved = cloudRouteSchema.parse((await call('PUT', path, put)).body);
    expect(saved).toMatchObject({
      name: put.name,
      route: put.route,
      revision: 1,
      distanceM: decodeRoute(put.route).distanceM,
    });
    expect(await list()).toEqual([saved]);
  });

  test('a repeated PUT is harmless, and a stale one is refused', async () => {
    const { call, list, path } = await start();
    const first = routePut();
    expect(await call('PUT', path, first)).toEqual(
      await call('PUT', path, first),
    );
    const rivals = await Promise.all(
      ['A', 'B', 'C'].map((name) =>
        call('PUT', path, routePut({ name, baseRevision: 1 })),
      ),
    );
    const winners = rivals.filter(({ code }) => code !== 'stale');
    expect((await call('PUT', path, first)).code).toBe('stale');
    expect((await call('DELETE', `${path}?baseRevision=1`)).code).toBe('stale');
    expect(winners).toHaveLength(1);
    expect(await list()).toEqual([winners[0].body]);
  });

  test('late and repeated calls in any order never revive a route', async () => {
    const { call, list } = await start();
    const steps = fc.array(fc.integer({ min: -1, max: 2 }), { maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(steps, async (order) => {
        const path = newRoutePath();
        const edits = [0, 1, 2].map((baseRevision) =>
          routePut({ baseRevision }),
        );
        let revision = 0;
        for (const step of order) {
          if (step < 0) await call('DELETE', path);
          else await call('PUT', path, edits[step]);
          if (step === revision) revision += 1;
        }
        expect((await list()).map((route) => route.revision)).toEqual(
          order.includes(-1) || revision === 0 ? [] : [revision],
        );
        expect((await call('DELETE', path)).status).toBe(204);
        expect((await call('PUT', path, edits[0])).status).toBe(410);
      }),
      { numRuns: 25 },
    );
  });

  test("another user's token reaches nothing", async () => {
    const { server, call, list, path } = await start();
    const { body } = await call('PUT', path, routePut());
    const stranger = await server.signIn();
    expect(await list(stranger)).toEqual([]);
    const edit = routePut({ name: 'Theirs', baseRevision: 1 });
    expect((await stranger.call('PUT', path, edit)).status).toBe(410);
    expect((await stranger.call('PUT', path, routePut())).status).toBe(200);
    await stranger.call('DELETE', path);
    await stranger.call('DELETE', '/me');
    expect(await list()).toEqual([body]);
  });

  test('150 parallel saves leave exactly 100', async () => {
    const { server, call, token, list } = await start();
    const twin = await startTestServer({ env: server.storage });
    // Two SQLite connections in one process would wait for each other.
    const calls = [
      call,
      database === 'SQLite' ? call : connect(twin.url, token),
    ];
    const replies = await Promise.all(
      Array.from({ length: 150 }, (_, i) =>
        calls[i % 2]('PUT', newRoutePath(), routePut()),
      ),
    );
    expect(replies.filter((r) => r.code === 'route-limit')).toHaveLength(50);
    const routes = await list();
    expect(routes).toHaveLength(100);

    const path = `/routes/${routes[0].id}`;
    const rename = routePut({ baseRevision: 1 });
    expect((await call('PUT', path, rename)).status).toBe(200);
    await call('DELETE', path);
    expect((await call('PUT', newRoutePath(), routePut())).status).toBe(200);
  });

  test.each(['00Z', '00.5Z', '00.123456789Z'])(
    'takes a time that ends in %s',
    async (seconds) => {
      const { call, list, path } = await start();
      const updatedAt = `2026-05-01T09:30:${seconds}`;
      await call('PUT', path, routePut({ updatedAt }));
      expect(await list()).toMatchObject([{ updatedAt }]);
    },
  );

  test('refuses a route past a limit, naming the field', async () => {
    const { call, list, path } = await start();
    const { route } = namedRoute();
    const longTime = `2026-05-01T09:30:00.${'0'.repeat(500_000)}Z`;
    const memos = [{ ...route.memos[0], createdAt: longTime }];
    for (const [field, changes] of [
      ['updatedAt', { updatedAt: longTime }],
      ['route.memos.0.createdAt', { route: { ...route, memos } }],
      ['route.line', namedRoute({ points: 2001 })],
      ['route.line', { route: { ...route, line: 'not a line' } }],
      ['route.roads', namedRoute({ roadPoints: 20_001 })],
      ['route.memos', namedRoute({ memos: 21 })],
      ['route.memos.0.text', namedRoute({ text: 'x'.repeat(201) })],
      ['name', { name: 'x'.repeat(41) }],
      ['name', { name: 'a\0b' }],
      ['speedKmh', { speedKmh: 60.01 }],
    ]) {
      const { status, body } = await call('PUT', path, routePut(changes));
      expect([status, body.error.message.split(':')[0]]).toEqual([400, field]);
    }
    expect(await list()).toEqual([]);
  });
});
