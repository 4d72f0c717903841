import type { Camera } from '@/core/map/camera';
import type { Touch } from '@/core/map/touch';
import { gap } from '@/core/map/viewport';
import type { Motion } from './motion';

const FLING_PT_PER_MS = 0.5;
const RECENT_MS = 100;

/** Watches the map's own pan, and stops it dead unless it is a fling. */
export function watchAimingPan(camera: Camera, from: Touch): Motion {
  const recent = [from];
  function move(touch: Touch) {
    recent.push(touch);
    while (recent.length > 2 && touch.timeMs - recent[1]!.timeMs > RECENT_MS)
      recent.shift();
  }
  return {
    move,
    finish(touch) {
      move(touch);
      const speed =
        gap(recent[0]!, touch) / Math.max(1, touch.timeMs - recent[0]!.timeMs);
      if (speed < FLING_PT_PER_MS) camera.stopGlide();
    },
    interrupt() {},
  };
}
