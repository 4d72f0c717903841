import type { FindRoad, Log } from '../backend';
import { Refusal } from '../refusal';
import { createRoadFinder } from './find-road';
import { createSpanFinder } from './find-spans';
import { ensureRoadGraph } from './road-graph';
import { readSpanPieces } from './span-pieces';
import { valhallaConfig } from './valhalla-config';

/** Routes on an OSM extract. With no extract or no engine, each call says so. */
export async function openRoads(
  extract: string | undefined,
  dataDir: string,
  log: Log,
): Promise<FindRoad> {
  const without = (what: string): FindRoad => {
    const message = `Road-follow is off: this server has no ${what}.`;
    log(message);
    return () =>
      Promise.reject(
        new Refusal('not-set-up', message, { reason: 'no-roads' }),
      );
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
  const findSpans = createSpanFinder(await readSpanPieces(graphDir));
  return createRoadFinder(actor, findSpans);
}
