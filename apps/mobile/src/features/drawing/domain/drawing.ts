import { wholePath, type Draft, type TabIndex } from './draft';
import { createDrawingTouches } from './gestures/drawing-touches';
import { pickMemoSpot } from './gestures/taps';
import { crosses } from './line/line-search';
import { createPointer } from './pointer/pointer';
import { createToolParts, type DrawingServices } from './tool-parts';
import type { Tool } from './tool-store';
import { createTrim } from './trim';

export type Drawing = ReturnType<typeof createDrawing>;

/** Puts the tools together, with the commands that cut across them. */
export function createDrawing(services: DrawingServices) {
  const parts = createToolParts(services);
  const { drafts, camera, tools, live, roads } = parts;
  const pointer = createPointer(parts);
  const touches = createDrawingTouches(parts, pointer);

  function fit(options?: { eased?: boolean; closestZoom?: number }) {
    camera.markTouched();
    camera.fit(wholePath(drafts.draft()), options);
  }

  /** Makes a change, and moves the map only if none of its result is in sight. */
  function inSight(change: () => void) {
    const before = drafts.draft();
    change();
    const { viewport, openArea } = camera.state.getState();
    const lost =
      drafts.draft() !== before &&
      drafts.draft().points.length > 0 &&
      !crosses(parts.line(), viewport, openArea);
    if (lost) fit({ eased: true, closestZoom: viewport.zoom });
  }

  /** Drops a gesture or a Move. True if that had an edit under way. */
  function discardUnfinished(): boolean {
    const editing = live.isEditing();
    touches.discard();
    pointer.putBack();
    live.clear();
    return editing;
  }

  return {
    ...parts,
    pointer,
    touches,
    trim: createTrim(parts),
    fit,
    pickMemoAtCrosshair: () => pickMemoSpot(parts, camera.focus()),
    chooseTool(tool: Tool) {
      touches.cancel();
      tools.choose(tool);
    },
    toggleMemoPicking() {
      touches.cancel();
      tools.toggleMemoPicking();
    },
    selectTab(tab: TabIndex) {
      touches.cancel();
      discardUnfinished();
      inSight(() => drafts.select(tab));
    },
    /** Takes back an unfinished edit, or taps that wait for a road, or a step. */
    undo() {
      if (discardUnfinished()) return;
      if (roads.waiting().length > 0) roads.dropWaiting();
      else inSight(drafts.undo);
    },
    redo() {
      discardUnfinished();
      inSight(drafts.redo);
    },
    clear() {
      discardUnfinished();
      drafts.clear();
    },
    restore: (position: number) => inSight(() => drafts.restore(position)),
    /** Copies the open route to another tab, and opens the copy. */
    copyTo(tab: TabIndex) {
      drafts.copyTo(tab);
      drafts.select(tab);
    },
    openSaved(tab: TabIndex, route: Draft, savedRouteId: string) {
      drafts.replace(tab, route, savedRouteId);
      drafts.select(tab);
      fit();
    },
  };
}
