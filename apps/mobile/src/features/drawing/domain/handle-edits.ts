import { distanceM, type Point, type Segment } from '@route-distance/contract';
import { toScreen, type Viewport } from '@/core/map/viewport';
import { dismiss, notify, type Notice } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { sharedIndices, type Draft } from './draft';
import type { Drafts } from './drafts';
import { insertPoint } from './edits/add-points';
import { movePoint } from './edits/move-point';
import { removePoint } from './edits/remove-point';
import type { LiveState } from './live';
import { pathOnScreen } from './marks/drawn-path';
import type { Handle } from './marks/handle-grid';
import type { Workbench } from './workbench';

/** The legs that moving a handle replaces, and the points they hang from. */
export function legsOf(
  draft: Draft,
  { kind, index }: Handle,
): { legs: Segment[]; anchors: Point[] } {
  const { points, segments } = draft;
  const isThere = <Item>(item: Item | undefined) => item !== undefined;
  if (kind === 'midpoint')
    return {
      legs: [segments[index]!],
      anchors: points.slice(index, index + 2),
    };
  const indices = sharedIndices(draft, index);
  return {
    legs: indices
      .flatMap((i) => [segments[i - 1], segments[i]])
      .filter(isThere),
    anchors: indices
      .flatMap((i) => [points[i - 1], points[i + 1]])
      .filter(isThere),
  };
}

/** The route as it would be with `handle` at `to`. Touches only its legs. */
export function previewMove(
  draft: Draft,
  handle: Handle,
  to: Point,
  view: Viewport,
): LiveState {
  const { legs, anchors } = legsOf(draft, handle);
  let totalM = draft.distanceM;
  for (const { lengthM } of legs) totalM -= lengthM;
  for (const anchor of anchors) totalM += distanceM(anchor, to);
  return {
    lifted: handle,
    distanceM: anchors.length > 0 ? totalM : undefined,
    ink: {
      lines: anchors.map((anchor) => pathOnScreen(view, [to, anchor])),
      dot: toScreen(view, to),
    },
  };
}

/** Moves a vertex, or inserts one where a midpoint was dragged. */
export function dropHandle(
  { drafts, tick }: Workbench,
  { kind, index }: Handle,
  to: Point,
): void {
  const roads = drafts.draft().roads.length;
  if (!drafts.apply((kind === 'vertex' ? movePoint : insertPoint)(index, to)))
    return;
  tick();
  if (drafts.draft().roads.length < roads)
    offerUndo(drafts, strings.drawing.straightened);
}

export function deleteVertex({ drafts, tick }: Workbench, index: number): void {
  const roads = drafts.draft().roads.length;
  drafts.apply(removePoint(index));
  tick();
  const straightened = drafts.draft().roads.length < roads;
  offerUndo(drafts, {
    title: strings.drawing.deleted,
    body: straightened ? strings.drawing.straightened.body : undefined,
  });
}

/** The offer ends with the next change, so it never undoes a later edit. */
export function offerUndo(
  drafts: Drafts,
  words: Pick<Notice, 'title' | 'body'>,
): void {
  const notice: Notice = {
    tone: 'info',
    ...words,
    action: { label: strings.drawing.undo, run: drafts.undo },
  };
  notify(notice);
  const stop = drafts.state.subscribe(() => {
    stop();
    dismiss(notice);
  });
}
