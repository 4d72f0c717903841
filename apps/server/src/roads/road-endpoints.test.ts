import { EARTH_RADIUS_M, roadReplySchema } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { hasMonaco, MONACO_DIR, MONACO_PLACES } from '../testing/monaco';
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
  // Plain Valhalla 3.9.2's metres on foot and by bike, with no ferries. Its walk
  // to the chapel ends on the bridge above, so that one is to the door instead.
  const references = [
    ['casino', 'palace', 1633, 3035],
    ['market', 'beach', 2274, 2509],
    ['casino', 'chapel', 760, 1556],
    ['market', 'laTurbie', 3698, 5042],
    ['laTurbie', 'eze', 4270, 4537],
    ['northQuay', 'southQuay', 1114, 1137],
  ];
  const checks = references.flatMap(([start, end, walk, bike]) =>
    Object.entries({ walk, jog: walk, bike }).map(async ([mode, metres]) => {
      const [from, to] = [MONACO_PLACES[start], MONACO_PLACES[end]];
      const reply = await call('POST', '/route/road', { from, to, mode });
      if (metres > 4000) return expect(reply.code).toBe('road-too-long');
      const { lengthM } = roadReplySchema.parse(reply.body);
      expect(Math.abs(lengthM - metres)).toBeLessThan(0.05 * metres);
    }),
  );
  expect(await Promise.all(checks)).toHaveLength(18);

  const atSea = { from: MONACO_PLACES.palace, to: { lat: 43.72, lng: 7.445 } };
  expect((await call('POST', '/route/road', atSea)).body).toEqual({
    geometry: [],
    lengthM: 0,
  });
});
