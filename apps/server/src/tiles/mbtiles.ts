import { gunzipSync } from 'node:zlib';
import { boundsSchema, type Bounds } from '@route-distance/contract';
import Database from 'better-sqlite3';
import {
  isGzipped,
  versionOf,
  type TileFile,
  type TileMetadata,
} from './tile-file';

/** Few enough tiles to scan at start, even for the planet: a million at most. */
const SCAN_ZOOM = 10;

/** The first byte of a vector tile: its field 3, a layer. */
const LAYER_TAG = 0x1a;

/** MBTiles counts rows from the south. The flip is its own inverse. */
export function flipRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}

/** Throws if the file is missing, is not SQLite, or holds no tiles. */
export function openMbtiles(path: string): TileFile {
  const version = versionOf(path);
  const database = new Database(path, { readonly: true });
  try {
    const select = database
      .prepare<number[], Buffer>(
        `SELECT tile_data FROM tiles
         WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`,
      )
      .pluck();
    return {
      ...describe(database),
      version,
      read: async (z, x, y) => select.get(z, x, flipRow(z, y)),
      close: () => database.close(),
    };
  } catch (error) {
    database.close();
    throw error;
  }
}

/** Reads the metadata, and works out from the tiles what it leaves out. */
function describe(database: Database.Database) {
  const value = <Value>(sql: string) =>
    database.prepare<[], Value>(sql).pluck().get();
  const metadata = (name: string) =>
    value<string>(`SELECT value FROM metadata WHERE name = '${name}'`);
  const numbers = (name: string) => metadata(name)?.split(',').map(Number);
  const zoomAt = (order: string) =>
    value<number>(`SELECT zoom_level FROM tiles ORDER BY 1 ${order} LIMIT 1`)!;

  const stored = value<Buffer>('SELECT tile_data FROM tiles LIMIT 1');
  if (!stored) throw new Error('it holds no tiles');
  const tile = isGzipped(stored) ? gunzipSync(stored) : stored;
  const [minZoom, maxZoom] = [zoomAt('ASC'), zoomAt('DESC')];
  const json: TileMetadata = JSON.parse(metadata('json') || '{}');
  return {
    bounds:
      boundsSchema.safeParse(numbers('bounds')).data ??
      tileBounds(database, Math.min(Math.max(minZoom, SCAN_ZOOM), maxZoom)),
    minZoom,
    maxZoom,
    isVector: tile.length === 0 || tile[0] === LAYER_TAG,
    center: numbers('center'),
    layerIds: json.vector_layers?.map(({ id }) => id),
    attribution: metadata('attribution'),
  };
}

function tileBounds(database: Database.Database, zoom: number): Bounds {
  const [left, bottom, right, top] = database
    .prepare<[number], Bounds>(
      `SELECT min(tile_column), min(tile_row), max(tile_column), max(tile_row)
       FROM tiles WHERE zoom_level = ?`,
    )
    .raw()
    .get(zoom)!;
  const lngAt = (x: number) => (x / 2 ** zoom) * 360 - 180;
  const latAt = (y: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) * 180) / Math.PI;
  return [
    lngAt(left),
    latAt(flipRow(zoom, bottom) + 1),
    lngAt(right + 1),
    latAt(flipRow(zoom, top)),
  ];
}
