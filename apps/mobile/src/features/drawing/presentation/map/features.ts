import {
  pathOf,
  type Point,
  type Route,
  type Segment,
} from '@route-distance/contract';
import type { Feature, FeatureCollection } from 'geojson';
import { linesOf } from '../../domain/marks/drawn-path';
import type { Handle } from '../../domain/marks/handle-grid';
import type { Stretch } from '../../domain/marks/stretch';
import { dotStyles } from './layers';

export const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export function spot({ lat, lng }: Point, properties: object): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  };
}

function lines(segments: readonly Segment[], color: string): Feature[] {
  return linesOf(pathOf(segments)).map((coordinates) => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: { color },
  }));
}

/** A route in another tab: its line, and a dot at each end. */
export function inactiveFeatures(
  { points, segments }: Route,
  color: string,
): Feature[] {
  return [
    ...lines(segments, color),
    ...points
      .filter((_, i) => i === 0 || i === points.length - 1)
      .map((end) => spot(end, dotStyles(color).midpoint)),
  ];
}

export interface StretchLook {
  color: string;
  /** The route's last index, if this stretch is its tail. */
  endIndex?: number;
  /** Whether that end is also the start. */
  closed?: boolean;
  /** Whether to show the handles between the start and the end. */
  editable: boolean;
  /** What a gesture has lifted off the map. */
  gap?: { legs: readonly Segment[]; point: Point };
}

export function stretchFeatures(
  { segments, grid, kilometres }: Stretch,
  look: StretchLook,
): Feature[] {
  const { color, endIndex, closed, editable, gap } = look;
  const styles = dotStyles(color);
  if (closed) styles.end = styles.loop;
  const runs: Segment[][] = [[]];
  for (const segment of segments) {
    if (gap?.legs.includes(segment)) runs.push([]);
    else runs[runs.length - 1]!.push(segment);
  }
  const isLifted = (index: number) =>
    gap?.legs.some(({ fromIdx }) => fromIdx === index);
  const roleOf = ({ kind, index }: Handle) =>
    kind === 'midpoint'
      ? kind
      : index === 0
        ? 'start'
        : index === endIndex
          ? 'end'
          : kind;
  const handles = grid.handles.filter((handle) =>
    handle.kind === 'midpoint'
      ? !isLifted(handle.index)
      : handle.point !== gap?.point,
  );
  const dotsOf = (role: ReturnType<typeof roleOf>) =>
    handles
      .filter((handle) => roleOf(handle) === role)
      .map(({ point }) => spot(point, styles[role]));

  return [
    ...runs.flatMap((run) => lines(run, color)),
    ...(editable ? dotsOf('midpoint') : []),
    ...(gap
      ? []
      : kilometres.map(({ point }) => spot(point, styles.kilometre))),
    ...(editable ? dotsOf('vertex') : []),
    ...dotsOf('start'),
    ...dotsOf('end'),
  ];
}
