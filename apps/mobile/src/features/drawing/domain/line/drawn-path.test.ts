import { expect, test } from 'vitest';
import { linesOf } from './drawn-path';

test('a line across 180° is drawn the short way', () => {
  const lines = linesOf([
    { lat: 0, lng: 179.99 },
    { lat: 0, lng: -179.99 },
    { lat: 0, lng: -179.98 },
  ]);
  expect(lines).toEqual([
    [
      [179.99, 0],
      [180.01, 0],
    ],
    [
      [-179.99, 0],
      [-179.98, 0],
    ],
  ]);
});

test('a long leg is drawn as its great circle', () => {
  const [line] = linesOf([
    { lat: 45, lng: -45 },
    { lat: 45, lng: 45 },
  ]);
  const summit = (Math.atan(Math.SQRT2) * 180) / Math.PI;
  expect(Math.max(...line.map(([, lat]) => lat))).toBeCloseTo(summit, 3);
});
