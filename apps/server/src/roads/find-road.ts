import {
  decodeLine,
  distanceM,
  pathLengthM,
  type Point,
  type RoadRequest,
} from '@route-distance/contract';
import type { Actor } from '@valhallajs/valhallajs';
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
export async function findRoad(
  actor: Actor,
  request: RoadRequest,
): Promise<Point[]> {
  const [usual, direct] = await Promise.all([
    route(actor, request, READINGS.usual),
    route(actor, request, READINGS.direct),
  ]);
  const best =
    usual && usual.cost <= DETOUR * (direct?.cost ?? Infinity) ? usual : direct;
  return best?.geometry ?? [];
}

async function route(actor: Actor, request: RoadRequest, reading: Reading) {
  const reply = await actor
    .route(routeQuery(request, reading))
    .catch((error) => {
      if (!NO_ROUTE.includes(error.code)) throw error;
    });
  if (!reply) return undefined;
  const geometry = decodeLine(reply.trip.legs[0].shape);
  const gapsM =
    distanceM(request.from, geometry[0]!) +
    distanceM(request.to, geometry.at(-1)!);
  return { geometry, cost: pathLengthM(geometry) + GAP_WEIGHT * gapsM };
}
