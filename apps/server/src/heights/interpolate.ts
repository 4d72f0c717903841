import type { HeightTile } from './height-tile';
import { postHeight } from './post-height';

/** Below this, a weight is rounding error in a point that lies on a post. */
const MIN_WEIGHT = 1e-6;

/**
 * The bilinear height, to the centimetre, at degrees (0 to 1) north and east
 * of the tile's corner. Null beside an unknown post: leaving it out of the
 * blend would make a cliff.
 */
export function heightIn(
  tile: HeightTile,
  north: number,
  east: number,
): number | null {
  const { side } = tile;
  const x = east * (side - 1);
  const y = (1 - north) * (side - 1);
  const left = Math.min(Math.floor(x), side - 2);
  const top = Math.min(Math.floor(y), side - 2);
  let sum = 0;
  for (let row = top; row <= top + 1; row++) {
    for (let column = left; column <= left + 1; column++) {
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      if (weight < MIN_WEIGHT) continue;
      const height = postHeight(tile, row, column);
      if (height === null) return null;
      sum += height * weight;
    }
  }
  return Math.round(100 * sum) / 100;
}
