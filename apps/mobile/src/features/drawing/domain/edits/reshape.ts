import { reverseRoad, type Outline } from '@route-distance/contract';
import { isClosed } from '../draft';
import { appendPoints } from './add-points';
import type { Edit } from './edit';

export function canCloseLoop(outline: Outline): boolean {
  return outline.points.length > 2 && !isClosed(outline);
}

export const closeLoop: Edit = (outline) =>
  canCloseLoop(outline) ? appendPoints([outline.points[0]!])(outline) : outline;

export const reverse: Edit = (outline) => {
  const last = outline.points.length - 1;
  if (last < 1) return outline;
  return {
    points: outline.points.slice().reverse(),
    roads: outline.roads
      .map((road) => ({
        fromIdx: last - 1 - road.fromIdx,
        ...reverseRoad(road),
      }))
      .reverse(),
    memos: outline.memos.map((memo) => ({
      ...memo,
      pointIdx: last - memo.pointIdx,
    })),
  };
};

/** Adds the way back along the same legs. Memos stay on the way out. */
export const outAndBack: Edit = (outline) => {
  const last = outline.points.length - 1;
  if (last < 1) return outline;
  const back = reverse(outline);
  return {
    points: outline.points.concat(back.points.slice(1)),
    roads: outline.roads.concat(
      back.roads.map((road) => ({ ...road, fromIdx: road.fromIdx + last })),
    ),
    memos: outline.memos,
  };
};
