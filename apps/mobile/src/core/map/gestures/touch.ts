import type { ScreenPoint } from '../viewport';

export interface Touch extends ScreenPoint {
  readonly id: number;
  readonly timeMs: number;
  /** A mouse, which does not skid. */
  readonly mouse?: boolean;
}

/** What one finger, or a pinch, is doing on the map. It ends once. */
export interface MapGesture {
  /** Every sample of one touch event, oldest first. */
  move(touches: readonly Touch[]): void;
  lift(touch: Touch): void;
  /** Ends it and leaves the route as it was. */
  discard(): void;
  /** The system took the touch. Without this, that discards the gesture. */
  cancel?(): void;
  /** Whether it is too far along for this second finger to make a pinch. */
  ignores?(second: Touch): boolean;
}

/** A finger that does nothing, unless a second one joins it. */
export const IDLE: MapGesture = { move() {}, lift() {}, discard() {} };

export function cancelGesture(gesture: MapGesture): void {
  if (gesture.cancel) gesture.cancel();
  else gesture.discard();
}
