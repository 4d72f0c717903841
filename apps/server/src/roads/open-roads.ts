import { decodeLine } from '@route-distance/contract';
import type { FindRoad, Log } from '../backend';
import { Refusal } from '../refusal';
import { ensureRoadGraph } from './road-graph';
import { valhallaConfig, valhallaQuery } from './valhalla-config';

/** Valhalla's codes for unconnected places, no road nearby, and no path. */
const NO_ROUTE = [170, 171, 442];

/** Routes on an OSM extract. With no extract or no engine, each call says so. */
export async function openRoads(
  extract: string | undefined,
  dataDir: string,
  log: Log,
): Promise<FindRoad> {
  const without = (what: string): FindRoad => {
    const message = `Road-follow is off: this server has no ${what}.`;
    log(message);
    return () => Promise.reject(new Refusal('not-set-up', message));
  };
  if (!extract) return without('road data');

  // An optional package, with no build for Windows or Intel Macs.
  const engine = await import('@valhallajs/valhallajs').catch(() => undefined);
  if (!engine) return without('routing engine');

  const graphDir = await ensureRoadGraph({
    extract,
    dataDir,
    engineVersion: engine.VALHALLA_VERSION,
    log,
  });
  const actor = new engine.Actor(valhallaConfig(graphDir));

  return async (request) => {
    try {
      const { trip } = await actor.route(valhallaQuery(request));
      return decodeLine(trip.legs[0].shape);
    } catch (error) {
      if (NO_ROUTE.includes((error as { code: number }).code)) return [];
      throw error;
    }
  };
}
