import { expect, test } from 'vitest';
import { isClosed } from '../draft';
import { createTestDrawing, crowd, xy } from '../testing/test-drawing';

const TRIANGLE = xy(100, 100, 300, 100, 200, 300);

test('a tap adds its point on release, where the finger came down, and ticks', () => {
  const app = createTestDrawing();
  app.down([120, 340]);
  expect(app.points()).toEqual([]);
  app.up([122, 341]);
  expect([app.points(), app.ticks()]).toEqual([[[120, 340]], 1]);
});

test('twenty taps 120 ms and 8 pt apart give twenty points in order', () => {
  const app = createTestDrawing();
  const view = app.camera.viewport();
  const row = Array.from({ length: 20 }, (_, i) => [100 + 8 * i, 200]);
  app.tap(...row);
  expect(app.points()).toEqual(row);
  expect(app.camera.viewport()).toBe(view);
});

test.each([
  ['in the open', [50, 400]],
  ['beside a vertex', [305, 105]],
  ['beside a leg’s handle', [205, 105]],
])('a quick skid of 23 pt %s is a tap, and moves nothing', (_where, [x, y]) => {
  const app = createTestDrawing();
  const view = app.camera.viewport();
  app.put(...TRIANGLE);
  app.drag(xy(x, y, x, y + 23));
  app.wait(2000);
  expect(app.camera.viewport()).toBe(view);
  expect(app.points()).toEqual([...TRIANGLE, [x, y]]);
  expect(app.liveState()).toEqual({});
});

test.each([
  ['a slow press that wobbles', xy(99, 99, 107, 99, 99, 91), 550, 1],
  ['a rest and then a quick pan', xy(99, 99, 99, 115), 450, 0],
  ['a resting finger', xy(99, 99), 800, 0],
  ['a slow pan that comes back', xy(99, 99, 119, 99, 99, 99), 300, 0],
  ['a quick pan of 25 pt', xy(99, 99, 124, 99), 0, 0],
])('%s adds so many points', (_what, corners, holdMs, count) => {
  const app = createTestDrawing();
  app.drag(corners, { holdMs });
  expect(app.points()).toHaveLength(count);
});

test('a slow press on a handle that rolls as it lifts is a tap', () => {
  const app = createTestDrawing();
  app.put(...TRIANGLE);
  app.drag(xy(305, 105, 305, 111), { holdMs: 400 });
  expect(app.points()).toEqual([...TRIANGLE, [305, 105]]);
});

test('a mouse does not skid: a quick drag of 4 pt pans', () => {
  const app = createTestDrawing();
  const ground = app.ground([100, 100]);
  app.down([100, 100], 0, { mouse: true });
  app.up([104, 100]);
  expect([app.points(), app.screen(ground)]).toEqual([[], [104, 100]]);
});

test('a tap within 3 pt of the last point is a bounce', () => {
  const app = createTestDrawing();
  app.tap(...xy(100, 100, 102, 102, 104, 100));
  expect(app.points()).toEqual(xy(100, 100, 104, 100));
});

test('a tap on the line or on a middle vertex doubles back', () => {
  const app = createTestDrawing();
  app.tap(...TRIANGLE, [302, 101], [200, 100]);
  expect(app.points()).toEqual([...TRIANGLE, [300, 100], [200, 100]]);
  expect(app.draft().points[3]).toEqual(app.draft().points[1]);
});

test('a tap within 12 pt of the start closes the loop, once for each lap', () => {
  const app = createTestDrawing();
  app.tap(...TRIANGLE, [111, 100], [102, 106]);
  expect(app.points()).toEqual([...TRIANGLE, TRIANGLE[0]]);
  expect(isClosed(app.draft())).toBe(true);
  app.wait(400);
  app.tap([100, 110]);
  expect(app.points().at(-1)).toEqual([100, 110]);
  app.tap([100, 200], [100, 110]);
  expect(isClosed(app.draft())).toBe(true);
});

test.each([
  ['13 pt away', [...TRIANGLE, [113, 100]]],
  ['with two points', xy(100, 100, 300, 100, 108, 100)],
  ['never 44 pt from the start', xy(100, 100, 140, 100, 120, 130, 108, 100)],
])('there is no snap %s', (_why, taps) => {
  const app = createTestDrawing();
  app.tap(...taps);
  expect(app.points()).toEqual(taps);
});

test('a point within 12 pt of another tab’s start or end lands on it', () => {
  const app = createTestDrawing();
  app.put(...TRIANGLE);
  const [start, , end] = app.draft().points;
  app.selectTab(1);
  app.tap(...xy(108, 108, 308, 100, 192, 292));
  expect(app.draft().points).toEqual([start, expect.anything(), end]);
  expect(app.points()[1]).toEqual([308, 100]);
});

test('a tap past 2,000 points is refused with the toast', () => {
  const app = createTestDrawing();
  app.put(...crowd(2000));
  app.tap([300, 400]);
  expect(app.points()).toHaveLength(2000);
  expect(app.notice().body).toContain('2,000 points');
});

test('a tap across 180° takes the short way, and is stored within ±180°', () => {
  const app = createTestDrawing({ spot: { lat: 0, lng: 180, zoom: 13 } });
  app.tap([100, 300], [300, 300]);
  expect(app.draft().points.map(({ lng }) => Math.sign(lng))).toEqual([1, -1]);
  expect(app.metres()).toBeCloseTo(
    (200 * 2 * Math.PI * 6_371_008) / 512 / 2 ** 13,
    0,
  );
});

test('each tool is learnt by one use, and one tip follows the first route', () => {
  const app = createTestDrawing();
  const hints = app.hints.state.getState;
  app.tap([100, 100]);
  expect(hints()).toEqual({ learnt: ['tap'] });
  app.tap([200, 100]);
  expect(hints().tip).toBe('editing');
  app.wait(10_000);
  app.tap([300, 100]);
  expect(hints()).toEqual({ learnt: ['tap', 'editing'] });
});
