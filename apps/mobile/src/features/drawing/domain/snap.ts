import {
  isSamePoint,
  roundPoint,
  type Outline,
  type Point,
} from '@route-distance/contract';
import {
  gap,
  toGround,
  toScreen,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';
import { TABS } from './draft';
import { vertexNear } from './line/line-search';
import type { ToolParts } from './tool-parts';

export const SNAP_PT = 12;
/** A route must have left its start by this much before it can snap to it. */
const AWAY_PT = 44;
/** A point put down this near a vertex is meant to be that vertex. */
const SAME_PLACE_PT = 3;

/** Where a point that is put down on the screen goes on the ground. */
export interface Placement {
  readonly point: Point;
  /** The route's own start, which closes the loop, or another tab's end. */
  readonly snap?: 'start' | 'other-route';
}

/** Whether the route has been away from its start since it last touched it. */
function mayCloseLoop({ points, roads }: Outline, view: Viewport): boolean {
  if (points.length < 3) return false;
  const start = toScreen(view, points[0]!);
  const isAway = (point: Point) => gap(toScreen(view, point), start) > AWAY_PT;
  let i = points.length - 1;
  for (; !isSamePoint(points[i]!, points[0]!); i--)
    if (isAway(points[i]!)) return true;
  return roads.some(({ fromIdx, via }) => fromIdx >= i && via.some(isAway));
}

export interface SnapOptions {
  /** Given for a point that would be the route's end: the route up to it. */
  readonly ending?: { readonly start: Point; outline(): Outline };
  /** A place that the point is being taken from, and must be free to leave. */
  readonly leaving?: Point;
}

/** The one rule of snapping, for taps, the crosshair, drags and strokes. */
export function placeAt(
  { drafts, camera }: ToolParts,
  at: ScreenPoint,
  { ending, leaving }: SnapOptions = {},
): Placement {
  const view = camera.viewport();
  const gapTo = (point: Point) => gap(toScreen(view, point), at);
  const draws = (point: Point | undefined): point is Point =>
    point !== undefined &&
    gapTo(point) <= SNAP_PT &&
    !(leaving && isSamePoint(point, leaving));

  if (ending && draws(ending.start) && mayCloseLoop(ending.outline(), view))
    return { point: ending.start, snap: 'start' };
  const [end] = TABS.filter((tab) => tab !== drafts.activeTab())
    .map((tab) => drafts.draft(tab).points)
    .flatMap((points) => [points[0], points.at(-1)])
    .filter(draws)
    .sort((a, b) => gapTo(a) - gapTo(b));
  return end
    ? { point: end, snap: 'other-route' }
    : { point: roundPoint(toGround(view, at)) };
}

/** Where the route's next point goes. Undefined if it would repeat the last. */
export function placeNextAt(
  parts: ToolParts,
  at: ScreenPoint,
): Placement | undefined {
  const draft = parts.drafts.draft();
  const waiting = parts.roads.waiting();
  const start = draft.points[0] ?? waiting[0];
  const last = waiting.at(-1) ?? draft.points.at(-1);
  if (!start || !last) return placeAt(parts, at);
  const outline = () => ({ ...draft, points: draft.points.concat(waiting) });
  const placement = placeAt(parts, at, { ending: { start, outline } });
  const view = parts.camera.viewport();
  const vertex = placement.snap
    ? undefined
    : vertexNear(parts.line(), view, at, SAME_PLACE_PT);
  // The start has its own rule: it may not close a loop yet.
  const point = vertex ? draft.points[vertex]! : placement.point;
  const bounces =
    isSamePoint(point, last) || gap(toScreen(view, last), at) <= SAME_PLACE_PT;
  return bounces ? undefined : { ...placement, point };
}
