import { expect, test } from 'vitest';
import { isClosed } from '../draft';
import { createDesk, crowd } from '../testing/desk';

const TRIANGLE = [
  [100, 100],
  [300, 100],
  [200, 300],
];

test('a tap adds its point on release, where the finger was, and ticks', () => {
  const desk = createDesk();
  desk.down([120, 340]);
  expect(desk.points()).toEqual([]);
  desk.up([120, 340]);
  expect(desk.points()).toEqual([[120, 340]]);
  expect(desk.tick).toHaveBeenCalledOnce();
});

test('twenty taps 120 ms and 8 pt apart give twenty points in order', () => {
  const desk = createDesk();
  const view = desk.camera.viewport();
  const row = Array.from({ length: 20 }, (_, i) => [100 + 8 * i, 200]);
  desk.tap(...row);
  expect(desk.points()).toEqual(row);
  expect(desk.camera.viewport()).toEqual(view);
});

test('a wobble of 8 pt is a tap', () => {
  const desk = createDesk();
  desk.drag([
    [100, 100],
    [108, 100],
    [100, 92],
  ]);
  expect(desk.points()).toEqual([[100, 100]]);
});

test('a pan, even one that comes back, a fling and a pinch add nothing', () => {
  const desk = createDesk();
  desk.drag([
    [100, 100],
    [109, 100],
    [100, 100],
  ]);
  desk.down([100, 100]);
  desk.up([300, 100]);
  desk.down([100, 100]);
  desk.down([200, 100], 1);
  desk.up([200, 100], 1);
  desk.up([100, 100]);
  expect(desk.points()).toEqual([]);
  expect(desk.map.panning).toBe(true);
});

test('a tap within 3 pt of the last point is a bounce', () => {
  const desk = createDesk();
  desk.tap([100, 100], [102, 102], [104, 100]);
  expect(desk.points()).toEqual([
    [100, 100],
    [104, 100],
  ]);
});

test('a tap on the line or on a middle vertex doubles back', () => {
  const desk = createDesk();
  desk.tap(...TRIANGLE, [300, 100], [200, 100]);
  expect(desk.points()).toEqual([...TRIANGLE, [300, 100], [200, 100]]);
});

test('a tap within 12 pt of the start closes the loop exactly, once', () => {
  const desk = createDesk();
  desk.tap(...TRIANGLE, [111, 100]);
  expect(isClosed(desk.draft())).toBe(true);
  desk.tap([100, 110]);
  expect(desk.points().at(-1)).toEqual([100, 110]);
});

test.each([
  ['13 pt away', [...TRIANGLE, [113, 100]]],
  [
    'with two points',
    [
      [100, 100],
      [300, 100],
      [108, 100],
    ],
  ],
  [
    'never 44 pt from the start',
    [
      [100, 100],
      [140, 100],
      [120, 130],
      [108, 100],
    ],
  ],
])('there is no snap %s', (_why, taps) => {
  const desk = createDesk();
  desk.tap(...taps);
  expect(desk.points()).toEqual(taps);
});

test('a tap past 2,000 points is refused with the toast', () => {
  const desk = createDesk();
  desk.put(...crowd(2000));
  desk.tap([300, 400]);
  expect(desk.points()).toHaveLength(2000);
  expect(desk.notice().body).toContain('2,000 points');
});

test('a tap across 180° takes the short way, and is stored within ±180°', () => {
  const desk = createDesk({ spot: { lat: 0, lng: 180, zoom: 13 } });
  desk.tap([100, 300], [300, 300]);
  expect(desk.draft().points.map(({ lng }) => Math.sign(lng))).toEqual([1, -1]);
  expect(desk.draft().distanceM).toBeCloseTo(
    (200 * 2 * Math.PI * 6_371_008) / 512 / 2 ** 13,
    0,
  );
});
