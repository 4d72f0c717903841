import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { startsExtract } from './extract/blocks';

export type FileKind = 'extract' | 'mbtiles' | 'pmtiles' | 'heights';

/** Files that people may take for usable, and why they are not. */
const NEAR_MISSES: [RegExp, string][] = [
  [/\.(part|crdownload|download)$/, 'an unfinished download'],
  [
    /\.(osm|o5m)(\.xml)?(\.bz2|\.gz)?$/,
    'not in PBF format; convert it with "osmium sort FILE -o town.osm.pbf"',
  ],
  [/\.tiff?$/, 'heights must be SRTM .hgt files, not GeoTIFF'],
];

/** A file that only claims a kind is opened as one, so that its fault is told. */
const ENDINGS: [RegExp, FileKind][] = [
  [/\.osm\.pbf$/, 'extract'],
  [/\.mbtiles$/, 'mbtiles'],
  [/\.pmtiles$/, 'pmtiles'],
  [/\.(hgt|zip)$|(\.hgt|[ns]\d\d[ew]\d{3}).*\.gz$/, 'heights'],
];

/** What a file is, by its first bytes or else its name; or why it is no use. */
export async function kindOf(
  path: string,
): Promise<FileKind | { useless: string }> {
  const name = basename(path).toLowerCase();
  const nearMiss = NEAR_MISSES.find(([ending]) => ending.test(name));
  if (nearMiss) return { useless: nearMiss[1] };
  const start = await buffer(createReadStream(path, { end: 15 }));
  if (startsExtract(start)) return 'extract';
  if (start.includes('PMTiles\x03')) return 'pmtiles';
  return (
    ENDINGS.find(([ending]) => ending.test(name))?.[1] ?? {
      useless: 'not an extract, a tile file or a height tile',
    }
  );
}
