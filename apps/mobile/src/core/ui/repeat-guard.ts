import { useLayoutEffect } from 'react';
import { DOUBLE_TAP_MS } from '../map/gestures/tap-limits';
import { gap, type ScreenPoint } from '../map/viewport';

/** The second half of a double tap comes within this time and distance. */
const REPEAT = { ms: DOUBLE_TAP_MS, pt: 32 };
/** A change that comes later than this after a press was not caused by it. */
const CAUSE_MS = 1000;

let last = { at: { x: NaN, y: NaN }, timeMs: -Infinity, changed: false };

/** Positions here are in the window. */
export function notePress(at: ScreenPoint): void {
  last = { at, timeMs: performance.now(), changed: false };
}

/** Says that the last press has changed what lies under the finger. */
export function noteChangeUnderPress(): void {
  const timeMs = performance.now();
  if (timeMs - last.timeMs < CAUSE_MS)
    last = { at: last.at, timeMs, changed: true };
}

/** Whether a touch repeats a press of a control. The map takes none such. */
export function repeatsPress(at: ScreenPoint): boolean {
  // A busy browser hands a touch over late, but says when it happened.
  const timeMs = globalThis.event?.timeStamp ?? performance.now();
  return timeMs - last.timeMs < REPEAT.ms && gap(at, last.at) < REPEAT.pt;
}

/** Whether it would land on something other than what was pressed. */
export function repeatsOnSomethingElse(at: ScreenPoint): boolean {
  return last.changed && repeatsPress(at);
}

/** For a panel that a press opens or closes. */
export function useRepeatGuard(): void {
  useLayoutEffect(() => {
    noteChangeUnderPress();
    return noteChangeUnderPress;
  }, []);
}
