import {
  distanceM,
  longitudeNear,
  pointBetween,
  type Point,
} from '@route-distance/contract';
import { toScreen, type ScreenPoint, type Viewport } from '@/core/map/viewport';

/** Up to this length a straight line on the map is the great circle. */
const PIECE_M = 4000;
const MOST_PIECES = 256;
/** No leg that spans less than this, in degrees, is longer than a piece. */
const SHORT_DEGREES = 0.025;

/** Adds points along long legs, so that they are drawn as they are measured. */
export function followGreatCircles(path: readonly Point[]): readonly Point[] {
  let drawn: Point[] | undefined;
  for (let i = 1; i < path.length; i++) {
    const from = path[i - 1]!;
    const to = path[i]!;
    if (
      Math.abs(to.lat - from.lat) > SHORT_DEGREES ||
      Math.abs(to.lng - from.lng) > SHORT_DEGREES
    ) {
      drawn ??= path.slice(0, i);
      const pieces = Math.min(
        MOST_PIECES,
        Math.ceil(distanceM(from, to) / PIECE_M),
      );
      for (let piece = 1; piece < pieces; piece++)
        drawn.push(pointBetween(from, to, piece / pieces));
    }
    drawn?.push(to);
  }
  return drawn ?? path;
}

/** GeoJSON lines for a path, cut where it has passed 180° the short way. */
export function linesOf(path: readonly Point[]): number[][][] {
  const lines: number[][][] = [[]];
  let previous = path[0]?.lng ?? 0;
  for (const { lat, lng } of followGreatCircles(path)) {
    const near = longitudeNear(lng, previous);
    lines[lines.length - 1]!.push([near, lat]);
    if (near !== lng) lines.push([[lng, lat]]);
    previous = lng;
  }
  return lines.filter((line) => line.length > 1);
}

/** A path on screen, in one piece, starting on the copy of the world in view. */
export function pathOnScreen(
  view: Viewport,
  path: readonly Point[],
): ScreenPoint[] {
  let lng = view.lng;
  return followGreatCircles(path).map((point) => {
    lng = longitudeNear(point.lng, lng);
    return toScreen(view, point, lng);
  });
}
