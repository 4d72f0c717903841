import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readCoverage, type Coverage } from './coverage';
import { isGzipped, openTileFile, type TileFile } from './tile-file';

const FILE_NAME = 'basemap.mbtiles';
const OPEN_DATA_CREDIT = '© OpenMapTiles © OpenStreetMap contributors';

/** The first byte of a vector tile: its field 3, a layer. */
const LAYER_TAG = 0x1a;

export interface Region extends Coverage {
  readonly tiles: TileFile;
  readonly credit: string;
}

/**
 * Opens a region's street map, or gives nothing if its folder has none.
 * Throws an error that names the file if it cannot be used.
 */
export function openRegion(dir: string): Region | undefined {
  if (!readdirSync(dir).includes(FILE_NAME)) return undefined;
  const path = join(dir, FILE_NAME);
  let tiles: TileFile | undefined;
  try {
    tiles = openTileFile(path);
    const coverage = readCoverage(tiles.database);
    checkContents(tiles);
    return { ...coverage, tiles, credit: readCredit(tiles) };
  } catch (cause) {
    tiles?.database.close();
    throw new Error(
      `${path} is not a usable MBTiles file: ${(cause as Error).message}.`,
      { cause },
    );
  }
}

function checkContents(tiles: TileFile): void {
  const stored = tiles.database
    .prepare<[], Buffer>('SELECT tile_data FROM tiles LIMIT 1')
    .pluck()
    .get()!;
  const tile = isGzipped(stored) ? gunzipSync(stored) : stored;
  if (tile.length > 0 && tile[0] !== LAYER_TAG) {
    throw new Error('its tiles are not vector tiles');
  }
  const layers = readMetadata(tiles, 'json');
  if (layers?.includes('"id"') && !layers.includes('"transportation"')) {
    throw new Error('its layers are not those of the OpenMapTiles schema');
  }
}

/** The file's own credit as plain text; tile makers write it as HTML. */
function readCredit(tiles: TileFile): string {
  const credit = readMetadata(tiles, 'attribution')
    ?.replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .replace(/(\s|&nbsp;)+/g, ' ')
    .trim();
  return credit || OPEN_DATA_CREDIT;
}

function readMetadata(tiles: TileFile, name: string): string | undefined {
  return tiles.database
    .prepare<[string], string>('SELECT value FROM metadata WHERE name = ?')
    .pluck()
    .get(name);
}
