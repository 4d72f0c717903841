import type { ScreenPoint } from './viewport';

/** A touch that strays no further than this is still a tap. */
export const TAP_SLOP_PT = 8;

export interface Touch extends ScreenPoint {
  readonly id: number;
  readonly timeMs: number;
}

export interface TouchListener {
  down(touch: Touch): void;
  move(touch: Touch): void;
  up(touch: Touch): void;
  /** The system, or the map's own panning, took every finger away. */
  cancel(): void;
}
