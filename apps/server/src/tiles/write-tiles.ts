import { rmSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Database from 'better-sqlite3';
import type { Feature } from 'geojson';
import { flipRow } from './mbtiles';

export interface TileSet {
  /** By layer. A feature with a `minzoom` property starts at that zoom. */
  readonly layers: Record<string, Feature[]>;
  readonly minZoom: number;
  readonly maxZoom: number;
  readonly metadata: Record<string, string>;
}

/** Cuts GeoJSON into an MBTiles file. It holds all of it in memory. */
export function writeTiles(
  path: string,
  { layers, minZoom, maxZoom, metadata }: TileSet,
): void {
  rmSync(path, { force: true });
  const database = new Database(path);
  database.exec(`
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (zoom_level INT, tile_column INT, tile_row INT, tile_data BLOB,
      PRIMARY KEY (zoom_level, tile_column, tile_row));`);
  const insert = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  const indexes = Object.entries(layers).map(
    ([name, features]) =>
      [
        name,
        new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom }),
      ] as const,
  );

  function cut(z: number, x: number, y: number) {
    const found = indexes.flatMap(([name, index]) => {
      const tile = index.getTile(z, x, y);
      if (!tile) return [];
      const features = tile.features.filter(
        ({ tags }) => Number(tags?.minzoom ?? 0) <= z,
      );
      return [[name, { ...tile, features }] as const];
    });
    if (found.length === 0) return;
    const drawn = found.filter(([, tile]) => tile.features.length > 0);
    if (z >= minZoom && drawn.length > 0) {
      insert.run(
        z,
        x,
        flipRow(z, y),
        gzipSync(
          fromGeojsonVt(Object.fromEntries(drawn), {
            version: 2,
            extent: 4096,
          }),
        ),
      );
    }
    if (z === maxZoom) return;
    for (const quarter of [0, 1, 2, 3])
      cut(z + 1, 2 * x + (quarter & 1), 2 * y + (quarter >> 1));
  }

  database.transaction(() => {
    const describe = database.prepare('INSERT INTO metadata VALUES (?, ?)');
    for (const entry of Object.entries({ format: 'pbf', ...metadata }))
      describe.run(entry);
    cut(0, 0, 0);
  })();
  database.close();
}
