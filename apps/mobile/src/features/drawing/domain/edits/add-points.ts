import type { Point, Road } from '@route-distance/contract';
import type { Edit } from './edit';
import { twinLegs } from './shared-places';
import { splice } from './splice';

export const appendPoints =
  (insert: readonly Point[]): Edit =>
  (outline) =>
    splice({ start: outline.points.length, insert })(outline);

/** Adds a leg from the route's end to `to`, along a road of rounded points. */
export const appendRoad =
  (road: Road, to: Point): Edit =>
  (outline) =>
    splice({ start: outline.points.length, insert: [to], roads: [road] })(
      outline,
    );

/** Bends a leg, and each that lies on it, into two straight ones. */
export const insertPoint =
  (legIndex: number, point: Point): Edit =>
  (outline) =>
    twinLegs(outline, legIndex).reduceRight(
      (edited, leg) => splice({ start: leg + 1, insert: [point] })(edited),
      outline,
    );
