import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';
import { sampleRegionDir } from '../paths';
import { scratchDir } from './scratch';

export const hasOsmium = !spawnSync('osmium', ['--version']).error;

export const sampleFile = (name) => readFileSync(join(sampleRegionDir, name));

/** A folder with these contents by path, until the running test ends. */
export function folderOf(files) {
  const dir = scratchDir();
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(dir, name)), { recursive: true });
    writeFileSync(join(dir, name), content);
  }
  return dir;
}

/** An extract of these lines in osmium's OPL format, in their order. */
export const extractOf = (lines, format = 'pbf') =>
  execFileSync('osmium', ['cat', '-F', 'opl', '-f', format], {
    input: lines.join('\n'),
  });

/** A PMTiles archive of one unpacked vector tile. */
export function pmtilesOf({ z, x, y, tile, bounds }) {
  const writer = new PbfWriter();
  for (const value of [1, zxyToTileId(z, x, y), 1, tile.length, 1]) {
    writer.writeVarint(value);
  }
  const sections = [writer.finish(), Buffer.from('{}'), Buffer.alloc(0), tile];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let offset = header.length;
  sections.forEach(({ length }, i) => {
    header.writeUInt32LE(offset, 8 + 16 * i);
    header.writeUInt32LE(length, 16 + 16 * i);
    offset += length;
  });
  header.set([1, 1, 1, 1, z, z], 96);
  bounds.forEach((edge, i) => header.writeInt32LE(edge * 1e7, 102 + 4 * i));
  return Buffer.concat([header, ...sections]);
}
