import type { Bounds } from '@route-distance/contract';
import type { HeightFile } from '../heights/height-files';

/** The name under which a degree square's height tile is published. */
export function squareName({ south, west }: { south: number; west: number }) {
  const digits = (degrees: number, count: number) =>
    String(Math.abs(degrees)).padStart(count, '0');
  return `${south < 0 ? 'S' : 'N'}${digits(south, 2)}${west < 0 ? 'W' : 'E'}${digits(west, 3)}`;
}

/** One file for each square: the finest, and of those an unpacked one. */
export function bestOfEachSquare(files: HeightFile[]): HeightFile[] {
  const plainness = ({ path }: HeightFile) => Number(/\.hgt$/i.test(path));
  const bestLast = [...files].sort(
    (a, b) => a.bytes - b.bytes || plainness(a) - plainness(b),
  );
  return [
    ...new Map(bestLast.map((file) => [squareName(file), file])).values(),
  ];
}

/** The squares that the areas reach into, and that no file covers. */
export function missingSquares(areas: Bounds[], files: HeightFile[]): string[] {
  const missing = new Set<string>();
  for (const [left, bottom, right, top] of areas) {
    for (let south = Math.floor(bottom); south < top; south++) {
      for (let west = Math.floor(left); west < right; west++) {
        missing.add(squareName({ south, west }));
      }
    }
  }
  for (const file of files) missing.delete(squareName(file));
  return [...missing];
}
