import { open, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

/** Posts along a side, at 3 and 1 arc-seconds. */
const SIDES = [1201, 3601];
const VOID = -32768;

/** Below this, a weight is rounding error in a point that lies on a void. */
const MIN_WEIGHT = 1e-6;

/** One degree square of big-endian int16 metres, north row first. */
export interface HeightTile {
  readonly posts: DataView;
  readonly side: number;
}

const isPacked = (path: string) => /\.gz$/i.test(path);

function sideOf(bytes: number): number {
  const side = Math.sqrt(bytes / 2);
  if (SIDES.includes(side)) return side;
  throw new Error('it is not a whole height tile of 1201² or 3601² posts');
}

/** Checks a tile's size without unpacking it, and gives it in bytes. */
export async function checkTileSize(path: string): Promise<number> {
  const file = await open(path);
  try {
    let { size } = await file.stat();
    if (isPacked(path) && size >= 4) {
      // A gzip file ends with its unpacked length.
      const { buffer } = await file.read(Buffer.alloc(4), 0, 4, size - 4);
      size = buffer.readUInt32LE();
    }
    sideOf(size);
    return size;
  } finally {
    await file.close();
  }
}

export async function readTile(path: string): Promise<HeightTile> {
  const stored = await readFile(path);
  const { buffer, byteOffset, length } = isPacked(path)
    ? await promisify(gunzip)(stored, { chunkSize: 1 << 20 })
    : stored;
  return {
    posts: new DataView(buffer, byteOffset, length),
    side: sideOf(length),
  };
}

/**
 * The bilinear height, to the centimetre, at degrees (0 to 1) north and east
 * of the tile's corner. Void posts are left out; null if only they count.
 */
export function heightIn(
  { posts, side }: HeightTile,
  north: number,
  east: number,
): number | null {
  const x = east * (side - 1);
  const y = (1 - north) * (side - 1);
  const left = Math.min(Math.floor(x), side - 2);
  const top = Math.min(Math.floor(y), side - 2);
  let sum = 0;
  let weights = 0;
  for (let row = top; row <= top + 1; row++) {
    for (let column = left; column <= left + 1; column++) {
      const height = posts.getInt16(2 * (row * side + column));
      if (height === VOID) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      sum += height * weight;
      weights += weight;
    }
  }
  return weights < MIN_WEIGHT ? null : Math.round((100 * sum) / weights) / 100;
}
