import type { Camera } from '@/core/map/camera';
import { TAP_SLOP_PT, type Touch, type TouchListener } from '@/core/map/touch';
import { gap } from '@/core/map/viewport';

/** Hears only taps, on a map where nothing can be edited. */
export function watchTaps(
  camera: Camera,
  tap: (at: Touch) => void,
): TouchListener {
  let from: Touch | undefined;
  return {
    down(touch) {
      camera.markTouched();
      from = from ? undefined : touch;
    },
    move(touch) {
      if (from && gap(touch, from) > TAP_SLOP_PT) from = undefined;
    },
    up() {
      if (from) tap(from);
      from = undefined;
    },
    cancel: () => (from = undefined),
  };
}
