import {
  decodeLine,
  distanceM,
  pathLengthM,
  type RoadLine,
  type RoadRequest,
} from '@route-distance/contract';
import type { Actor } from '@valhallajs/valhallajs';
import { findSpans } from './find-spans';
import {
  ignoreCodes,
  READINGS,
  routeQuery,
  type Reading,
} from './valhalla-queries';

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
export async function findRoad(
  actor: Actor,
  request: RoadRequest,
): Promise<RoadLine> {
  const [usual, direct] = await Promise.all([
    route(actor, request, READINGS.usual),
    route(actor, request, READINGS.direct),
  ]);
  const best =
    usual && usual.cost <= DETOUR * (direct?.cost ?? Infinity) ? usual : direct;
  if (!best) return { geometry: [] };
  const spans = await findSpans(actor, best, request.mode);
  return { geometry: best.geometry, spans };
}

async function route(actor: Actor, request: RoadRequest, reading: Reading) {
  const reply = await actor
    .route(routeQuery(request, reading))
    .catch(ignoreCodes(NO_ROUTE));
  if (!reply) return undefined;
  const shape: string = reply.trip.legs[0].shape;
  const geometry = decodeLine(shape);
  const gapsM =
    distanceM(request.from, geometry[0]!) +
    distanceM(request.to, geometry.at(-1)!);
  return { shape, geometry, cost: pathLengthM(geometry) + GAP_WEIGHT * gapsM };
}
