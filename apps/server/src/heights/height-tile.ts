import { open, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

/** Posts along a side, at 3 and 1 arc-seconds. */
const SIDES = [1201, 3601];
const DEGREE_M = 111_195;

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

/** Whole metres from north to south: 93 or 31. */
export const postSpacingOf = ({ side }: HeightTile) =>
  Math.round(DEGREE_M / (side - 1));
