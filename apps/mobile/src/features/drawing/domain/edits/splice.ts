import { roundPoint, type Point, type Road } from '@route-distance/contract';
import type { Edit } from './edit';
import { nearestIndex } from './nearest';

export interface Splice {
  /** The index of the first vertex to go, or to be pushed along. */
  readonly start: number;
  readonly remove?: number;
  readonly insert?: readonly Point[];
  /**
   * The roads of the new legs, from the one that leads into `start` on.
   * A leg without one is straight.
   */
  readonly roads?: readonly (Road | undefined)[];
}

/**
 * The one edit that changes which vertices a route has, and so the one place
 * where indices shift. A memo whose vertex goes moves to the nearest point.
 */
export const splice =
  ({ start, remove = 0, insert = [], roads = [] }: Splice): Edit =>
  (outline) => {
    if (remove + insert.length === 0) return outline;
    const end = start + remove;
    const shift = insert.length - remove;
    const points = outline.points
      .slice(0, start)
      .concat(insert.map(roundPoint), outline.points.slice(end));

    const newRoads = roads.flatMap((road, i) => {
      const fromIdx = start - 1 + i;
      const isLeg = fromIdx >= 0 && fromIdx < points.length - 1;
      return road && isLeg ? [{ ...road, fromIdx }] : [];
    });
    const newIndex = (index: number) => {
      if (index < start) return index;
      if (index >= end) return index + shift;
      return nearestIndex(points, outline.points[index]!);
    };
    return {
      points,
      roads: [
        ...outline.roads.filter(({ fromIdx }) => fromIdx < start - 1),
        ...newRoads,
        ...outline.roads
          .filter(({ fromIdx }) => fromIdx >= end)
          .map((road) => ({ ...road, fromIdx: road.fromIdx + shift })),
      ],
      memos: (points.length > 0 ? outline.memos : []).map((memo) => ({
        ...memo,
        pointIdx: newIndex(memo.pointIdx),
      })),
    };
  };
