import type { Camera } from '../camera';
import { placeView } from '../place-view';
import { gap, toGround } from '../viewport';
import { SKID } from './tap-limits';
import type { MapGesture, Touch } from './touch';

/** A release is as fast as the finger was over this last stretch of time. */
const RECENT_MS = 100;
const FLING_PT_PER_MS = { least: 0.4, most: 4 };

/**
 * Keeps the ground under a finger, and lets it glide on after a fling. A pan
 * shorter than `glidesAfterMs` never glides.
 */
export function startPan(
  camera: Camera,
  from: Touch,
  { glidesAfterMs = 0 } = {},
): MapGesture {
  const view = camera.viewport();
  const ground = { ...toGround(view, from), zoom: view.zoom };
  let recent = [from];

  function move(touches: readonly Touch[]) {
    const last = touches.at(-1)!;
    if (gap(last, recent.at(-1)!) > 0)
      camera.jumpTo(placeView(view, ground, last));
    recent = [...recent, ...touches].filter(
      ({ timeMs }) => last.timeMs - timeMs <= RECENT_MS,
    );
  }

  return {
    move,
    lift(touch) {
      move([touch]);
      const first = recent[0]!;
      const wayPt = gap(first, touch);
      const speed = wayPt / Math.max(1, touch.timeMs - first.timeMs);
      if (
        speed < FLING_PT_PER_MS.least ||
        gap(from, touch) <= SKID.pt ||
        touch.timeMs - from.timeMs < glidesAfterMs
      )
        return;
      const scale = Math.min(speed, FLING_PT_PER_MS.most) / wayPt;
      camera.glide({
        x: (touch.x - first.x) * scale,
        y: (touch.y - first.y) * scale,
      });
    },
    discard() {},
  };
}
