import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';

/** The format's own limit for a block. */
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

export interface Block {
  readonly isHeader: boolean;
  readonly bytes: Uint8Array;
}

/** Whether a file that starts with these bytes is an extract in PBF. */
export const startsExtract = (start: Buffer) => start.includes('OSMHeader');

/** Each value of one length-prefixed field of a protobuf message. */
export function fieldsOf(message: Uint8Array, field: number): Uint8Array[] {
  return new PbfReader(message).readFields((tag, found, reader) => {
    if (tag === field) found.push(reader.readBytes());
  }, [] as Uint8Array[]);
}

/** Unpacks an extract a block at a time. Throws if it is not whole. */
export async function* readBlocks(path: string): AsyncGenerator<Block> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    let position = 0;
    const take = async (length: number) => {
      if (length > MAX_BLOCK_BYTES) {
        throw new Error('it is not an OpenStreetMap extract in PBF format');
      }
      if (position + length > size) {
        throw new Error('it is cut short; download it again');
      }
      const bytes = Buffer.allocUnsafe(length);
      await file.read(bytes, 0, length, position);
      position += length;
      return bytes;
    };
    do {
      const label = await take((await take(4)).readUInt32BE());
      let length = 0;
      new PbfReader(label).readFields((tag, _, reader) => {
        if (tag === 3) length = reader.readVarint();
      }, null);
      yield {
        isHeader: startsExtract(label),
        bytes: unpack(await take(length)),
      };
    } while (position < size);
  } finally {
    await file.close();
  }
}

function unpack(blob: Uint8Array): Uint8Array {
  try {
    return fieldsOf(blob, 1)[0] ?? inflateSync(fieldsOf(blob, 3)[0]!);
  } catch (cause) {
    throw new Error('it is damaged, or not packed with zlib', { cause });
  }
}
