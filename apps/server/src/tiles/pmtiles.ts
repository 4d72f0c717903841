import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { boundsSchema } from '@route-distance/contract';
import { PMTiles, TileType } from 'pmtiles';
import { versionOf, type TileFile, type TileMetadata } from './tile-file';

/** Throws if the file is missing, is not PMTiles, or is not whole. */
export async function openPmtiles(path: string): Promise<TileFile> {
  const file = await open(path);
  try {
    const archive = new PMTiles({
      getKey: () => path,
      async getBytes(offset, length) {
        const bytes = new Uint8Array(length);
        await file.read(bytes, 0, length, offset);
        return { data: bytes.buffer };
      },
    });
    const header = await archive.getHeader();
    const { size } = await file.stat();
    const end = header.tileDataOffset + (header.tileDataLength ?? 0);
    // tilemaker 3.0 gives small archives an impossible length.
    if (size < end && Number.isSafeInteger(end)) {
      throw new Error('it is cut short; download it again');
    }
    const { minLon, minLat, maxLon, maxLat } = header;
    const bounds = boundsSchema.safeParse([minLon, minLat, maxLon, maxLat]);
    if (!bounds.success) throw new Error('it names no area');
    const metadata = (await archive.getMetadata()) as TileMetadata;
    return {
      version: versionOf(path),
      bounds: bounds.data,
      minZoom: header.minZoom,
      maxZoom: header.maxZoom,
      isVector: header.tileType === TileType.Mvt,
      center: [header.centerLon, header.centerLat],
      layerIds: metadata.vector_layers?.map(({ id }) => id),
      attribution: metadata.attribution,
      async read(z, x, y) {
        const tile = await archive.getZxy(z, x, y);
        // The library gives tiles only unpacked.
        return tile && promisify(gzip)(tile.data);
      },
      close: () => void file.close(),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
