import type { Point } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import type { Camera } from '@/core/map/camera';
import { keepsPoints, type Drafts } from './drafts';
import { createLive } from './live';
import { markRoute, type RouteMarks } from './marks/route-marks';

export const TOOLS = ['tap', 'pointer', 'trace', 'road'] as const;
export type Tool = (typeof TOOLS)[number];

export interface Session {
  readonly tool: Tool;
  /** Memo was pressed: the next tap picks its point. */
  readonly pickingMemo: boolean;
  /** The point of a new memo, or the memos under a tap. */
  readonly openMemo?:
    { readonly pointIdx: number } | { readonly ids: readonly string[] };
  /** A spot to mark on the map, such as the one under the elevation cursor. */
  readonly highlight?: Point;
}

export type Workbench = ReturnType<typeof createWorkbench>;

/** What every tool works on. `tick` is a light haptic tick. */
export function createWorkbench(parts: {
  drafts: Drafts;
  camera: Camera;
  tick(): void;
}) {
  const { drafts, camera } = parts;
  let marks: RouteMarks | undefined;
  const session = createStore<Session>(() => ({
    tool: 'tap',
    pickingMemo: false,
  }));
  const live = createLive(camera);

  /** Picking a memo's point counts as a tool. */
  function onToolChange(listener: () => void) {
    session.subscribe(
      (now, before) =>
        (now.tool !== before.tool || now.pickingMemo !== before.pickingMemo) &&
        listener(),
    );
  }
  // A memo's point may be gone, unless the route has only grown.
  drafts.state.subscribe((now, before) => {
    const { pickingMemo, openMemo } = session.getState();
    if ((pickingMemo || openMemo) && !keepsPoints(before, now))
      session.setState({ pickingMemo: false, openMemo: undefined });
  });

  return {
    ...parts,
    session,
    live,
    onToolChange,
    /** The active route's marks: what the map shows and a finger can grab. */
    marks: () =>
      (marks = markRoute(
        drafts.draft(),
        camera.state.getState().settledZoom,
        marks,
      )),
  };
}
