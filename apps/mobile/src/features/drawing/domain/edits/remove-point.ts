import { isSamePoint } from '@route-distance/contract';
import { sharedIndices } from '../draft';
import { nearestIndex } from '../nearest';
import type { Edit } from './edit';
import { roadsClearOf } from './move-point';
import { closeLoop } from './reshape';

/**
 * Deletes a vertex. Its memos go to the nearest point that is left, its road
 * legs turn straight, and a loop stays closed.
 */
export const removePoint =
  (index: number): Edit =>
  (outline) => {
    const gone = sharedIndices(outline, index);
    const wasLoopEnd = gone.length > 1;
    const [before, after] = [
      outline.points[index - 1],
      outline.points[index + 1],
    ];
    // Without its turning point, an out-and-back would have a point twice.
    const doubled = before && after && isSamePoint(before, after);

    const points = outline.points.filter(
      (_, i) => !gone.includes(i) && !(doubled && i === index + 1),
    );
    const shifted = (i: number) =>
      i -
      gone.filter((each) => each < i).length -
      (doubled && i > index ? 1 : 0);
    const rest = {
      points,
      roads: roadsClearOf(outline.roads, gone).map((road) => ({
        ...road,
        fromIdx: shifted(road.fromIdx),
      })),
      memos: (points.length > 0 ? outline.memos : []).map((memo) => ({
        ...memo,
        pointIdx: gone.includes(memo.pointIdx)
          ? nearestIndex(points, outline.points[index]!)
          : shifted(memo.pointIdx),
      })),
    };
    return wasLoopEnd ? closeLoop(rest) : rest;
  };
