import { gap, type ScreenPoint } from '@/core/map/viewport';
import { lengthOf, turnAt } from './plane';

/** Bends closer together than this hide smaller ones between them. */
const CROWDED_BEND_PT = 22;
/** On a tighter turn, a finger a few pt beside the way is 5% long or short. */
const TIGHT_RADIUS_PT = 86;
/** A hand stays on one side of the way for about this far. */
const SAME_SIDE_PT = 150;
const MIN_BENDS = 2;

/**
 * Whether a cleaned stroke's bends are so small on screen that zooming in
 * would measure it better, however large the stroke itself is.
 */
export function isTooSmallToTrust(points: readonly ScreenPoint[]): boolean {
  const bends = points.length - 2;
  if (bends < MIN_BENDS) return false;
  const neededPt = Math.hypot(
    bends * CROWDED_BEND_PT,
    uncancelledTurn(points) * TIGHT_RADIUS_PT,
  );
  return lengthOf(points) < neededPt;
}

/**
 * The length error, in pt, to expect for each pt that a finger is beside the
 * way. Each turn adds its angle in radians; opposite turns cancel while near.
 */
function uncancelledTurn(points: readonly ScreenPoint[]): number {
  let variance = 0;
  let recent = 0;
  for (let i = 1; i < points.length - 1; i++) {
    const turn = turnAt(points[i - 1]!, points[i]!, points[i + 1]!);
    recent *= Math.exp(-gap(points[i - 1]!, points[i]!) / SAME_SIDE_PT);
    variance += turn * (turn + 2 * recent);
    recent += turn;
  }
  return Math.sqrt(Math.max(0, variance));
}
