// Makes the fictional sample region. Needs osmium-tool. Run it with
// `npx tsx apps/server/src/tiles/sample/generate.ts`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sampleRegionDir } from '../../paths';
import { writeTiles } from '../write-tiles';
import { heightAt, MIDDLE, placeOf } from './island';
import { BOUNDS, sampleLayers } from './sample-layers';
import { WAYS } from './ways';

const POSTS = 1201;
const VOID = -32768;

function osmXml(): string {
  const nodeIds = new Map<string, number>();
  const ways = WAYS.map(({ name, kind, spots, structure, tags: more }, i) => {
    const nodes = spots.map(placeOf).map(({ lat, lng }) => {
      const place = `lat="${lat}" lon="${lng}"`;
      if (!nodeIds.has(place)) nodeIds.set(place, nodeIds.size + 1);
      return `<nd ref="${nodeIds.get(place)}"/>`;
    });
    const tags = Object.entries({
      name,
      [kind === 'ferry' ? 'route' : 'highway']: kind,
      ...(structure && { [structure]: 'yes' }),
      ...more,
    }).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
    return `<way id="${i + 1}">${nodes.join('')}${tags.join('')}</way>`;
  });
  const nodes = [...nodeIds].map(
    ([place, id]) => `<node id="${id}" ${place}/>`,
  );
  return `<osm version="0.6">${nodes.join('')}${ways.join('')}</osm>`;
}

function heightTile(): Buffer {
  const tile = Buffer.alloc(2 * POSTS * POSTS);
  for (let post = 0; post < POSTS * POSTS; post++) {
    const lat = Math.ceil(MIDDLE.lat) - Math.floor(post / POSTS) / (POSTS - 1);
    const lng = Math.floor(MIDDLE.lng) + (post % POSTS) / (POSTS - 1);
    tile.writeInt16BE(heightAt({ lat, lng }) ?? VOID, 2 * post);
  }
  return gzipSync(tile);
}

mkdirSync(join(sampleRegionDir, 'dem'), { recursive: true });
writeFileSync(join(sampleRegionDir, 'dem/N30W041.hgt.gz'), heightTile());
execFileSync(
  'osmium',
  ['cat', '-F', 'osm', '-O', '-o', join(sampleRegionDir, 'region.osm.pbf')],
  { input: osmXml() },
);
writeTiles(join(sampleRegionDir, 'basemap.mbtiles'), {
  layers: sampleLayers(),
  minZoom: 6,
  maxZoom: 14,
  metadata: {
    name: 'Sample Town',
    attribution: 'Sample Town is fictional',
    bounds: BOUNDS.join(),
    center: `${MIDDLE.lng + 0.001},${MIDDLE.lat - 0.002},14`,
  },
});
