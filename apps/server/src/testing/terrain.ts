import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { listHeightFiles } from '../heights/height-files';
import { openHeights } from '../heights/open-heights';
import { openRoads } from '../roads/open-roads';
import { scratchDir } from './scratch';

export const hasEngine = await import('@valhallajs/valhallajs').then(
  () => true,
  () => false,
);

/** A region's roads and heights, until the running test ends. */
export async function openTerrain(dir) {
  return {
    findRoad: await openRoads(
      join(dir, 'region.osm.pbf'),
      scratchDir(),
      () => {},
    ),
    readHeights: await openHeights(
      await listHeightFiles(join(dir, 'dem', readdirSync(join(dir, 'dem'))[0])),
    ),
  };
}

/** Reads "43.73,7.42 43.74,7.43". */
export const placesOf = (text) =>
  text.split(' ').map((place) => {
    const [lat, lng] = place.split(',').map(Number);
    return { lat, lng };
  });
