import type { Route } from '@route-distance/contract';
import { metresPerPoint, roundStepBelow } from '@/core/map/scale';
import { toGround, type ScreenPoint, type Viewport } from '@/core/map/viewport';
import type { Handle } from './handle-grid';
import { markStretch, type MarkScale, type Stretch } from './stretch';

/** The body grows by this many segments at a time. */
const TAIL_SEGMENTS = 64;
/** Kilometre marks are at least 0.4 of this apart on screen. */
const KILOMETRE_SPACING_PT = 140;
const KILOMETRE_MARKS = 500;

/**
 * A route as it is shown at one zoom. It comes in two stretches, so that
 * adding a point rebuilds only the short tail.
 */
export interface RouteMarks extends MarkScale {
  readonly route: Route;
  readonly body: Stretch;
  readonly tail: Stretch;
}

/** Takes over from `before` whatever has not changed. */
export function markRoute(
  route: Route,
  zoom: number,
  before?: RouteMarks,
): RouteMarks {
  if (before?.route === route && before.zoom === zoom) return before;
  const { points, segments } = route;
  const spacingM =
    KILOMETRE_SPACING_PT * metresPerPoint({ lat: points[0]?.lat ?? 0, zoom });
  const stepM = roundStepBelow(
    Math.max(1000, spacingM, route.distanceM / KILOMETRE_MARKS),
  );
  const scale = { zoom, stepM };
  const vertex = (index: number): Handle => ({
    kind: 'vertex',
    index,
    point: points[index]!,
  });

  const split =
    Math.max(0, Math.ceil(segments.length / TAIL_SEGMENTS) - 1) * TAIL_SEGMENTS;
  const start = points.length > 1 ? [vertex(0)] : [];
  const end = points.length > 0 ? [vertex(points.length - 1)] : [];
  const unchanged =
    before?.zoom === zoom &&
    before.stepM === stepM &&
    before.body.segments.length === split &&
    before.body.segments.every((segment, i) => segment === segments[i]);

  const body = unchanged
    ? before.body
    : markStretch(segments.slice(0, split), scale, {
        ends: split > 0 ? start : [],
      });
  const ends = split > 0 ? end : [...start, ...end];
  const tail = markStretch(segments.slice(split), scale, {
    ends,
    before: body,
  });
  return { ...scale, route, body, tail };
}

/** The visible handle nearest to a screen position, if one is within reach. */
export function handleAt(
  { body, tail, zoom }: RouteMarks,
  view: Viewport,
  at: ScreenPoint,
  reachPt: number,
): Handle | undefined {
  const ground = toGround(view, at);
  // The marks are of the last settled zoom, which a pinch may have left.
  const reach = reachPt * Math.min(2, 2 ** (zoom - view.zoom));
  const inBody = body.grid.nearest(ground, reach);
  return (tail.grid.nearest(ground, inBody?.gapPt ?? reach) ?? inBody)?.handle;
}
