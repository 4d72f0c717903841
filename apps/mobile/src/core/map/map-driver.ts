import type { MapSpot } from '@route-distance/contract';

/** The commands that a platform's map takes. */
export interface MapDriver {
  /** Puts `centre` in the middle of the map's view. */
  moveTo(centre: MapSpot, durationMs: number): void;
  /** Switches the map's own panning and pinching. */
  setPanning(panning: boolean): void;
  /** Keeps the pan that is ending from gliding on. */
  stopGlide(): void;
}
