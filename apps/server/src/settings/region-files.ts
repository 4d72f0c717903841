import { readdirSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { sampleRegionDir } from '../paths';
import type { Settings } from './settings';

const PARTS = ['basemap.mbtiles', 'region.osm.pbf', 'dem'];

/** Where the map, the roads and the heights come from. Any may be absent. */
export function findRegionFiles({ regionDir, localMode }: Settings) {
  const dir = regionDir ?? (localMode ? sampleRegionDir : undefined);
  if (!dir) return {};

  if (!localMode && realpathSync(dir) === sampleRegionDir) {
    throw new Error('a deployment cannot use the made-up sample region');
  }
  const names = readdirSync(dir);
  if (!PARTS.some((part) => names.includes(part))) {
    throw new Error(`${dir} holds none of ${PARTS.join(', ')}`);
  }
  const find = (name: string) =>
    names.includes(name) ? join(dir, name) : undefined;
  return { dir, extract: find('region.osm.pbf'), demDir: find('dem') };
}
