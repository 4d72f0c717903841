import {
  distanceM,
  measureOutline,
  roundPoint,
} from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesOf } from './drawn-path';
import { markRoute } from './route-marks';
import { HANDLE_SPACING_PT } from './stretch';

const routeOf = (points, before) =>
  measureOutline({ points, roads: [], memos: [] }, before?.segments);
const shown = ({ body, tail }) => ({
  handles: [...body.grid.handles, ...tail.grid.handles],
  kilometres: [...body.kilometres, ...tail.kilometres],
});
const walk = fc
  .array(
    fc.tuple(
      fc.integer({ min: -900, max: 900 }),
      fc.integer({ min: -900, max: 900 }),
    ),
    { minLength: 2, maxLength: 200, size: 'max' },
  )
  .map((steps) => {
    let [lat, lng] = [60, 179.999];
    return steps.map(([north, east]) =>
      roundPoint({ lat: (lat += north / 1e6), lng: (lng += east / 1e6) }),
    );
  });

test('handles keep apart at every zoom, and both ends always show', () => {
  fc.assert(
    fc.property(walk, fc.integer({ min: 0, max: 20 }), (points, zoom) => {
      const marks = markRoute(routeOf(points), zoom);
      const { handles } = shown(marks);
      const isEnd = ({ kind, index }) =>
        kind === 'vertex' && index === points.length - 1;
      const others = handles.filter((handle) => !isEnd(handle));
      const gaps = others.flatMap((a, i) =>
        others.slice(0, i).map((b) => marks.tail.grid.gapPt(a.point, b.point)),
      );
      expect(gaps.filter((gap) => gap < HANDLE_SPACING_PT)).toEqual([]);
      expect([handles[0].index, handles.length - others.length]).toEqual([
        0, 1,
      ]);
    }),
    { numRuns: 40 },
  );
});

test('marks kept up point by point equal marks made afresh', () => {
  fc.assert(
    fc.property(walk, (points) => {
      let marks;
      for (let count = 0; count <= points.length; count++) {
        marks = markRoute(
          routeOf(points.slice(0, count), marks?.route),
          15,
          marks,
        );
      }
      expect(shown(marks)).toEqual(shown(markRoute(routeOf(points), 15)));
    }),
    { numRuns: 20 },
  );
});

test('adding a point leaves the body as it is', () => {
  const points = Array.from({ length: 1000 }, (_, i) => ({
    lat: 0,
    lng: i / 1e4,
  }));
  const before = markRoute(routeOf(points), 15);
  const after = markRoute(
    routeOf([...points, { lat: 0, lng: 0.1 }], before.route),
    15,
    before,
  );
  expect(after.body).toBe(before.body);
});

test('kilometre marks lie where they say, and are fewer when zoomed out', () => {
  const start = { lat: 45, lng: 7 };
  const route = routeOf([start, { lat: 45.1, lng: 7 }]);
  const near = shown(markRoute(route, 14)).kilometres;
  expect(near).toHaveLength(11);
  for (const { km, point } of near)
    expect(distanceM(start, point)).toBeCloseTo(km * 1000, 3);
  expect(shown(markRoute(route, 10)).kilometres.map(({ km }) => km)).toEqual([
    5, 10,
  ]);
});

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
