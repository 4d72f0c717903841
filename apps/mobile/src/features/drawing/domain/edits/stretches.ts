import { cutRoad, isSamePoint, type Point } from '@route-distance/contract';
import type { LineSpot } from '../line/line-spot';
import type { Edit } from './edit';
import { nearestIndex } from './nearest';
import { splice } from './splice';

/** The index that a spot has once `cutAt` has made it a vertex. */
export function indexAfterCut({ index, piece }: LineSpot): number {
  return piece === undefined ? index : index + 1;
}

/** Makes a spot a vertex. The line stays as it is, within a road leg too. */
export const cutAt =
  ({ index, piece, point }: LineSpot): Edit =>
  (outline) => {
    if (piece === undefined) return outline;
    const road = outline.roads.find(({ fromIdx }) => fromIdx === index);
    const roads = road && cutRoad(road, piece);
    return splice({ start: index + 1, insert: [point], roads })(outline);
  };

/** Where a spot is left out, the stretch takes in that end of the route. */
export interface Stretch {
  readonly from?: LineSpot;
  readonly to?: LineSpot;
}

/** Puts a path, which may begin and end on the two spots, between them. */
export const replaceStretch =
  ({ from, to }: Stretch, path: readonly Point[]): Edit =>
  (outline) => {
    const isAt = (point?: Point, spot?: LineSpot) =>
      point && spot && isSamePoint(point, spot.point);
    const insert = path.slice(
      isAt(path[0], from) ? 1 : 0,
      isAt(path.at(-1), to) ? -1 : undefined,
    );
    const start = from ? indexAfterCut(from) + 1 : 0;
    // A detour that comes back to where it left has that spot twice.
    if (from && to && from.alongM >= to.alongM)
      return insert.length === 0
        ? outline
        : insertDetour(from, insert)(outline);

    // The later cut comes first, so that the earlier spot keeps its index.
    let cut = to ? cutAt(to)(outline) : outline;
    const after = to ? cut.points.length - indexAfterCut(to) : 0;
    if (from) cut = cutAt(from)(cut);
    const remove = cut.points.length - after - start;
    return splice({ start, remove, insert })(cut);
  };

const insertDetour =
  (spot: LineSpot, path: readonly Point[]): Edit =>
  (outline) => {
    const cut = cutAt(spot)(outline);
    const index = indexAfterCut(spot);
    const insert = [...path, spot.point];
    const onward = cut.roads.find(({ fromIdx }) => fromIdx === index);
    const roads = [...insert.map(() => undefined), onward];
    return splice({ start: index + 1, insert, roads })(cut);
  };

/** Keeps only the part between two spots. */
export const trimTo =
  ({ from, to }: Required<Stretch>): Edit =>
  (outline) => {
    const head = replaceStretch({ from: to }, [])(outline);
    const kept = replaceStretch({ to: from }, [])(head);
    // A memo that both cuts moved is measured from where it was at first.
    const memos = kept.memos.map((memo, i) => {
      const place = outline.points[outline.memos[i]!.pointIdx]!;
      return kept.points[memo.pointIdx] === place
        ? memo
        : { ...memo, pointIdx: nearestIndex(kept.points, place) };
    });
    return kept === outline ? outline : { ...kept, memos };
  };
