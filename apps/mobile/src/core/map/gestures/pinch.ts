import type { Camera } from '../camera';
import { placeView } from '../place-view';
import { gap, toGround } from '../viewport';
import { IDLE, type MapGesture, type Touch } from './touch';

/**
 * Keeps the ground under two fingers. With `aboutFocus` they only zoom, and
 * the spot under the crosshair stays.
 */
export function startPinch(
  camera: Camera,
  pair: [Touch, Touch],
  { aboutFocus }: { aboutFocus: boolean },
): MapGesture {
  const view = camera.viewport();
  const spread = () => Math.max(1, gap(pair[0], pair[1]));
  const between = () => ({
    x: (pair[0].x + pair[1].x) / 2,
    y: (pair[0].y + pair[1].y) / 2,
  });
  const ground = toGround(view, between());
  const firstSpread = spread();
  return {
    ...IDLE,
    move(touches) {
      for (const touch of touches)
        pair[touch.id === pair[0].id ? 0 : 1] = touch;
      const zoom = view.zoom + Math.log2(spread() / firstSpread);
      if (aboutFocus) camera.pinchTo(zoom);
      else camera.jumpTo(placeView(view, { ...ground, zoom }, between()));
    },
  };
}
