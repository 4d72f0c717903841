import { distanceM, measureOutline } from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gap, toScreen } from '@/core/map/viewport';
import { indexLine } from '../line/line-index';
import { randomRoute } from '../testing/random-routes';
import { createTestDrawing, xy } from '../testing/test-drawing';
import { HANDLE_SPACING_PT } from './handle';
import { createRouteMarker } from './route-marks';

const viewOn = (point, zoom) => ({ ...point, zoom, width: 400, height: 8000 });

test('handles keep apart at every zoom, and both ends always show', () => {
  fc.assert(
    fc.property(randomRoute(200), fc.nat(20), (route, zoom) => {
      const view = viewOn(route.points[0], zoom);
      const { handles } = createRouteMarker()(indexLine(route), view);
      const places = handles.map(({ point }) => toScreen(view, point));
      const gaps = places.flatMap((a, i) =>
        i > 1 ? places.slice(0, i).map((b) => gap(a, b)) : [],
      );
      expect(gaps.filter((each) => each < HANDLE_SPACING_PT - 0.01)).toEqual(
        [],
      );
      expect(handles.slice(0, 2).map(({ index }) => index)).toEqual([
        0,
        route.segments.length,
      ]);
    }),
    { numRuns: 40 },
  );
});

test('of many close vertices, the corners get the handles', () => {
  const app = createTestDrawing();
  const side = (length, at) => Array.from({ length }, (_, i) => at(3 * i));
  app.put(
    ...side(37, (pt) => [50 + pt, 100]),
    ...side(27, (pt) => [161, 100 + pt]),
    ...side(40, (pt) => [161 + pt, 181]),
  );
  const shown = app.marks().handles.map(({ point }) => app.screen(point));
  expect(shown.slice(2, 4)).toEqual(
    expect.arrayContaining(xy(161, 100, 161, 181)),
  );
});

test('kilometre marks lie where they say, and are fewer when zoomed out', () => {
  const points = [
    { lat: 45, lng: 7 },
    { lat: 45.11, lng: 7 },
  ];
  const line = indexLine(measureOutline({ points, roads: [], memos: [] }));
  const at = (zoom) =>
    createRouteMarker()(line, viewOn(points[0], zoom)).kilometres;
  expect(at(14)).toHaveLength(12);
  for (const { km, point } of at(14))
    expect(distanceM(points[0], point)).toBeCloseTo(km * 1000, 0);
  expect(at(10).map(({ km }) => km)).toEqual([5, 10]);
});

test('no kilometre mark covers another, or an end', () => {
  const app = createTestDrawing();
  app.put(...xy(0, 100, 401, 100));
  app.roads.outAndBack();
  expect(app.marks().kilometres.map(({ km }) => km)).toEqual([1, 2]);
});
