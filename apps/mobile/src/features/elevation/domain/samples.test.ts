import {
  distanceM,
  EARTH_RADIUS_M,
  measureOutline,
  roundPoint,
} from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleRoute } from './samples';

const degrees = (metres) => (metres / EARTH_RADIUS_M) * (180 / Math.PI);
const east = (metres) => ({ lat: 0, lng: degrees(metres) });
const sample = (points, rest = {}) =>
  sampleRoute(measureOutline({ points, roads: [], memos: [], ...rest }));

test('a route of fewer than two points has no samples', () => {
  expect(sample([])).toBeUndefined();
  expect(sample([east(0)])).toBeUndefined();
});

test.each([
  [0, 2],
  [19.9, 2],
  [20.1, 3],
  [1005, 101],
  [2549, 255],
  [2551, 256],
  [900_000, 256],
])('%d m gives %d samples', (lengthM, count) => {
  expect(sample([east(0), east(lengthM)]).points).toHaveLength(count);
});

test('samples are evenly spaced, wherever the vertices are', () => {
  const { points, stepM } = sample([0, 3, 4, 400, 1234].map(east));
  points.forEach((point, i) =>
    expect(distanceM(point, east(i * stepM))).toBeLessThan(0.1),
  );
});

test('samples follow a road leg, not its chord', () => {
  const via = [{ lat: degrees(300), lng: degrees(200) }];
  const { points } = sample([east(0), east(400)], {
    roads: [{ fromIdx: 0, via }],
  });
  expect(distanceM(points[36], via[0])).toBeLessThan(0.1);
});

test('samples know a bridge, also one that runs on past a vertex', () => {
  const { offGround } = sample([0, 5, 50, 101].map(east), {
    roads: [
      { fromIdx: 1, via: [east(25)], spans: [[1, 2]] },
      {
        fromIdx: 2,
        via: [65, 95].map(east),
        spans: [
          [0, 1],
          [2, 3],
        ],
      },
    ],
  });
  expect(offGround.map(Number).join('')).toBe('00011110001');
});

test('both ends are included, anywhere on earth', () => {
  const micro = (max) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  const point = fc.record({ lat: micro(85), lng: micro(180) }).map(roundPoint);
  fc.assert(
    fc.property(fc.array(point, { minLength: 2, maxLength: 6 }), (line) => {
      const { points } = sample(line);
      expect(distanceM(points[0], line[0])).toBeLessThan(0.01);
      expect(distanceM(points.at(-1), line.at(-1))).toBeLessThan(0.01);
      expect(points.every(({ lng }) => Math.abs(lng) <= 180)).toBe(true);
    }),
  );
});

test('the hash follows the line and its direction, not the memos', () => {
  const line = [east(0), east(500)];
  const { hash } = sample(line);
  expect(sample(line, { memos: [{ pointIdx: 0, text: 'Gate' }] }).hash).toBe(
    hash,
  );
  expect(sample([east(500), east(0)]).hash).not.toBe(hash);
  expect(sample([east(1), east(501)]).hash).not.toBe(hash);
});
