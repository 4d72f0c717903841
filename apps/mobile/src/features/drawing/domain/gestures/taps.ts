import { LIMITS } from '@route-distance/contract';
import { isDoubleTap, SKID, SLOP_PT } from '@/core/map/gestures/tap-limits';
import type { Touch } from '@/core/map/gestures/touch';
import type { ScreenPoint } from '@/core/map/viewport';
import { appendPoints } from '../edits/add-points';
import {
  ON_LINE_PT,
  nearestPass,
  passesOn,
  vertexNear,
} from '../line/line-search';
import { spotAlong, vertexSpot } from '../line/line-spot';
import { memosAt } from '../marks/memo-pins';
import type { Pointer } from '../pointer/pointer';
import { placeNextAt } from '../snap';
import type { ToolParts } from '../tool-parts';

/** Opens the editor on a vertex within reach, or else on the line's nearest spot. */
export function pickMemoSpot(parts: ToolParts, at: ScreenPoint): void {
  const [line, view] = [parts.line(), parts.camera.viewport()];
  const { length } = line.route.points;
  const mayAddVertex = length > 1 && length < LIMITS.routePoints;
  const index = vertexNear(
    line,
    view,
    at,
    mayAddVertex ? ON_LINE_PT : Infinity,
  );
  parts.tools.openMemo({
    spot:
      index === undefined
        ? spotAlong(line, nearestPass(line, view, at, Infinity)!.alongM)
        : vertexSpot(line, index),
  });
}

/** Gives the function that decides what a tap on the map means. */
export function createTapHandler(parts: ToolParts, pointer: Pointer) {
  const { drafts, camera, tools, roads } = parts;
  /** The last tap that left no point under the finger for a second to bounce on. */
  let spent: { tap: Touch; withinPt: number } | undefined;

  function tapBehindSheet(at: Touch, dismiss: (() => void) | undefined) {
    if (dismiss) {
      spent = { tap: at, withinPt: SKID.pt };
      return dismiss();
    }
    const passes = passesOn(parts.line(), camera.viewport(), at);
    if (passes.length > 0) tools.tapLine(passes.map(({ alongM }) => alongM));
  }

  function openMemosAt(at: Touch): boolean {
    const memos = memosAt(drafts.draft(), camera.viewport(), at);
    if (memos.length === 0) return false;
    spent = { tap: at, withinPt: SKID.pt };
    tools.openMemo({ ids: memos.map(({ id }) => id) });
    return true;
  }

  function placePoint(at: Touch, { alongRoad }: { alongRoad: boolean }) {
    const next = placeNextAt(parts, at);
    if (next?.snap !== 'start' && openMemosAt(at)) return;
    if (alongRoad || next?.snap)
      spent = { tap: at, withinPt: next?.snap === 'start' ? SKID.pt : SLOP_PT };
    if ((alongRoad && !roads.admit()) || !next) return;
    if (alongRoad) {
      roads.goTo(next.point);
      parts.hints.noteUse('road', drafts.draft().points.length);
    } else if (drafts.apply(appendPoints([next.point]))) parts.confirmPlacing();
  }

  return (at: Touch): void => {
    if (spent && isDoubleTap(spent.tap, at, spent.withinPt)) return;
    const { sheet } = camera.state.getState();
    const { tool, pickingMemo } = tools.state.getState();
    if (sheet) tapBehindSheet(at, sheet.dismiss);
    else if (pickingMemo) pickMemoSpot(parts, at);
    else if (tool === 'tap' || tool === 'road')
      placePoint(at, { alongRoad: tool === 'road' });
    else if (!openMemosAt(at) && tool === 'pointer') pointer.aimAt(at);
  };
}
