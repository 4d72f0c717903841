import { measureOutline, roundPoint } from '@route-distance/contract';
import fc from 'fast-check';
import { memoOn } from './test-drawing';

const step = fc
  .tuple(
    fc.integer({ min: -900, max: 900 }),
    fc.integer({ min: -900, max: 900 }),
  )
  .filter(([north, east]) => Math.hypot(north, east) > 40);

/** A walk of steps up to some 100 m, astride 180°. */
function walker() {
  let [lat, lng] = [60, 179.999];
  return ([north, east]) =>
    roundPoint({ lat: (lat += north / 1e6), lng: (lng += east / 1e6) });
}

export const randomPath = fc
  .array(step, { minLength: 1, maxLength: 6 })
  .map((steps) => steps.map(walker()));

/** A measured route with some road legs and memos. */
export const randomRoute = (maxLength) =>
  fc
    .tuple(
      fc.array(
        fc.tuple(
          step,
          fc.option(fc.array(step, { maxLength: 4 }), { freq: 2 }),
        ),
        {
          minLength: 2,
          maxLength,
          size: 'max',
        },
      ),
      fc.array(fc.nat(), { maxLength: 5 }),
    )
    .map(([legs, memoPlaces]) => {
      const walk = walker();
      const roads = [];
      const points = legs.map(([last, via], i) => {
        if (via && i > 0) roads.push({ fromIdx: i - 1, via: via.map(walk) });
        return walk(last);
      });
      const memos = memoPlaces.map((place) => memoOn(place % points.length));
      return { ...measureOutline({ points, roads, memos }), mode: 'walk' };
    });

export const share = fc.nat(1000).map((thousandths) => thousandths / 1000);
