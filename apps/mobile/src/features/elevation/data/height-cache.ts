import { elevationReplySchema } from '@route-distance/contract';
import { z } from 'zod';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';

/** At 256 heights each, this many routes take about 200 KB. */
export const CACHED_ROUTES = 100;

const KEY = 'elevation-cache';
const format = {
  version: 1,
  /** The least recently used comes first. */
  schema: z.array(z.tuple([z.string(), elevationReplySchema.shape.heightsM])),
  what: strings.elevation.stored,
};

type StoredHeights = (number | null)[];
export type HeightCache = ReturnType<typeof createHeightCache>;

/** The heights of the routes looked at last, by hash. Read on first use. */
export function createHeightCache(records: Records) {
  let opening: Promise<Map<string, StoredHeights>> | undefined;
  const open = () =>
    (opening ??= records.read(KEY, format).then((stored) => new Map(stored)));

  return {
    /** A hit's new place in the order is stored with the next `put`. */
    async get(hash: string): Promise<StoredHeights | undefined> {
      const entries = await open();
      const heightsM = entries.get(hash);
      entries.delete(hash);
      if (heightsM) entries.set(hash, heightsM);
      return heightsM;
    },
    async put(hash: string, heightsM: StoredHeights): Promise<void> {
      const entries = await open();
      entries.set(hash, heightsM);
      for (const old of [...entries.keys()].slice(0, -CACHED_ROUTES))
        entries.delete(old);
      await records.write(KEY, format, [...entries]);
    },
  };
}
