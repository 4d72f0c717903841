import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM, pointBetween, pointsAlong, roundPoint } from './geo';

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });
const DEGREE_M = (6_371_008 * Math.PI) / 180;

test('a degree of a meridian is a 360th of the circumference', () => {
  expect(distanceM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(
    DEGREE_M,
    6,
  );
});

test('a leg across 180° takes the short way', () => {
  const [west, east] = [
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
  ];
  expect(distanceM(west, east)).toBeCloseTo(DEGREE_M, 6);
  expect(pointBetween(west, east, 0.75).lng).toBeCloseTo(-179.75, 9);
});

test('antipodal points never give NaN', () => {
  fc.assert(
    fc.property(point, (a) => {
      const b = roundPoint({ lat: -a.lat, lng: a.lng + 180 });
      expect(Math.abs(distanceM(a, b) - 180 * DEGREE_M)).toBeLessThan(1);
      const middle = pointBetween(a, b, 0.5);
      expect(Math.abs(distanceM(a, middle) - 90 * DEGREE_M)).toBeLessThan(1);
    }),
  );
});

test('a point between two others splits their distance', () => {
  fc.assert(
    fc.property(point, point, fc.nat(100), (a, b, percent) => {
      const between = pointBetween(a, b, percent / 100);
      const whole = distanceM(a, b);
      expect(
        Math.abs(distanceM(a, between) - (whole * percent) / 100),
      ).toBeLessThan(1);
      expect(
        Math.abs(distanceM(between, b) - whole * (1 - percent / 100)),
      ).toBeLessThan(1);
    }),
  );
});

test('rounding keeps longitudes within ±180° and is stable', () => {
  fc.assert(
    fc.property(fc.double({ min: -900, max: 900, noNaN: true }), (lng) => {
      const rounded = roundPoint({ lat: 0, lng });
      expect(Math.abs(rounded.lng)).toBeLessThanOrEqual(180);
      expect(distanceM(rounded, { lat: 0, lng })).toBeLessThan(0.06);
      expect(roundPoint(rounded)).toEqual(rounded);
    }),
  );
});

test('points along a path pass corners and repeated points', () => {
  const corner = { lat: 1, lng: 0 };
  const path = [{ lat: 0, lng: 0 }, corner, corner, { lat: 3, lng: 0 }];
  const found = pointsAlong(
    path,
    [0, 0.5, 2, 9].map((n) => n * DEGREE_M),
  );
  expect(found.map((p) => roundPoint(p).lat)).toEqual([0, 0.5, 2, 3]);
});
