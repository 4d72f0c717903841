/** Posts along a side, at 3 and 1 arc-seconds. */
const SIDES = [1201, 3601];
const DEGREE_M = 111_195;

/** One degree square of big-endian int16 metres, north row first. */
export interface HeightTile {
  readonly posts: DataView;
  readonly side: number;
}

/** Throws if no tile has this many bytes. */
export function sideOf(bytes: number): number {
  const side = Math.sqrt(bytes / 2);
  if (SIDES.includes(side)) return side;
  throw new Error('it is not a whole height tile of 1201² or 3601² posts');
}

export function toHeightTile({
  buffer,
  byteOffset,
  length,
}: Buffer): HeightTile {
  return {
    posts: new DataView(buffer, byteOffset, length),
    side: sideOf(length),
  };
}

/** Whole metres from north to south: 93 or 31. */
export const postSpacingOf = ({ side }: HeightTile) =>
  Math.round(DEGREE_M / (side - 1));
