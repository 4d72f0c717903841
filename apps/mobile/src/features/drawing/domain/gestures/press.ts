import { TAP_SLOP_PT, type Touch } from '@/core/map/touch';
import {
  gap,
  toScreen,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';
import { deleteVertex } from '../handle-edits';
import { handleAt } from '../marks/route-marks';
import type { Workbench } from '../workbench';
import { watchAimingPan } from './aiming-pan';
import { startDrag } from './drag';
import type { Motion } from './motion';
import { startTrace } from './trace';

const GRAB_PT = 22;
const LONG_PRESS_MS = 500;
/** The map is held a little early, before iOS gives it the long press. */
const HOLD_MAP_MS = 450;
/** Bounds what a resting finger piles up before a stroke begins. */
const MOST_EARLY_SAMPLES = 64;

export interface PressHooks {
  /** Keeps the map still for the rest of this touch. */
  holdMap(): void;
  tap(at: ScreenPoint, view: Viewport): void;
  /** The finger has strayed, and this is what it now does, if anything. */
  become(motion: Motion | undefined): void;
}

/** One finger that has not yet strayed: a tap, a long press, or a beginning. */
export function startPress(
  bench: Workbench,
  from: Touch,
  hooks: PressHooks,
): Motion {
  const { camera, live, session } = bench;
  const view = camera.viewport();
  const { pickingMemo } = session.getState();
  const tool = pickingMemo ? undefined : session.getState().tool;
  const handle = tool && handleAt(bench.marks(), view, from, GRAB_PT);
  const samples = [from];
  let grabbed = false;
  let long = false;

  function grab() {
    grabbed = handle !== undefined;
    if (grabbed) hooks.holdMap();
  }
  if (tool === 'tap' || tool === 'road') grab();

  const timers = [
    setTimeout(grab, HOLD_MAP_MS),
    setTimeout(() => {
      long = true;
      if (!handle) return;
      const at = toScreen(view, handle.point);
      live.show({
        ink:
          handle.kind === 'vertex'
            ? { ring: { at, kind: 'marked' } }
            : { dot: at },
      });
      bench.tick();
    }, LONG_PRESS_MS),
  ];
  function stop() {
    timers.forEach(clearTimeout);
    if (long) live.clear();
  }

  function nextMotion(): Motion | undefined {
    const onEnd =
      handle?.kind === 'vertex' &&
      handle.index === bench.drafts.draft().points.length - 1;
    if (handle && grabbed && !(tool === 'trace' && onEnd))
      return startDrag(bench, handle, from);
    if (tool === 'trace') return startTrace(bench, from);
    if (tool === 'pointer') return watchAimingPan(camera, from);
  }

  function stray(touch: Touch): Motion | undefined {
    stop();
    const motion = nextMotion();
    hooks.become(motion);
    for (const sample of [...samples, touch]) motion?.move(sample);
    return motion;
  }

  return {
    move(touch) {
      if (gap(touch, from) > TAP_SLOP_PT) stray(touch);
      else if (samples.push(touch) > MOST_EARLY_SAMPLES) samples.shift();
    },
    finish(touch) {
      if (gap(touch, from) > TAP_SLOP_PT) return stray(touch)?.finish(touch);
      stop();
      if (!long) hooks.tap(from, view);
      else if (handle?.kind === 'vertex') deleteVertex(bench, handle.index);
    },
    interrupt: stop,
  };
}
