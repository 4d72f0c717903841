import {
  distanceM,
  longitudeNear,
  type Point,
  type Segment,
} from '@route-distance/contract';
import { mercatorY } from '@/core/map/viewport';
import { followGreatCircles } from './drawn-path';

/** A rectangle on the Mercator plane, where the world is one unit wide. */
export interface Box {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

/**
 * A few legs of a route, projected once. It does not know its place in the
 * route, so it outlasts any edit elsewhere.
 */
export interface LineRun {
  readonly legs: readonly Pick<Segment, 'kind' | 'geometry'>[];
  /** The line as it is drawn. The next three lists go with it. */
  readonly path: readonly Point[];
  readonly xs: readonly number[];
  readonly ys: readonly number[];
  readonly alongM: readonly number[];
  /** Where in `path` each leg starts, and the last one ends. */
  readonly vertices: readonly number[];
  readonly box: Box;
}

export function projectRun(legs: readonly Segment[]): LineRun {
  const path = [legs[0]!.geometry[0]!];
  const alongM = [0];
  const vertices = [0];
  for (const { geometry, lengthM } of legs) {
    const drawn = followGreatCircles(geometry);
    for (let i = 1; i < drawn.length; i++) {
      const pieceM =
        drawn.length === 2 ? lengthM : distanceM(drawn[i - 1]!, drawn[i]!);
      alongM.push(alongM[path.length - 1]! + pieceM);
      path.push(drawn[i]!);
    }
    vertices.push(path.length - 1);
  }
  let lng = path[0]!.lng;
  const xs = path.map((point) => (lng = longitudeNear(point.lng, lng)) / 360);
  const ys = path.map(({ lat }) => mercatorY(lat));
  const box = {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
  return { legs, path, xs, ys, alongM, vertices, box };
}

/** The whole worlds to add to a box's x, to bring it nearest to `x`. */
export function worldsToward({ left, right }: Box, x: number): number {
  return Math.round(x - (left + right) / 2);
}

export function overlaps(a: Box, b: Box): boolean {
  const shift = worldsToward(a, (b.left + b.right) / 2);
  return (
    a.left + shift <= b.right &&
    a.right + shift >= b.left &&
    a.top <= b.bottom &&
    a.bottom >= b.top
  );
}
