import type { Camera } from '../camera';
import { gap } from '../viewport';
import { startPan } from './pan';
import * as limits from './tap-limits';
import { cancelGesture, type MapGesture, type Touch } from './touch';

/** Bounds what a resting finger piles up before it goes on. */
const MOST_EARLY_SAMPLES = 64;

export interface PressRules {
  /** What a finger that goes on does. By default it pans. */
  goOn?(): MapGesture;
  goesOn?(press: limits.Press): boolean;
  tap?(): void;
  isTap?(press: limits.Press): boolean;
}

/**
 * One finger that may be a tap. It goes on at once, so that nothing lags, and
 * if it lifts as a tap that skidded, what it did meanwhile is taken back.
 */
export function startPress(
  camera: Camera,
  from: Touch,
  {
    goOn = () => startPan(camera, from),
    goesOn = limits.hasStrayed,
    tap,
    isTap = limits.isTap,
  }: PressRules,
): MapGesture {
  const view = camera.viewport();
  const press = { reachPt: 0, heldMs: 0, movingMs: 0, mouse: from.mouse };
  let leftAtMs: number | undefined;
  let early: Touch[] = [];
  let onward: MapGesture | undefined;

  function move(touches: readonly Touch[]) {
    for (const touch of touches) {
      press.reachPt = Math.max(press.reachPt, gap(touch, from));
      press.heldMs = touch.timeMs - from.timeMs;
      if (press.reachPt > 0) leftAtMs ??= touch.timeMs;
      press.movingMs = touch.timeMs - (leftAtMs ?? touch.timeMs);
    }
    if (onward) return onward.move(touches);
    early = [...early.slice(-MOST_EARLY_SAMPLES), ...touches];
    if (!goesOn(press)) return;
    onward = goOn();
    onward.move([from, ...early]);
  }

  return {
    move,
    lift(touch) {
      move([touch]);
      if (!tap || !isTap(press)) return onward?.lift(touch);
      onward?.discard();
      if (camera.viewport() !== view) camera.jumpTo(view);
      tap();
    },
    discard: () => onward?.discard(),
    cancel: () => onward && cancelGesture(onward),
    ignores: (second) => onward?.ignores?.(second) ?? false,
  };
}
