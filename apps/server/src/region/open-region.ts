import { realpathSync } from 'node:fs';
import type { Backend, Log } from '../backend';
import { listHeightFiles } from '../heights/height-files';
import { openHeights } from '../heights/open-heights';
import { prefixErrors } from '../prefix-errors';
import { openRoads } from '../roads/open-roads';
import { sampleRegionDir } from '../paths';
import type { Settings } from '../settings/settings';
import { openMap } from '../tiles';
import { firstView } from '../tiles/first-view';
import { readClaimedBox } from './extract/claimed-box';
import {
  bestOfEachSquare,
  missingSquares,
  squareName,
} from './height-coverage';
import { openStreets } from './open-streets';
import { findRegionFiles, type RegionFiles } from './region-files';
import { abbreviateList } from './abbreviate-list';

const NAMED_SQUARES = 12;

/** Opens the map, the roads and the heights, and logs where each comes from. */
export async function openRegion(
  settings: Settings,
  log: Log,
): Promise<Pick<Backend, 'map' | 'findRoad' | 'readHeights'>> {
  const roadsOf = (extract?: string) =>
    openRoads(extract, settings.dataDir, log);
  const files = await prefixErrors('REGION_DIR', () => chooseFiles(settings));
  if (!files) {
    log('No REGION_DIR is set, so there are no streets, roads or heights.');
    return {
      map: openMap(settings.map),
      findRoad: await roadsOf(),
      readHeights: await openHeights([]),
    };
  }

  const heights = await findHeights(files);
  const readHeights = await openHeights(heights);
  const extract = files.sole('extract', 'extract');
  const findRoad = extract && (await files.attempt(extract, roadsOf));
  const { streetMap, source } = await openStreets(
    { files, extract },
    settings,
    log,
  );
  const box = findRoad ? await readClaimedBox(extract) : undefined;
  const center =
    settings.map.center ?? streetMap?.center ?? (box && firstView(box));
  // Ready-made tiles may cover far more than the place that is wanted.
  const wanted = box && !streetMap?.ground ? [box] : streetMap?.areas;
  const missing = missingSquares(wanted ?? [], heights);

  log(`Streets: ${source}`);
  for (const note of streetMap?.notes ?? []) log(note);
  log(`Roads: ${findRoad ? files.nameOf(extract) : 'none'}`);
  const squares = heights.map(squareName).sort();
  log(`Heights: ${abbreviateList(squares, NAMED_SQUARES) || 'none'}`);
  if (missing.length > 0) {
    log(`Missing height tiles: ${abbreviateList(missing, NAMED_SQUARES)}`);
  }
  for (const line of files.describeIgnored()) log(line);
  return {
    map: openMap({ ...settings.map, center, streetMap }),
    findRoad: findRoad || (await roadsOf()),
    readHeights,
  };
}

async function chooseFiles({ regionDir, dataDir, localMode }: Settings) {
  const dir = regionDir ?? (localMode ? sampleRegionDir : undefined);
  if (!dir) return undefined;
  if (!localMode && realpathSync(dir) === sampleRegionDir) {
    throw new Error('a deployment cannot use the made-up sample region');
  }
  const files = await findRegionFiles(dir, dataDir);
  if (!files.isEmpty) return files;
  const fault = `${dir} holds no .osm.pbf extract, tile file or height tile.`;
  throw new Error([fault, ...files.describeIgnored()].join(' '));
}

async function findHeights(files: RegionFiles) {
  const heights = [];
  for (const path of files.all('heights')) {
    const tiles = await files.attempt(path, listHeightFiles);
    if (tiles?.length === 0) files.ignore(path, 'no height tiles inside');
    heights.push(...(tiles ?? []));
  }
  return bestOfEachSquare(heights);
}
