import { statSync } from 'node:fs';
import type { Bounds } from '@route-distance/contract';
import { digest } from '../secrets';

/** A file of tiles, read a tile at a time whatever its size. */
export interface TileFile {
  /** Changes when the file is replaced, so that cached tiles are not reused. */
  readonly version: string;
  readonly bounds: Bounds;
  readonly minZoom: number;
  readonly maxZoom: number;
  readonly isVector: boolean;
  /** Longitude and latitude. This and the next two are the file's own word. */
  readonly center?: number[];
  readonly layerIds?: string[];
  /** HTML. */
  readonly attribution?: string;
  /** A tile's bytes, gzipped or not, with `y` counted from the north. */
  read(z: number, x: number, y: number): Promise<Buffer | undefined>;
  close(): void;
}

/** The TileJSON fields that both file formats carry as metadata. */
export interface TileMetadata {
  readonly vector_layers?: { id: string }[];
  readonly attribution?: string;
}

export function isGzipped(tile: Buffer): boolean {
  return tile[0] === 0x1f && tile[1] === 0x8b;
}

export function versionOf(path: string): string {
  const { size, mtimeMs } = statSync(path);
  return digest(`${size} ${mtimeMs}`).slice(0, 10);
}
