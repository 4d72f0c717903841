import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import Database from 'better-sqlite3';

/** An MBTiles file, read a tile at a time whatever its size. */
export interface TileFile {
  readonly database: Database.Database;
  /** Changes when the file is replaced, so that cached tiles are not reused. */
  readonly version: string;
  /** The stored bytes of a tile, with `y` counted from the north. */
  read(z: number, x: number, y: number): Buffer | undefined;
}

/** MBTiles counts rows from the south. The flip is its own inverse. */
export function flipRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}

export function isGzipped(tile: Buffer): boolean {
  return tile[0] === 0x1f && tile[1] === 0x8b;
}

/** Throws if the file is missing, is not SQLite, or has no table of tiles. */
export function openTileFile(path: string): TileFile {
  const { size, mtimeMs } = statSync(path);
  const database = new Database(path, { readonly: true });
  try {
    const select = database
      .prepare<number[], Buffer>(
        `SELECT tile_data FROM tiles
         WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`,
      )
      .pluck();
    return {
      database,
      version: createHash('sha256')
        .update(`${size} ${mtimeMs}`)
        .digest('hex')
        .slice(0, 10),
      read: (z, x, y) => select.get(z, x, flipRow(z, y)),
    };
  } catch (error) {
    database.close();
    throw error;
  }
}
