import type { MapGesture, Touch } from '@/core/map/gestures/touch';
import { stopAtDock } from '@/core/map/map-layout';
import { toScreen } from '@/core/map/viewport';
import { gripHandle } from '../grip';
import type { Handle } from '../marks/handle';
import type { ToolParts } from '../tool-parts';

/** Drags a handle, which keeps its offset from the finger that took it. */
export function startDrag(
  parts: ToolParts,
  handle: Handle,
  from: Touch,
): MapGesture {
  const grip = gripHandle(parts, handle);
  const origin = toScreen(parts.camera.viewport(), handle.point);
  const carriedTo = ({ x, y }: Touch) =>
    stopAtDock(parts.camera.state.getState(), origin, {
      x: origin.x + x - from.x,
      y: origin.y + y - from.y,
    });
  return {
    move: (touches) => grip.showAt(carriedTo(touches.at(-1)!)),
    lift: (touch) => grip.dropAt(carriedTo(touch)),
    discard: parts.live.clear,
  };
}
