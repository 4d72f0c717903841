import { gap, type ScreenPoint } from '@/core/map/viewport';

/** The least that counts as a bend, for a steady finger. */
const MIN_LEG_PT = 3;
const MIN_DETOUR_PT = 1.1;
/** Nearer the straight way nothing is a bend; further off, anything is. */
const ASIDE_PT = { min: 4, max: 10 };

/**
 * The index of the first bend that the finger has left behind, among the
 * samples since the vertex `from`, or -1. `coarseness` is 1 for a steady
 * finger, and multiplies the least leg and detour.
 */
export function findFirstBend(
  from: ScreenPoint,
  samples: readonly ScreenPoint[],
  finger: ScreenPoint,
  coarseness: number,
): number {
  const minLegPt = MIN_LEG_PT * coarseness;

  /** Of the first `count` samples, the one that adds most to the way to `to`. */
  function findWidest(count: number, to: ScreenPoint): number {
    let longestPt = shortestBentWay(gap(from, to), coarseness);
    let widest = -1;
    for (let i = 0; i < count; i++) {
      const legPt = gap(from, samples[i]!);
      const viaPt = legPt + gap(samples[i]!, to);
      if (legPt < minLegPt || viaPt <= longestPt) continue;
      longestPt = viaPt;
      widest = i;
    }
    return widest;
  }

  let bend = findWidest(samples.length, finger);
  if (bend < 0 || gap(samples[bend]!, finger) < minLegPt) return -1;
  for (;;) {
    const earlier = findWidest(bend, samples[bend]!);
    if (earlier < 0) return bend;
    bend = earlier;
  }
}

/** A hand's wander adds little length at each swing. A real bend adds more. */
function shortestBentWay(straightPt: number, coarseness: number): number {
  return Math.max(
    Math.hypot(straightPt, 2 * ASIDE_PT.min),
    Math.min(
      Math.hypot(straightPt, 2 * ASIDE_PT.max),
      straightPt + MIN_DETOUR_PT * coarseness,
    ),
  );
}
