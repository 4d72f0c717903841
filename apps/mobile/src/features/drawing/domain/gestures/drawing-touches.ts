import { startPress } from '@/core/map/gestures/press';
import {
  hasMoved,
  hasStrayed,
  isTap,
  SKID,
  type Press,
} from '@/core/map/gestures/tap-limits';
import type { MapGesture, Touch } from '@/core/map/gestures/touch';
import { createTouchReader } from '@/core/map/gestures/touch-reader';
import { keepsPoints } from '../drafts';
import { handleAt } from '../marks/route-marks';
import type { Pointer } from '../pointer/pointer';
import type { ToolParts } from '../tool-parts';
import { startTrace } from '../trace/trace-gesture';
import { startDrag } from './drag';
import { withLongPress } from './long-press';
import { createTapHandler } from './taps';

/** In Pointer, a slow move as small as this is the user aiming. */
const AIM_PT = 1.5;

const isAimingTap = (press: Press) =>
  !hasMoved(press) &&
  isTap(press) &&
  (press.reachPt < AIM_PT || press.heldMs <= SKID.ms);

/** Most skids are over by then, so a handle does not twitch under a tap. */
const startsDrag = (press: Press) =>
  press.heldMs > SKID.ms / 2 ? hasMoved(press) : hasStrayed(press);

/** Decides, tool by tool, what a finger that lands on the map does. */
export function createDrawingTouches(parts: ToolParts, pointer: Pointer) {
  const { drafts, camera, tools } = parts;
  const handleTap = createTapHandler(parts, pointer);
  /** What the finger that is down relies on: the points so far, or the whole line. */
  let reliesOn: 'points' | 'line' | undefined;

  const vertices = () =>
    parts.marks().handles.filter(({ kind }) => kind === 'vertex');

  function beginPlacing(from: Touch, tap: () => void) {
    const handle = handleAt(parts.marks().handles, camera.viewport(), from);
    if (!handle) return startPress(camera, from, { tap });
    reliesOn = 'points';
    const press = startPress(camera, from, {
      tap,
      isTap: (touch) => isTap(touch, hasMoved),
      goesOn: startsDrag,
      goOn: () => startDrag(parts, handle, from),
    });
    return handle.kind === 'vertex'
      ? withLongPress(parts, handle, from, press)
      : press;
  }

  function beginAiming(from: Touch, tap: () => void) {
    const press = startPress(camera, from, {
      tap,
      isTap: isAimingTap,
      goesOn: () => true,
    });
    const vertex = handleAt(vertices(), camera.viewport(), from);
    const busy =
      pointer.state.getState().carrying || tools.state.getState().pickingMemo;
    if (!vertex || busy) return press;
    reliesOn = 'points';
    return withLongPress(parts, vertex, from, press, { stillPt: AIM_PT });
  }

  function beginTracing(from: Touch, tap: () => void) {
    reliesOn = 'line';
    const press = startPress(camera, from, {
      tap,
      isTap: (touch) => isTap(touch) && !hasStrayed(touch),
      goOn: () => startTrace(parts, from),
    });
    const vertex = handleAt(vertices(), camera.viewport(), from);
    const last = drafts.draft().points.length - 1;
    return vertex && vertex.index > 0 && vertex.index < last
      ? withLongPress(parts, vertex, from, press)
      : press;
  }

  function begin(from: Touch): MapGesture {
    const { tool, pickingMemo } = tools.state.getState();
    const tap = () => handleTap(from);
    reliesOn = undefined;
    if (camera.state.getState().sheet) return startPress(camera, from, { tap });
    if (tool === 'pointer') return beginAiming(from, tap);
    if (pickingMemo) return startPress(camera, from, { tap });
    return tool === 'trace' ? beginTracing(from, tap) : beginPlacing(from, tap);
  }

  /** The tool in the user's hand. A sheet puts it aside. */
  const inHand = () =>
    camera.state.getState().sheet ? undefined : tools.state.getState();
  const touches = createTouchReader(camera, {
    begin,
    pinchesAboutFocus: () => inHand()?.tool === 'pointer',
    needsTwoFingers: () => inHand()?.tool === 'trace' && !inHand()?.pickingMemo,
  });

  // A road leg, or another window's edit, may arrive while a finger is down.
  drafts.state.subscribe((now, before) => {
    if (!reliesOn || !touches.isActive()) return;
    const outdated =
      !keepsPoints(before, now) ||
      (reliesOn === 'line' && !keepsPoints(now, before));
    if (outdated) touches.discard();
  });
  camera.state.subscribe(({ sheet }, before) => {
    if (!sheet !== !before.sheet) touches.discard();
  });
  return touches;
}
