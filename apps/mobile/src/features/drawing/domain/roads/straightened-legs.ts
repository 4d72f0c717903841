import type { MeasuredOutline } from '@route-distance/contract';
import type { StaleLegs } from './stale-legs';

/** The new straight legs that an edit has put in the place of road legs. */
export function straightenedLegs(
  before: MeasuredOutline,
  after: MeasuredOutline,
  { isRoad }: StaleLegs,
): number[] {
  /** Whether the other route has no leg of this kind between these vertices. */
  function isOnlyIn(route: MeasuredOutline, leg: number) {
    const other = route === before ? after : before;
    return !other.points.some(
      (point, i) =>
        point === route.points[leg] &&
        other.points[i + 1] === route.points[leg + 1] &&
        isRoad(other, i) === isRoad(route, leg),
    );
  }
  const lost = before.segments.filter(
    ({ fromIdx }) => isRoad(before, fromIdx) && isOnlyIn(before, fromIdx),
  );
  if (lost.length === 0) return [];
  const starts = new Set(lost.map(({ fromIdx }) => before.points[fromIdx]));
  const ends = new Set(lost.map(({ toIdx }) => before.points[toIdx]));
  return after.segments
    .filter(
      ({ kind, fromIdx, toIdx }) =>
        kind === 'straight' &&
        (starts.has(after.points[fromIdx]) || ends.has(after.points[toIdx])) &&
        isOnlyIn(after, fromIdx),
    )
    .map(({ fromIdx }) => fromIdx);
}
