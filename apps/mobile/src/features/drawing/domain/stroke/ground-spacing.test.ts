import { distanceM } from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { spaceOut } from './ground-spacing';

const at = (northM, eastM = 0) => ({
  lat: northM / 111_195,
  lng: eastM / 111_195,
});
const north = (...metres) => metres.map((m) => at(m));

test('candidates within 5 m of the point before are skipped', () => {
  expect(spaceOut([], north(0, 3, 6, 10, 12), { final: false })).toEqual({
    drop: 0,
    add: north(0, 6, 12),
  });
});

test('the lift-off point stays, and the points too close to it go', () => {
  expect(spaceOut(north(0, 20, 26), north(23), { final: true })).toEqual({
    drop: 2,
    add: north(23),
  });
});

test('a stroke within 5 m is its first point alone', () => {
  expect(spaceOut([], north(0, 2, 4), { final: true })).toEqual({
    drop: 0,
    add: north(0),
  });
  expect(spaceOut(north(0), north(4), { final: true })).toEqual({
    drop: 0,
    add: [],
  });
});

test('any stroke, in any batches, keeps its ends and its spacing', () => {
  const point = fc.tuple(fc.nat(30), fc.nat(30)).map(([n, e]) => at(n, e));
  fc.assert(
    fc.property(
      fc.array(fc.array(point, { minLength: 1 }), { minLength: 1 }),
      (batches) => {
        const kept = [];
        batches.forEach((batch, i) => {
          const { drop, add } = spaceOut(kept, batch, {
            final: i === batches.length - 1,
          });
          kept.splice(kept.length - drop, drop, ...add);
        });
        expect(kept[0]).toBe(batches[0][0]);
        if (kept.length > 1) expect(kept.at(-1)).toBe(batches.flat().at(-1));
        kept
          .slice(1)
          .forEach((next, i) =>
            expect(distanceM(kept[i], next)).toBeGreaterThanOrEqual(5),
          );
      },
    ),
  );
});
