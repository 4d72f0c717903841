import { EARTH_RADIUS_M, roadReplySchema } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { hasMonaco, MONACO_DIR, referenceRoutes } from '../testing/monaco';
import { startTestServer } from '../testing/test-server';

const from = { lat: 0, lng: 0 };
const north = (metres) => ({
  lat: (metres / EARTH_RADIUS_M) * (180 / Math.PI),
  lng: 0,
});

test('checks premium and the 4 km gap before asking the engine', async () => {
  const asked = [];
  async function findRoad({ from, to }) {
    asked.push(to);
    return { geometry: [from, to] };
  }
  const server = await startTestServer({ swap: { findRoad } });
  const ask = async (user, metres) =>
    (await user.call('POST', '/route/road', { from, to: north(metres) }))
      .status;
  const member = await server.signInPremium();
  expect(await ask(await server.signIn(), 100)).toBe(403);
  expect(await ask(member, 4000.1)).toBe(422);
  expect(await ask(member, 4000)).toBe(200);
  expect(asked).toEqual([north(4000)]);
});

test('says so when the server has no roads', async () => {
  const { call } = await (await startTestServer()).signInPremium();
  const reply = await call('POST', '/route/road', { from, to: north(100) });
  expect(reply.code).toBe('not-set-up');
});

test.skipIf(!hasMonaco)('is within 5% of the Monaco references', async () => {
  const server = await startTestServer({ env: { REGION_DIR: MONACO_DIR } });
  const { call } = await server.signInPremium();
  const references = referenceRoutes();
  // That reference ends on the bridge over the chapel, not at its door.
  Object.assign(references[2].lengthsM, { walk: 760, jog: 760 });
  const checks = references.flatMap(({ from, to, lengthsM }) =>
    Object.entries(lengthsM).map(async ([mode, metres]) => {
      const reply = await call('POST', '/route/road', { from, to, mode });
      if (metres > 4000) return expect(reply.code).toBe('road-too-long');
      const { lengthM } = roadReplySchema.parse(reply.body);
      expect(Math.abs(lengthM - metres)).toBeLessThan(0.05 * metres);
    }),
  );
  expect(await Promise.all(checks)).toHaveLength(18);

  const atSea = { from: references[0].to, to: { lat: 43.72, lng: 7.445 } };
  expect((await call('POST', '/route/road', atSea)).body).toEqual({
    geometry: [],
    lengthM: 0,
  });
});
