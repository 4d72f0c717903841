import { distanceM, type Point } from '@route-distance/contract';

/** The index of the point nearest to `to` over the ground. */
export function nearestIndex(points: readonly Point[], to: Point): number {
  const distances = points.map((point) => distanceM(point, to));
  return distances.indexOf(Math.min(...distances));
}
