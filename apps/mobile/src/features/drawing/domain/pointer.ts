import { distanceM, roundPoint } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { toScreen } from '@/core/map/viewport';
import { appendPoints } from './edits/add-points';
import { deleteVertex, dropHandle, previewMove } from './handle-edits';
import { landingAt } from './landing';
import type { Line } from './live';
import { pathOnScreen } from './marks/drawn-path';
import type { Handle } from './marks/handle-grid';
import { handleAt } from './marks/route-marks';
import type { Workbench } from './workbench';

const OVER_PT = 14;

/** What the crosshair would do where it stands. */
export interface Aim {
  /** The leg that Add would make, from the crosshair back to the route. */
  readonly leg?: {
    readonly line: Line;
    readonly lengthM: number;
    readonly totalM: number;
  };
  readonly closes?: boolean;
  /** The vertex under the crosshair. */
  readonly over?: Handle;
  /** The vertex that Move has picked up. */
  readonly carried?: Handle;
}

export type Pointer = ReturnType<typeof createPointer>;

/** The Pointer tool: every edit is made at the crosshair. */
export function createPointer(bench: Workbench) {
  const { drafts, camera, live, session } = bench;
  const state = createStore<Aim>(() => ({}));
  const landing = () =>
    landingAt(drafts.draft(), camera.viewport(), camera.focus());

  function aim(): Aim {
    const { tool, pickingMemo } = session.getState();
    if (tool !== 'pointer' || pickingMemo) return {};
    const view = camera.viewport();
    const draft = drafts.draft();
    const { carried } = state.getState();
    if (carried) {
      live.show(previewMove(draft, carried, roundPoint(camera.spot()), view));
      return { carried };
    }
    const handle = handleAt(bench.marks(), view, camera.focus(), OVER_PT);
    const over = handle?.kind === 'vertex' ? handle : undefined;
    const [last, next] = [draft.points.at(-1), landing()];
    if (!last || !next) return { over };
    if (next.closes && !state.getState().closes) bench.tick();
    const lengthM = distanceM(last, next.point);
    const line = pathOnScreen(view, [next.point, last]);
    return {
      over,
      closes: next.closes,
      leg: { line, lengthM, totalM: draft.distanceM + lengthM },
    };
  }

  function update() {
    const next = aim();
    if (Object.keys(next).length + Object.keys(state.getState()).length > 0)
      state.setState(next, true);
  }

  function putBack() {
    if (state.getState().carried) {
      state.setState({ carried: undefined });
      live.clear();
    }
    update();
  }
  camera.state.subscribe(update);
  drafts.state.subscribe(putBack);
  bench.onToolChange(putBack);

  return {
    state,
    putBack,
    add() {
      camera.markTouched();
      camera.halt();
      const next = landing();
      if (next && drafts.apply(appendPoints([next.point]))) bench.tick();
    },
    pickUp() {
      const { over } = state.getState();
      if (!over) return;
      // Centring on the vertex keeps it from jumping to the crosshair.
      camera.markTouched();
      const at = toScreen(camera.viewport(), over.point);
      state.setState({ carried: over });
      camera.nudge({ x: at.x - camera.focus().x, y: at.y - camera.focus().y });
      update();
    },
    place() {
      const { carried } = state.getState();
      camera.halt();
      if (carried) dropHandle(bench, carried, camera.spot());
      putBack();
    },
    remove() {
      const { over } = state.getState();
      if (over) deleteVertex(bench, over.index);
    },
  };
}
