import type { Point } from '@route-distance/contract';
import { LRUCache } from 'lru-cache';
import type { ReadHeights } from '../backend';
import { prefixErrors } from '../prefix-errors';
import type { HeightFile } from './height-files';
import { postSpacingOf, toHeightTile, type HeightTile } from './height-tile';
import { heightIn } from './interpolate';

/** Four tiles at 1 arc-second, or 37 at 3. */
const CACHE_BYTES = 104 * 1024 * 1024;

/** Numbers the degree square with this south-west corner. */
const squareOf = (south: number, west: number) =>
  south * 360 + ((west + 360) % 360);

/** Reads heights from one file for each square. Throws, naming it, for a broken one. */
export async function openHeights(
  files: HeightFile[],
  cacheBytes = CACHE_BYTES,
): Promise<ReadHeights> {
  // Tiles load one at a time, so that parallel requests cannot pile them up.
  let loading: Promise<unknown> = Promise.resolve();
  const cache = new LRUCache<HeightFile, HeightTile>({
    maxSize: cacheBytes,
    sizeCalculation: ({ posts }) => posts.byteLength,
    ignoreFetchAbort: true,
    fetchMethod({ path, unpack }) {
      const tile = loading.then(() =>
        prefixErrors(path, () => unpack().then(toHeightTile)),
      );
      loading = tile.catch(() => {});
      return tile;
    },
  });

  const bySquare = new Map<number, HeightFile>();
  for (const file of files) {
    bySquare.set(squareOf(file.south, file.west), file);
    if (cache.calculatedSize + file.bytes <= cacheBytes)
      await cache.fetch(file);
  }

  /** A point on a seam lies in the tiles on both sides; either will do. */
  function locate({ lat, lng }: Point) {
    for (const south of [Math.floor(lat), Math.ceil(lat) - 1]) {
      for (const west of [Math.floor(lng), Math.ceil(lng) - 1]) {
        const file = bySquare.get(squareOf(south, west));
        if (file) return { file, north: lat - south, east: lng - west };
      }
    }
  }

  return async (points) => {
    const spots = points.map(locate);
    const heights: (number | null)[] = points.map(() => null);
    let postSpacingM: number | undefined;
    for (const file of new Set(spots.map((spot) => spot?.file))) {
      if (!file) continue;
      const tile = await cache.forceFetch(file);
      postSpacingM = Math.max(postSpacingM ?? 0, postSpacingOf(tile));
      spots.forEach((spot, i) => {
        if (spot?.file !== file) return;
        heights[i] = heightIn(tile, spot.north, spot.east);
      });
    }
    return { heightsM: heights, postSpacingM };
  };
}
