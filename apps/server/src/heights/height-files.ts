import { open, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import StreamZip from 'node-stream-zip';
import { sideOf } from './height-tile';

const SQUARE = /([NS])(\d\d)([EW])(\d{3})/;
const ZIPPED_TILE = /(^|\/)[^./][^/]*\.hgt$/i;

/** One height tile as it is stored: plain, gzipped, or an entry of a zip. */
export interface HeightFile {
  readonly path: string;
  /** Its south-west corner, in whole degrees. */
  readonly south: number;
  readonly west: number;
  /** Its size when unpacked. */
  readonly bytes: number;
  unpack(): Promise<Buffer>;
}

/** The tiles in a file, found without unpacking. Throws if one is broken. */
export async function listHeightFiles(path: string): Promise<HeightFile[]> {
  const entries = /\.zip$/i.test(path)
    ? await zipEntries(path)
    : [await soleEntry(path)];
  return entries.map(({ name, bytes, unpack }) => {
    const [, ns, lat, ew, lng] =
      SQUARE.exec(basename(name).toUpperCase()) ?? [];
    if (!ns) throw new Error('its name must hold its square, such as N43E007');
    sideOf(bytes);
    const south = Number(lat) * (ns === 'N' ? 1 : -1);
    const west = Number(lng) * (ew === 'E' ? 1 : -1);
    return { path, south, west, bytes, unpack };
  });
}

async function soleEntry(path: string) {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    if (!/\.gz$/i.test(path) || size < 4) {
      return { name: path, bytes: size, unpack: () => readFile(path) };
    }
    // A gzip file ends with its unpacked length.
    const { buffer } = await file.read(Buffer.alloc(4), 0, 4, size - 4);
    return {
      name: path,
      bytes: buffer.readUInt32LE(),
      unpack: async () =>
        promisify(gunzip)(await readFile(path), { chunkSize: 1 << 20 }),
    };
  } finally {
    await file.close();
  }
}

async function zipEntries(path: string) {
  const entries = await inZip(path, (zip) => zip.entries());
  return Object.values(entries)
    .filter(({ name }) => ZIPPED_TILE.test(name))
    .map(({ name, size }) => ({
      name,
      bytes: size,
      unpack: () => inZip(path, (zip) => zip.entryData(name)),
    }));
}

async function inZip<Result>(
  file: string,
  read: (zip: StreamZip.StreamZipAsync) => Promise<Result>,
): Promise<Result> {
  const zip = new StreamZip.async({ file });
  await zip.entriesCount.catch((cause) => {
    throw new Error('it is not a whole zip file; download it again', { cause });
  });
  return read(zip).finally(() => zip.close());
}
