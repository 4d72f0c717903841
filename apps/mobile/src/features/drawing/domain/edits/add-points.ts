import { roundPoint, type Point } from '@route-distance/contract';
import type { Edit } from './edit';

export const appendPoints =
  (added: readonly Point[]): Edit =>
  (outline) =>
    added.length === 0
      ? outline
      : { ...outline, points: outline.points.concat(added.map(roundPoint)) };

/** Adds a leg from the route's end to `to`, by way of `via`. */
export const appendRoad =
  (via: readonly Point[], to: Point): Edit =>
  (outline) => ({
    ...appendPoints([to])(outline),
    roads: [
      ...outline.roads,
      { fromIdx: outline.points.length - 1, via: via.map(roundPoint) },
    ],
  });

/** Splits the leg that starts at `fromIdx` into two straight ones. */
export const insertPoint =
  (fromIdx: number, point: Point): Edit =>
  ({ points, roads, memos }) => {
    const shifted = (index: number) => (index > fromIdx ? index + 1 : index);
    return {
      points: points
        .slice(0, fromIdx + 1)
        .concat(roundPoint(point), points.slice(fromIdx + 1)),
      roads: roads
        .filter((road) => road.fromIdx !== fromIdx)
        .map((road) => ({ ...road, fromIdx: shifted(road.fromIdx) })),
      memos: memos.map((memo) => ({
        ...memo,
        pointIdx: shifted(memo.pointIdx),
      })),
    };
  };
