import {
  decodeLine,
  distanceM,
  pathLengthM,
  type RoadLine,
  type RoadRequest,
} from '@route-distance/contract';
import type { Actor } from '@valhallajs/valhallajs';
import type { FindSpans } from './find-spans';
import { READINGS, routeQuery, type Reading } from './route-query';

/** Valhalla's codes for unconnected places, no road nearby, and no path. */
const NO_ROUTE = [170, 171, 442];

/** A line that costs this many times the direct one is a detour. */
const DETOUR = 1.25;

/** A line costs its length, and this many times its gaps from the taps. */
const GAP_WEIGHT = 3;

/**
 * The way nearest to a tap may be a stair beside the street or a tunnel below
 * it, and the engine walks far to avoid a rough trail. So the taps are read in
 * two ways, and the usual reading stands unless it makes a detour.
 */
export function createRoadFinder(actor: Actor, findSpans: FindSpans) {
  async function route(request: RoadRequest, reading: Reading) {
    const reply = await actor
      .route(routeQuery(request, reading))
      .catch((error) => {
        if (!NO_ROUTE.includes(error.code)) throw error;
      });
    const geometry = reply ? decodeLine(reply.trip.legs[0].shape) : [];
    const spans = findSpans(geometry);
    return spans.length > 0 ? { geometry, spans } : { geometry };
  }

  /** No saving is a reason to step onto a bridge or into a tunnel. */
  async function routeAsUsual(request: RoadRequest) {
    const line = await route(request, READINGS.usual);
    return hasEndOnSpan(line) ? route(request, READINGS.nearest) : line;
  }

  return async (request: RoadRequest): Promise<RoadLine> => {
    const [usual, direct] = await Promise.all([
      routeAsUsual(request),
      route(request, READINGS.direct),
    ]);
    return costOf(usual, request) <= DETOUR * costOf(direct, request)
      ? usual
      : direct;
  };
}

/** Two taps along the same span do not count: they mean it. */
const hasEndOnSpan = ({ geometry, spans }: RoadLine) =>
  spans?.some(
    ([start, end]) => (start === 0) !== (end === geometry.length - 1),
  );

function costOf({ geometry }: RoadLine, { from, to }: RoadRequest): number {
  if (geometry.length === 0) return Infinity;
  const gapsM = distanceM(from, geometry[0]!) + distanceM(to, geometry.at(-1)!);
  return pathLengthM(geometry) + GAP_WEIGHT * gapsM;
}
