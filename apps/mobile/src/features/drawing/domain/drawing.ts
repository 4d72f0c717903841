import { pathOf, type Route } from '@route-distance/contract';
import type { Camera } from '@/core/map/camera';
import { toGround, type ScreenPoint, type Viewport } from '@/core/map/viewport';
import { TABS, type TabIndex } from './draft';
import type { Drafts } from './drafts';
import { appendPoints } from './edits/add-points';
import { createTouchReader } from './gestures/touch-reader';
import { landingAt } from './landing';
import { memosAt } from './marks/memo-pins';
import { nearestIndex } from './nearest';
import { createPointer } from './pointer';
import { createRoadQueue, type FindRoad } from './road-queue';
import { createWorkbench } from './workbench';

export interface DrawingParts {
  drafts: Drafts;
  camera: Camera;
  tick(): void;
  findRoad: FindRoad;
}

export type Drawing = ReturnType<typeof createDrawing>;

/** Puts the tools together, and decides what a tap on the map means. */
export function createDrawing({ findRoad, ...parts }: DrawingParts) {
  const bench = createWorkbench(parts);
  const { drafts, camera, session } = bench;
  const roads = TABS.map((tab) => createRoadQueue(bench, tab, findRoad));
  /** The screen sets this, and offers premium to those whom it refuses. */
  const gate = { mayFollowRoads: () => false };

  function pickMemoPoint(at: ScreenPoint, view: Viewport) {
    const pointIdx = nearestIndex(drafts.draft().points, toGround(view, at));
    session.setState({ pickingMemo: false, openMemo: { pointIdx } });
  }

  function followRoad(at: ScreenPoint, view: Viewport) {
    if (!gate.mayFollowRoads()) return;
    const queue = roads[drafts.activeTab()]!;
    const draft = drafts.draft();
    const points = draft.points.concat(queue.state.getState().waiting);
    const landing = landingAt({ ...draft, points }, view, at);
    if (landing) queue.push(landing.point);
  }

  function tap(at: ScreenPoint, view: Viewport) {
    const { tool, pickingMemo } = session.getState();
    if (pickingMemo) return pickMemoPoint(at, view);
    const ids = memosAt(drafts.draft(), view, at).map(({ id }) => id);
    if (ids.length > 0) return session.setState({ openMemo: { ids } });
    if (tool === 'road') return followRoad(at, view);
    const landing = tool === 'tap' && landingAt(drafts.draft(), view, at);
    if (landing && drafts.apply(appendPoints([landing.point]))) bench.tick();
  }

  const fit = (options?: { eased: boolean }) => {
    const { points, segments } = drafts.draft();
    camera.markTouched();
    camera.fit(segments.length > 0 ? pathOf(segments) : points, options);
  };

  return {
    ...bench,
    roads,
    gate,
    fit,
    pickMemoPoint,
    pointer: createPointer(bench),
    touches: createTouchReader(bench, tap),
    /** Takes back the taps that still wait for a road, or else the last edit. */
    undo() {
      const queue = roads[drafts.activeTab()]!;
      if (queue.state.getState().waiting.length > 0) queue.drop();
      else drafts.undo();
    },
    openSaved(tab: TabIndex, route: Route, savedRouteId: string) {
      drafts.replace(tab, route, savedRouteId);
      drafts.select(tab);
      fit();
    },
  };
}
