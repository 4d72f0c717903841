import { expect, test, vi } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { xy } from '../testing/test-drawing';
import { createTestRoads } from '../testing/test-roads';

const LIMIT = 'Segments are limited to 4 km; add an intermediate point.';
const NO_ROAD = 'No road or path joins those points.';
const failing = (failure) => () => {
  throw new FailureError(failure);
};

test('without premium a tap adds nothing and asks for nothing', () => {
  const offerPremium = vi.fn();
  const app = createTestRoads({ isPremium: () => false, offerPremium });
  app.tap([100, 100], [200, 100]);
  expect([app.points(), app.calls]).toEqual([[], []]);
  expect(offerPremium).toHaveBeenCalled();
});

test('a 403 offers premium once, and drops the waiting taps', async () => {
  const offerPremium = vi.fn();
  const app = createTestRoads({ offerPremium });
  app.tap([100, 100], [200, 100], [300, 100]);
  await app.answer(failing({ kind: 'refused', code: 'premium-required' }));
  expect(offerPremium).toHaveBeenCalledOnce();
  expect([app.notice(), app.roads.waiting()]).toEqual([undefined, []]);
});

test('the first tap only places the start; taps then move onto the road', async () => {
  const app = createTestRoads();
  await app.follow([100, 80]);
  expect([app.points(), app.calls]).toEqual([xy(100, 80), []]);
  await app.follow([200, 70], [300, 130]);
  expect(app.points()).toEqual(xy(100, 100, 200, 100, 300, 100));
  expect(app.vias()).toEqual(['150,110', '250,110']);
  app.undo();
  app.undo();
  expect(app.points()).toEqual(xy(100, 80));
  await app.follow([250, 100]);
  expect(app.points()).toEqual(xy(100, 100, 250, 100));
});

test('a point from another tool, or on another tab’s end, is joined to the road', async () => {
  const app = createTestRoads();
  app.put([100, 80]);
  await app.follow([200, 70]);
  expect(app.points()).toEqual(xy(100, 80, 200, 100));
  expect(app.vias()).toEqual(['100,100 150,110']);
  app.put([300, 130]);
  app.selectTab(1);
  await app.follow([103, 83], [297, 133]);
  expect(app.points()).toEqual(xy(100, 80, 300, 130));
  expect(app.vias()).toEqual(['100,100 200,110 300,100']);
});

test('bridges keep their place when a leg is joined', async () => {
  const app = createTestRoads();
  app.put([100, 80]);
  app.tap([200, 70]);
  const geometry = [100, 120, 140, 160, 200].map((x) => app.ground([x, 100]));
  await app.answer(() => ({ geometry, spans: xy(0, 1, 2, 3) }));
  expect(app.draft().roads[0].spans).toEqual(xy(0, 2, 3, 4));
});

test('a loop tapped before any reply closes on the start’s road', async () => {
  const app = createTestRoads();
  await app.follow([100, 80], [200, 100], [200, 200], [102, 82]);
  expect(app.draft().points.at(-1)).toEqual(app.draft().points[0]);
  expect(app.vias()).toEqual(['150,110', '200,160', '150,160']);
});

test('quick taps are answered in order, into the tab that they were made in', async () => {
  const app = createTestRoads();
  app.tap([100, 100], [200, 100], [300, 100]);
  expect(app.calls).toHaveLength(1);
  app.drafts.select(1);
  await app.answer();
  expect(app.points()).toEqual([]);
  app.drafts.select(0);
  expect(app.points()).toEqual(xy(100, 100, 200, 100, 300, 100));
});

test('the start moves only once a finger on it has lifted, and a memo is closed', async () => {
  const app = createTestRoads();
  app.tap([100, 80], [200, 100]);
  app.down([113, 80]);
  await app.answer();
  app.up([113, 80]);
  app.tools.openMemo({ ids: ['a'] });
  await app.clock.tickAsync(1000);
  expect(app.tools.state.getState().openMemo).toEqual({ ids: ['a'] });
  app.tools.closeMemo();
  await app.clock.tickAsync(100);
  await app.answer();
  expect(app.points()).toEqual(xy(100, 100, 200, 100, 113, 100));
});

test('a gap over 4 km is refused before any call, and one of 4 km is not', () => {
  const app = createTestRoads();
  app.tap([100, 0], [100, 800.1]);
  expect([app.calls, app.notice().body]).toEqual([[], LIMIT]);
  app.wait(500);
  app.tap([100, 799.97]);
  expect(app.calls).toHaveLength(1);
});

test.each([
  [
    'a result over 4 km',
    ({ from, to }) => ({ geometry: [from, { lat: -0.02, lng: 0 }, to] }),
    LIMIT,
  ],
  ['no route', () => ({ geometry: [] }), NO_ROAD],
  [
    'a road that leads nowhere',
    ({ from }) => ({ geometry: [from, from] }),
    NO_ROAD,
  ],
  [
    'the server’s own 4 km rule',
    failing({ kind: 'refused', code: 'road-too-long' }),
    LIMIT,
  ],
  [
    'being offline',
    failing({ kind: 'offline' }),
    'Offline — try again when connected.',
  ],
])('%s offers a straight leg, then goes on', async (_cause, reply, message) => {
  const app = createTestRoads();
  app.tap([100, 100], [200, 100], [300, 100]);
  await app.answer(reply);
  expect([app.kinds(), app.notice().body]).toEqual([[], message]);
  app.notice().action.run();
  await app.answer();
  expect(app.kinds()).toEqual(['straight', 'road']);
});

test.each([
  ['undo', 1],
  ['clear', 0],
])('a reply that arrives after %s is dropped', async (command, left) => {
  const app = createTestRoads();
  app.tap([100, 100], [200, 100]);
  app[command]();
  await app.answer();
  expect(app.points()).toHaveLength(left);
});

test('road geometry does not count towards the 2,000 points', async () => {
  const app = createTestRoads();
  app.tap([100, 100], [300, 100]);
  await app.answer(() => ({
    geometry: Array.from({ length: 2500 }, (_, i) =>
      app.ground([100 + i * 0.08, 110]),
    ),
  }));
  expect(app.kinds()).toEqual(['road']);
});
