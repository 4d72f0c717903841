import { z } from 'zod';
import { memoTextSchema, travelModeSchema } from './fields';
import type { Point } from './geo';
import { LIMITS } from './limits';
import { decodeLine, encodeLine } from './polyline';
import { hasFittingSpans, spansSchema } from './road-leg';
import {
  countRoadPoints,
  measureOutline,
  type Outline,
  type Route,
} from './route';

const MAX_CHARACTERS_PER_POINT = 12;

/** Pairs of polyline numbers, each of at most six characters. */
const lineSchema = (maxPoints: number) =>
  z
    .string()
    .max(maxPoints * MAX_CHARACTERS_PER_POINT, {
      abort: true,
      error: `A line holds at most ${maxPoints} points.`,
    })
    .refine(
      (line) => line.replace(/(?:[_-~]{0,5}[?-^]){2}/g, '') === '',
      'Not a polyline.',
    );

const indexSchema = z.int().min(0).max(LIMITS.routePoints);

/**
 * The shape of a route as it is stored and sent: precision-6 polylines, with
 * straight segments left to be derived. Checking it decodes nothing.
 */
export const encodedRouteSchema = z.object({
  line: lineSchema(LIMITS.routePoints),
  roads: z
    .array(
      z.object({
        fromIdx: indexSchema,
        via: lineSchema(LIMITS.roadPoints),
        spans: spansSchema.optional(),
      }),
    )
    .max(LIMITS.routePoints),
  memos: z
    .array(
      z.object({
        id: z.uuid(),
        pointIdx: indexSchema,
        text: memoTextSchema,
        createdAt: z.iso.datetime(),
      }),
    )
    .max(LIMITS.memos),
  mode: travelModeSchema,
});
export type EncodedRoute = z.infer<typeof encodedRouteSchema>;

/** Checks an encoded route in full and gives it decoded and measured. */
export const decodedRouteSchema = encodedRouteSchema.transform(
  (encoded, context) => {
    const route = decodeRoute(encoded);
    const fault = findFault(route);
    if (fault) {
      context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
    }
    return route;
  },
);

export function encodeRoute(
  route: Outline & Pick<Route, 'mode'>,
): EncodedRoute {
  return {
    line: encodeLine(route.points),
    roads: route.roads.map(({ fromIdx, via, spans }) => ({
      fromIdx,
      via: encodeLine(via),
      ...(spans && { spans }),
    })),
    memos: [...route.memos],
    mode: route.mode,
  };
}

/** For routes that are known to be whole; else use `decodedRouteSchema`. */
export function decodeRoute({ line, roads, memos, mode }: EncodedRoute): Route {
  const outline = {
    points: decodeLine(line),
    roads: roads.map((leg) => ({ ...leg, via: decodeLine(leg.via) })),
    memos,
  };
  return { ...measureOutline(outline), mode };
}

function findFault(route: Route): [field: string, message: string] | undefined {
  const { points, roads, memos } = route;
  const offEarth = ({ lat, lng }: Point) =>
    !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180);

  if (points.length > LIMITS.routePoints) {
    return ['line', `A route holds at most ${LIMITS.routePoints} points.`];
  }
  if (points.some(offEarth)) return ['line', 'A point is out of range.'];
  if (countRoadPoints(route) > LIMITS.roadPoints) {
    return ['roads', `Road legs hold at most ${LIMITS.roadPoints} points.`];
  }
  const misplaced = roads.some(
    ({ fromIdx, via }, i) =>
      fromIdx >= points.length - 1 ||
      fromIdx <= (roads[i - 1]?.fromIdx ?? -1) ||
      via.some(offEarth),
  );
  if (misplaced) return ['roads', 'A road leg does not fit the route.'];
  if (!roads.every(hasFittingSpans)) {
    return ['roads', 'A bridge or tunnel does not fit its road leg.'];
  }
  if (memos.some(({ pointIdx }) => pointIdx >= points.length)) {
    return ['memos', 'A memo is on a point that does not exist.'];
  }
  if (new Set(memos.map(({ id }) => id)).size < memos.length) {
    return ['memos', 'Two memos have the same id.'];
  }
}
