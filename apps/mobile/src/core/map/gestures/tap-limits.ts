import { gap } from '../viewport';
import type { Touch } from './touch';

/** A finger that strays less than this has not moved. */
export const STILL_PT = 3;
/** A finger that strays further than this is going somewhere. */
export const SLOP_PT = 8;
/** Real taps skid: a touch as short as this, in space and time, is one. */
export const SKID = { pt: 24, ms: 300 };
/** Slow tappers press for this long. A finger that stays longer is resting. */
const SLOW_TAP_MS = 700;
/** A finger rolls as it lifts. A small move that begins this late is no drag. */
const LIFT_MS = 120;

/** The second half of a double tap comes within this time. */
export const DOUBLE_TAP_MS = 350;

/** A touch so far: the furthest that it has strayed, and for how long. */
export interface Press {
  readonly reachPt: number;
  readonly heldMs: number;
  /** For how much of that time it has been off its first spot. */
  readonly movingMs: number;
  readonly mouse?: boolean;
}

export const hasMoved = ({ reachPt }: Press) => reachPt >= STILL_PT;

export const hasStrayed = (press: Press) =>
  press.mouse ? hasMoved(press) : press.reachPt > SLOP_PT;

/** `moved` says how far a slow touch may go and still be a tap. */
export function isTap(press: Press, moved = hasStrayed): boolean {
  const { reachPt, heldMs, movingMs, mouse } = press;
  const rolled = reachPt <= SLOP_PT && movingMs <= LIFT_MS;
  const skidded =
    !mouse && (rolled || (reachPt <= SKID.pt && heldMs <= SKID.ms));
  return heldMs <= SLOW_TAP_MS && (skidded || !moved(press));
}

export function isDoubleTap(
  first: Touch,
  second: Touch,
  withinPt: number,
): boolean {
  return (
    second.timeMs - first.timeMs < DOUBLE_TAP_MS &&
    gap(first, second) < withinPt
  );
}
