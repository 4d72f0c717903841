import type { Log } from '../backend';
import type { Settings } from '../settings/settings';
import { openBuiltStreetTiles } from '../tiles/build/street-tiles';
import { openStreetTiles, type StreetMap } from '../tiles/street-map';
import type { RegionFiles } from './region-files';

/**
 * Opens ready-made tiles, or else builds some from the extract. `source` says
 * which, or why there are none: a failed build does not stop the server.
 */
export async function openStreets(
  { files, extract }: { files: RegionFiles; extract?: string },
  { map, dataDir }: Settings,
  log: Log,
): Promise<{ streetMap?: StreetMap; source: string }> {
  const path = files.sole('tile file', 'mbtiles', 'pmtiles');
  const readyMade = path && (await files.attempt(path, openStreetTiles));
  if (readyMade) {
    const source = map.source ? 'MAP_SOURCE' : files.nameOf(path);
    return { streetMap: readyMade, source };
  }
  if (map.source) return { source: 'MAP_SOURCE' };
  if (!extract) return { source: 'none, as there is no extract or tile file' };
  return openBuiltStreetTiles({ extract, dataDir, log }).then(
    (streetMap) => ({
      streetMap,
      source: `built from ${files.nameOf(extract)}`,
    }),
    (error: Error) => ({
      source: `none built from ${files.nameOf(extract)}: ${error.message}`,
    }),
  );
}
