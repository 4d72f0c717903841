import type { Point } from '@route-distance/contract';

/** What can be picked up: a vertex, or a spot of the leg that starts at it. */
export interface Handle {
  readonly kind: 'vertex' | 'leg';
  readonly index: number;
  readonly point: Point;
}

/** Handles closer than this could not be told apart by a finger. */
export const HANDLE_SPACING_PT = 28;
/** A finger, or the crosshair, takes what is within this of it. */
export const GRAB_PT = HANDLE_SPACING_PT / 2;
