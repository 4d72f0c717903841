import type { Camera } from '@/core/map/camera';
import { keepsPoints, type Drafts } from './drafts';
import type { Hints } from './hints';
import { indexLine, type LineIndex } from './line/line-index';
import { createLive } from './live';
import { createRouteMarker } from './marks/route-marks';
import { createRoadFollow } from './roads/road-follow';
import type { RoadServices } from './roads/road-parts';
import { createToolStore } from './tool-store';

export interface DrawingServices extends RoadServices {
  drafts: Drafts;
  camera: Camera;
  hints: Hints;
  /** A light haptic tick. */
  tick(): void;
}

export type ToolParts = ReturnType<typeof createToolParts>;

/** What every tool works with. */
export function createToolParts(services: DrawingServices) {
  const { drafts, camera, hints, tick } = services;
  const tools = createToolStore();
  const live = createLive(camera, tick);
  const markRoute = createRouteMarker();
  let index: LineIndex | undefined;
  const line = () => (index = indexLine(drafts.draft(), index));

  function isOnMemo() {
    const { pickingMemo, openMemo } = tools.state.getState();
    return Boolean(pickingMemo || openMemo);
  }
  // A memo's point may be gone, unless the route has only grown.
  drafts.state.subscribe((now, before) => {
    if (isOnMemo() && !keepsPoints(before, now)) tools.closeMemo();
  });

  return {
    drafts,
    camera,
    hints,
    tick,
    tools,
    live,
    roads: createRoadFollow({
      ...services,
      isChosen: () => tools.state.getState().tool === 'road',
      arePointsInUse: () => camera.isHeld() || live.isEditing() || isOnMemo(),
    }),
    /** The open route's line, for finding places on it. */
    line,
    /** What the map shows on it, and a finger can take. */
    marks: () => markRoute(line(), camera.state.getState().settled),
    /** The chosen tool has placed points. */
    confirmPlacing() {
      tick();
      hints.noteUse(tools.state.getState().tool, drafts.draft().points.length);
    },
  };
}
