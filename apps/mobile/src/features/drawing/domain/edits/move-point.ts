import {
  isSamePoint,
  roundPoint,
  type Point,
  type RoadLeg,
} from '@route-distance/contract';
import { sharedIndices } from '../draft';
import type { Edit } from './edit';

export function roadsClearOf(
  roads: readonly RoadLeg[],
  indices: readonly number[],
): RoadLeg[] {
  return roads.filter(
    ({ fromIdx }) =>
      !indices.includes(fromIdx) && !indices.includes(fromIdx + 1),
  );
}

/** Moves a vertex. Road legs that end on it turn straight. */
export const movePoint =
  (index: number, to: Point): Edit =>
  (outline) => {
    const moved = roundPoint(to);
    if (isSamePoint(moved, outline.points[index]!)) return outline;
    const indices = sharedIndices(outline, index);
    const points = outline.points.slice();
    for (const each of indices) points[each] = moved;
    return { ...outline, points, roads: roadsClearOf(outline.roads, indices) };
  };
