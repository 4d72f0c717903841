import type { MeasuredOutline } from '@route-distance/contract';
import type { StaleLegs } from './stale-legs';

/** The new straight legs that an edit has put in the place of road legs. */
export function straightenedLegs(
  before: MeasuredOutline,
  after: MeasuredOutline,
  { isRoad }: StaleLegs,
): number[] {
  const lost = before.segments.filter(
    ({ fromIdx }) => isRoad(before, fromIdx) && !hasLeg(after, before, fromIdx),
  );
  const starts = new Set(lost.map(({ fromIdx }) => before.points[fromIdx]));
  const ends = new Set(lost.map(({ toIdx }) => before.points[toIdx]));
  return after.segments
    .filter(
      ({ kind, fromIdx, toIdx }) =>
        kind === 'straight' &&
        (starts.has(after.points[fromIdx]) || ends.has(after.points[toIdx])) &&
        !hasLeg(before, after, fromIdx),
    )
    .map(({ fromIdx }) => fromIdx);
}

/** Whether a route has a leg between the same two vertices as another's. */
function hasLeg(
  { points }: MeasuredOutline,
  other: MeasuredOutline,
  leg: number,
) {
  const [from, to] = other.points.slice(leg, leg + 2);
  return points.some((point, i) => point === from && points[i + 1] === to);
}
