import {
  elevationReplySchema,
  type GroundHeights,
} from '@route-distance/contract';
import { z } from 'zod';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';

/** At 256 heights each, this many routes take about 200 KB. */
export const CACHED_ROUTES = 100;

const KEY = 'elevation-cache';
const format = {
  version: 2,
  /** The least recently used comes first. */
  schema: z.array(z.tuple([z.string(), elevationReplySchema])),
  upgrades: {
    1: (entries: unknown) =>
      (entries as unknown[][]).map(([hash, heightsM]) => [hash, { heightsM }]),
  },
  what: strings.elevation.stored,
};

export type HeightCache = ReturnType<typeof createHeightCache>;

/** The heights of the routes looked at last, by hash. Read on first use. */
export function createHeightCache(records: Records) {
  let opening: Promise<Map<string, GroundHeights>> | undefined;
  const open = () =>
    (opening ??= records.read(KEY, format).then((stored) => new Map(stored)));

  return {
    /** A hit's new place in the order is stored with the next `put`. */
    async get(hash: string): Promise<GroundHeights | undefined> {
      const entries = await open();
      const ground = entries.get(hash);
      entries.delete(hash);
      if (ground) entries.set(hash, ground);
      return ground;
    },
    async put(hash: string, ground: GroundHeights): Promise<void> {
      const entries = await open();
      entries.set(hash, ground);
      for (const old of [...entries.keys()].slice(0, -CACHED_ROUTES))
        entries.delete(old);
      await records.write(KEY, format, [...entries]);
    },
  };
}
