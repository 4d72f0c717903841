import { z } from 'zod';

/** One kind of stored value. */
export interface RecordFormat<Value, Stored = Value> {
  version: number;
  schema: z.ZodType<Value, Stored>;
  /** For each older version, what turns its data into the next version's. */
  upgrades?: Readonly<Record<number, (data: unknown) => unknown>>;
  /** Names the record in a notice, as in "A draft". */
  what: string;
}

const envelopeSchema = z.object({ v: z.int(), data: z.unknown() });

export function encodeRecord(version: number, data: unknown): string {
  return JSON.stringify({ v: version, data });
}

/** Reads a record of this version or of any older one. */
export function decodeRecord<Value, Stored>(
  text: string,
  { version, schema, upgrades }: RecordFormat<Value, Stored>,
): { value: Value } | 'too-new' | 'damaged' {
  try {
    let { v, data } = envelopeSchema.parse(JSON.parse(text));
    if (v > version) return 'too-new';
    for (; v < version; v++) {
      const upgrade = upgrades?.[v];
      if (!upgrade) return 'damaged';
      data = upgrade(data);
    }
    return { value: schema.parse(data) };
  } catch {
    return 'damaged';
  }
}
