import type { Camera } from '@/core/map/camera';
import type { Touch } from '@/core/map/touch';
import { gap, toGround } from '@/core/map/viewport';
import type { Motion } from './motion';

/**
 * Two fingers move the map, where its own gestures are off. With `fixed` they
 * only zoom, and the spot under the crosshair stays.
 */
export function startPinch(
  camera: Camera,
  pair: [Touch, Touch],
  { fixed }: { fixed: boolean },
): Motion {
  const view = camera.viewport();
  const spread = () => Math.max(1, gap(pair[0], pair[1]));
  const anchor = () =>
    fixed
      ? camera.focus()
      : { x: (pair[0].x + pair[1].x) / 2, y: (pair[0].y + pair[1].y) / 2 };
  const ground = toGround(view, anchor());
  const firstSpread = spread();
  return {
    move(touch) {
      pair[touch.id === pair[0].id ? 0 : 1] = touch;
      camera.place(
        { ...ground, zoom: view.zoom + Math.log2(spread() / firstSpread) },
        anchor(),
      );
    },
    finish() {},
    interrupt() {},
  };
}
