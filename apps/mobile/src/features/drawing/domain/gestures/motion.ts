import type { Touch } from '@/core/map/touch';

/** What the fingers on the map are doing, from its start to its end. */
export interface Motion {
  move(touch: Touch): void;
  /** A finger lifts. */
  finish(touch: Touch): void;
  /** Another finger lands, or without `by`, the touch is taken away. */
  interrupt(by?: Touch): void;
}
