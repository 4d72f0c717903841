import { startPress } from '@/core/map/gestures/press';
import { hasMoved, STILL_PT } from '@/core/map/gestures/tap-limits';
import {
  cancelGesture,
  type MapGesture,
  type Touch,
} from '@/core/map/gestures/touch';
import { gap, toScreen } from '@/core/map/viewport';
import { deleteVertex } from '../grip';
import type { Handle } from '../marks/handle';
import type { ToolParts } from '../tool-parts';
import { startDrag } from './drag';

const LONG_PRESS_MS = 500;

/**
 * A finger on a vertex does what `otherwise` does, unless it keeps still for
 * half a second. Then it marks the vertex, to delete it or to drag it.
 */
export function withLongPress(
  parts: ToolParts,
  vertex: Handle,
  from: Touch,
  otherwise: MapGesture,
  { stillPt = STILL_PT } = {},
): MapGesture {
  const { camera, live } = parts;
  let marked: MapGesture | undefined;
  const timer = setTimeout(() => {
    const at = toScreen(camera.viewport(), vertex.point);
    live.show({ ink: { ring: { at, kind: 'delete' } } });
    marked = startPress(camera, from, {
      goesOn: hasMoved,
      goOn: () => startDrag(parts, vertex, from),
      isTap: (press) => !hasMoved(press),
      tap() {
        live.clear();
        deleteVertex(parts, vertex.index);
      },
    });
  }, LONG_PRESS_MS);

  function unmark() {
    clearTimeout(timer);
    if (marked) live.clear();
    marked = undefined;
  }

  /** A touch's own time decides: a busy app may run the timer before it. */
  const isEarly = (touch: Touch) => touch.timeMs - from.timeMs < LONG_PRESS_MS;

  return {
    move(touches) {
      const moved = touches.find((touch) => gap(touch, from) >= stillPt);
      if (moved && (!marked || isEarly(moved))) unmark();
      (marked ?? otherwise).move(touches);
    },
    lift(touch) {
      if (!marked || isEarly(touch)) unmark();
      (marked ?? otherwise).lift(touch);
    },
    discard() {
      unmark();
      otherwise.discard();
    },
    cancel() {
      unmark();
      cancelGesture(otherwise);
    },
    ignores: otherwise.ignores,
  };
}
