import { isSamePoint, roundPoint, type Point } from '@route-distance/contract';
import type { Edit } from './edit';
import { twinVertices } from './shared-places';

/** Moves every vertex at this one's place. Their road legs turn straight. */
export const movePoint =
  (index: number, to: Point): Edit =>
  (outline) => {
    const moved = roundPoint(to);
    if (isSamePoint(moved, outline.points[index]!)) return outline;
    const twins = twinVertices(outline, index);
    const points = outline.points.slice();
    for (const twin of twins) points[twin] = moved;
    const roads = outline.roads.filter(
      ({ fromIdx }) => !twins.includes(fromIdx) && !twins.includes(fromIdx + 1),
    );
    return { points, roads, memos: outline.memos };
  };
