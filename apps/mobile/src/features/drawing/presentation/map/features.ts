import {
  isSamePoint,
  pathOf,
  type Point,
  type Route,
} from '@route-distance/contract';
import type { Feature, FeatureCollection } from 'geojson';
import { isClosed } from '../../domain/draft';
import { linesOf } from '../../domain/line/drawn-path';
import type { PlacedRun } from '../../domain/line/line-index';
import type { Lifted } from '../../domain/live';
import type { Handle } from '../../domain/marks/handle';
import type { RouteMarks } from '../../domain/marks/route-marks';
import { dotStyles } from './layers';

export const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export function pointFeature({ lat, lng }: Point, properties: object): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  };
}

export function lineFeatures(
  path: readonly Point[],
  properties: object,
): Feature[] {
  return linesOf(path).map((coordinates) => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties,
  }));
}

/** A route in another tab: its line, and a dot at each end. */
export function inactiveFeatures(
  { points, segments }: Route,
  color: string,
): Feature[] {
  return [
    ...lineFeatures(pathOf(segments), { color }),
    ...points
      .filter((_, i) => i === 0 || i === points.length - 1)
      .map((end) => pointFeature(end, dotStyles(color).leg)),
  ];
}

export function liftsFrom({ run, firstLeg }: PlacedRun, lifted?: Lifted) {
  return (lifted?.legs ?? [])
    .map((leg) => leg - firstLeg)
    .filter((leg) => run.legs[leg]);
}

/** A run's path, broken where a gesture has lifted legs off the map. */
export function pathsLeftOf(placed: PlacedRun, lifted?: Lifted) {
  const { path, vertices } = placed.run;
  const gaps = liftsFrom(placed, lifted);
  if (gaps.length === 0) return [path];
  return [-1, ...gaps].map((gap, i) =>
    path.slice(vertices[gap + 1], (vertices[gaps[i]!] ?? path.length) + 1),
  );
}

export interface MarkLook {
  color: string;
  /** Whether to show the handles between the start and the end. */
  editable: boolean;
  lifted?: Lifted;
}

/** The dots on a route, from the bottom up. Kilometres cover handles. */
export function markFeatures(
  { line, handles, kilometres }: RouteMarks,
  { color, editable, lifted }: MarkLook,
): Feature[] {
  const styles = dotStyles(color);
  const [start, end, ...between] = handles;
  const dot = (handle: Handle | undefined, style: object) => {
    const isLifted =
      handle?.kind === 'leg'
        ? lifted?.legs.includes(handle.index)
        : handle && lifted && isSamePoint(handle.point, lifted.handle.point);
    return handle && !isLifted ? [pointFeature(handle.point, style)] : [];
  };
  return [
    ...(editable ? between : []).flatMap((each) =>
      dot(each, styles[each.kind]),
    ),
    ...(lifted ? [] : kilometres).map(({ point }) =>
      pointFeature(point, styles.kilometre),
    ),
    ...dot(start, styles.start),
    ...dot(end, isClosed(line.route) ? styles.loop : styles.end),
  ];
}
