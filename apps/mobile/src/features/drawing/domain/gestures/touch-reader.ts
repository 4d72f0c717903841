import type { Touch, TouchListener } from '@/core/map/touch';
import type { ScreenPoint, Viewport } from '@/core/map/viewport';
import { keepsPoints } from '../drafts';
import type { Workbench } from '../workbench';
import type { Motion } from './motion';
import { startPinch } from './pinch';
import { startPress } from './press';
import { TWO_FINGER_MS } from './trace';

export interface TouchReader extends TouchListener {
  /** Whether a finger is down. */
  isBusy(): boolean;
  /** Set by the gesture layer; takes the current touch from the map. */
  claim?(): void;
}

/** Follows the fingers on the map, and hands them to one motion at a time. */
export function createTouchReader(
  bench: Workbench,
  tap: (at: ScreenPoint, view: Viewport) => void,
): TouchReader {
  const { camera, drafts, session } = bench;
  const fingers = new Map<number, Touch>();
  let motion: Motion | undefined;
  let first = { timeMs: 0, strayed: false };

  function holdMap() {
    camera.setPanning(false);
    reader.claim?.();
  }

  /** Hands the motion over, so that the edit it ends with cannot reach it. */
  function takeMotion() {
    const taken = motion;
    motion = undefined;
    return taken;
  }

  function pinchWith(touch: Touch): Motion | undefined {
    const { tool, pickingMemo } = session.getState();
    const other = fingers.values().next().value!;
    const inTime =
      !first.strayed || touch.timeMs - first.timeMs <= TWO_FINGER_MS;
    if (pickingMemo || !(tool === 'pointer' || (tool === 'trace' && inTime))) {
      // A pinch that happens to start on a handle is still the map's.
      if (!first.strayed) camera.setPanning(true);
      return undefined;
    }
    holdMap();
    return startPinch(camera, [other, touch], { fixed: tool === 'pointer' });
  }

  // A motion builds on the route, tool and view that it began with. It
  // outlasts a route that only grows, as when a road leg arrives.
  const abandon = () => takeMotion()?.interrupt();
  bench.onToolChange(abandon);
  drafts.state.subscribe((now, before) => {
    if (motion && !keepsPoints(before, now)) abandon();
  });
  camera.state.subscribe(({ viewport }, before) => {
    if (viewport.width !== before.viewport.width) abandon();
  });

  const reader: TouchReader = {
    isBusy: () => fingers.size > 0,
    down(touch) {
      if (fingers.has(touch.id)) reader.cancel();
      if (fingers.size === 0) {
        camera.markTouched();
        camera.halt();
        camera.setPanning(true);
        first = { timeMs: touch.timeMs, strayed: false };
        motion = startPress(bench, touch, {
          holdMap,
          tap,
          become(next) {
            first.strayed = true;
            motion = next;
          },
        });
      } else {
        takeMotion()?.interrupt(touch);
        if (fingers.size === 1) motion = pinchWith(touch);
      }
      fingers.set(touch.id, touch);
    },
    move(touch) {
      if (!fingers.has(touch.id)) return;
      fingers.set(touch.id, touch);
      motion?.move(touch);
    },
    up(touch) {
      if (!fingers.delete(touch.id)) return;
      if (fingers.size === 0) camera.setPanning(true);
      // The finger that stays may be joined by another, to pinch again.
      else first.strayed = false;
      takeMotion()?.finish(touch);
    },
    cancel() {
      fingers.clear();
      abandon();
      camera.setPanning(true);
    },
  };
  return reader;
}
