import { isSamePoint, type Point } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { isDoubleTap, SKID } from '@/core/map/gestures/tap-limits';
import type { Touch } from '@/core/map/gestures/touch';
import { clamp } from '@/core/map/place-view';
import { toGround, type ScreenPoint } from '@/core/map/viewport';
import { keepsPoints } from '../drafts';
import { appendPoints } from '../edits/add-points';
import { deleteVertex, gripHandle, type Grip } from '../grip';
import { vertexSpot, type LineSpot } from '../line/line-spot';
import { placeNextAt } from '../snap';
import type { ToolParts } from '../tool-parts';
import { takeAim, type Aim } from './aim';

const NO_AIM: Aim = {};
const CARRYING: Aim = { carrying: true };

export type Pointer = ReturnType<typeof createPointer>;

/** The Pointer tool: every edit is made at the crosshair. */
export function createPointer(parts: ToolParts) {
  const { drafts, camera, live, tools } = parts;
  const state = createStore(() => NO_AIM);
  let carried: Grip | undefined;
  let lastTap: { touch: Touch; ground: Point } | undefined;
  /** Where stepping has got to, which a place alone cannot say on a loop. */
  let stepped: LineSpot | undefined;

  function isAiming() {
    const { tool, pickingMemo } = tools.state.getState();
    return tool === 'pointer' && !pickingMemo && !camera.state.getState().sheet;
  }

  function update() {
    if (!isAiming()) return putBack();
    carried?.showAt(camera.focus());
    const aim = carried ? CARRYING : takeAim(parts);
    if (aim.snap && !state.getState().snap) parts.tick();
    state.setState(aim, true);
  }

  function putBack() {
    if (carried) live.clear();
    carried = undefined;
    state.setState(isAiming() ? takeAim(parts) : NO_AIM, true);
  }
  camera.state.subscribe(({ viewport, sheet }, before) => {
    if (viewport !== before.viewport || sheet !== before.sheet) update();
  });
  drafts.state.subscribe((now, before) => {
    stepped = undefined;
    if (carried && keepsPoints(before, now)) update();
    else putBack();
  });
  tools.state.subscribe(update);

  function goTo(point: Point, options?: { eased: boolean }) {
    camera.markTouched();
    camera.show({ ...point, zoom: camera.viewport().zoom }, options);
  }

  /** A button acts where the map is heading, or where its glide is stopped. */
  function settleAim(): Aim {
    camera.markTouched();
    camera.arrive();
    return state.getState();
  }

  return {
    state,
    putBack,
    add() {
      settleAim();
      const next = placeNextAt(parts, camera.focus());
      if (!next || !drafts.apply(appendPoints([next.point]))) return;
      parts.confirmPlacing();
      // The crosshair goes with a snap, so that Add again is Add without moving.
      if (next.snap) goTo(next.point);
    },
    pickUp() {
      const { over } = settleAim();
      if (!over) return;
      carried = gripHandle(parts, over);
      // Centring on it keeps it from jumping to the crosshair.
      goTo(over.point);
      update();
    },
    place() {
      settleAim();
      const grip = carried;
      carried = undefined;
      grip?.dropAt(camera.focus());
      update();
    },
    remove() {
      const { over } = settleAim();
      if (over?.kind === 'vertex') deleteVertex(parts, over.index);
    },
    /** Brings a tapped spot under the crosshair. A double tap means one spot. */
    aimAt(touch: Touch) {
      if (!lastTap || !isDoubleTap(lastTap.touch, touch, SKID.pt))
        lastTap = { touch, ground: toGround(camera.viewport(), touch) };
      goTo(lastTap.ground, { eased: true });
    },
    /** Moves the crosshair over the ground by so many points. */
    nudge(by: ScreenPoint) {
      const { x, y } = camera.focus();
      goTo(toGround(camera.viewport(), { x: x + by.x, y: y + by.y }));
    },
    /** Goes to the next or the previous vertex, and gives it. */
    step(by: 1 | -1): LineSpot | undefined {
      const last = drafts.draft().points.length - 1;
      if (last < 0) return undefined;
      const { over } = takeAim(parts);
      const here =
        over && stepped && isSamePoint(stepped.point, over.point)
          ? stepped
          : over;
      let index = by > 0 ? 0 : last;
      if (here) index = here.index + (over?.kind === 'leg' && by < 0 ? 0 : by);
      stepped = vertexSpot(parts.line(), clamp(index, 0, last));
      goTo(stepped.point);
      return stepped;
    },
  };
}
