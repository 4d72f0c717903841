import { roundPoint, type Outline, type Point } from '@route-distance/contract';
import {
  gap,
  toGround,
  toScreen,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';
import { canCloseLoop } from './edits/reshape';

export const SNAP_PT = 12;
/** A route must have left its start by this much before it can snap to it. */
export const AWAY_PT = 44;
const BOUNCE_PT = 3;

export function hasLeftStart(
  { points, roads }: Outline,
  view: Viewport,
): boolean {
  const isAway = (point: Point) =>
    gap(toScreen(view, point), toScreen(view, points[0]!)) > AWAY_PT;
  return points.some(isAway) || roads.some(({ via }) => via.some(isAway));
}

export interface Landing {
  readonly point: Point;
  /** The point is the route's start, and closes the loop. */
  readonly closes: boolean;
}

/** Where a point placed at `at` lands. Undefined if it repeats the last. */
export function landingAt(
  outline: Outline,
  view: Viewport,
  at: ScreenPoint,
): Landing | undefined {
  const within = (point: Point | undefined, reachPt: number) =>
    point !== undefined && gap(toScreen(view, point), at) <= reachPt;
  if (within(outline.points.at(-1), BOUNCE_PT)) return undefined;
  const closes =
    canCloseLoop(outline) &&
    within(outline.points[0], SNAP_PT) &&
    hasLeftStart(outline, view);
  return {
    point: closes ? outline.points[0]! : roundPoint(toGround(view, at)),
    closes,
  };
}
