import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point } from '@route-distance/contract';
import { LRUCache } from 'lru-cache';
import type { ReadHeights } from '../backend';
import { naming } from '../naming';
import {
  checkTileSize,
  postSpacingOf,
  readTile,
  type HeightTile,
} from './height-tile';
import { heightIn } from './interpolate';

/** Four tiles at 1 arc-second, or 37 at 3. */
const CACHE_BYTES = 104 * 1024 * 1024;
const TILE_NAME = /^([NS])(\d\d)([EW])(\d{3})(\.\w+)?\.hgt(\.gz)?$/i;

/** Numbers the degree square with this south-west corner. */
const squareOf = (south: number, west: number) =>
  south * 360 + ((west + 360) % 360);

/** Reads heights from a folder of tiles. Throws, naming it, for a broken one. */
export async function openHeights(
  dir: string | undefined,
  cacheBytes = CACHE_BYTES,
): Promise<ReadHeights> {
  // Tiles load one at a time, so that parallel requests cannot pile them up.
  let loading: Promise<unknown> = Promise.resolve();
  const cache = new LRUCache<string, HeightTile>({
    maxSize: cacheBytes,
    sizeCalculation: ({ posts }) => posts.byteLength,
    ignoreFetchAbort: true,
    fetchMethod(path) {
      const tile = loading.then(() => naming(path, () => readTile(path)));
      loading = tile.catch(() => {});
      return tile;
    },
  });

  const paths = dir ? await listTiles(dir) : new Map<number, string>();
  for (const path of paths.values()) {
    const bytes = await naming(path, () => checkTileSize(path));
    if (cache.calculatedSize + bytes <= cacheBytes) await cache.fetch(path);
  }

  /** A point on a seam lies in the tiles on both sides; either will do. */
  function locate({ lat, lng }: Point) {
    for (const south of [Math.floor(lat), Math.ceil(lat) - 1]) {
      for (const west of [Math.floor(lng), Math.ceil(lng) - 1]) {
        const path = paths.get(squareOf(south, west));
        if (path) return { path, north: lat - south, east: lng - west };
      }
    }
  }

  return async (points) => {
    const spots = points.map(locate);
    const heights: (number | null)[] = points.map(() => null);
    let postSpacingM: number | undefined;
    for (const path of new Set(spots.map((spot) => spot?.path))) {
      if (!path) continue;
      const tile = await cache.forceFetch(path);
      postSpacingM = Math.max(postSpacingM ?? 0, postSpacingOf(tile));
      spots.forEach((spot, i) => {
        if (spot?.path !== path) return;
        heights[i] = heightIn(tile, spot.north, spot.east);
      });
    }
    return { heightsM: heights, postSpacingM };
  };
}

async function listTiles(dir: string): Promise<Map<number, string>> {
  const paths = new Map<number, string>();
  for (const name of await readdir(dir)) {
    if (!/^[^.].*\.hgt(\.gz|\.zip)?$/i.test(name)) continue;
    const path = join(dir, name);
    const [, ns, lat, ew, lng] = TILE_NAME.exec(name.toUpperCase()) ?? [];
    if (!ns) {
      throw new Error(`${path}: expected a tile like N43E007.hgt or .hgt.gz`);
    }
    const south = Number(lat) * (ns === 'N' ? 1 : -1);
    const west = Number(lng) * (ew === 'E' ? 1 : -1);
    paths.set(squareOf(south, west), path);
  }
  return paths;
}
