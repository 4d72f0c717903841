import {
  distanceM,
  measureOutline,
  pathLengthM,
  pathOf,
  pointsAlong,
} from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splice } from '../edits/splice';
import { randomPath, randomRoute, share } from '../testing/random-routes';
import { indexLine } from './line-index';
import { passesNear, vertexNear } from './line-search';
import { endSpot, pathsBetween, spotAlong } from './line-spot';

const edited = (line, change) =>
  indexLine(
    measureOutline(splice(change)(line.route), line.route.segments),
    line,
  );
const viewOn = (point) => ({ ...point, zoom: 17, width: 0, height: 0 });
const MIDDLE = { x: 0, y: 0 };

test('after any edit, the index finds the places that the route has', () => {
  fc.assert(
    fc.property(
      randomRoute(150),
      share,
      randomPath,
      share,
      (route, where, insert, along) => {
        const start = Math.floor(where * (route.points.length - 1));
        const line = edited(indexLine(route), { start, remove: 1, insert });
        const { points, segments, distanceM: totalM } = line.route;
        fc.pre(totalM > 0);
        const spot = spotAlong(line, along * totalM);
        const [wanted] = pointsAlong(pathOf(segments), [along * totalM]);
        expect(distanceM(spot.point, wanted)).toBeLessThan(0.3);

        const passes = passesNear(line, viewOn(wanted), MIDDLE, 1);
        expect(
          passes.some(({ alongM }) => Math.abs(alongM - spot.alongM) < 1),
        ).toBe(true);
        expect(
          points[vertexNear(line, viewOn(points[start]), MIDDLE, 14)],
        ).toEqual(points[start]);
        const restM = pathsBetween(line, spot, endSpot(line)).reduce(
          (sum, path) => sum + pathLengthM(path),
          0,
        );
        expect(Math.abs(restM - totalM + spot.alongM)).toBeLessThan(0.2);
      },
    ),
  );
});

test.each([
  ['an append', { start: 1000 }],
  ['an insert', { start: 500 }],
  ['a prepend', { start: 0 }],
])('%s projects at most two runs again', (_edit, change) => {
  const points = Array.from({ length: 1000 }, (_, i) => ({
    lat: 0,
    lng: i / 1e4,
  }));
  const before = indexLine(measureOutline({ points, roads: [], memos: [] }));
  const after = edited(before, {
    ...change,
    insert: [{ lat: 0.001, lng: change.start / 1e4 }],
  });
  const old = before.runs.map(({ run }) => run);
  expect(
    after.runs.filter(({ run }) => !old.includes(run)).length,
  ).toBeLessThanOrEqual(2);
});
