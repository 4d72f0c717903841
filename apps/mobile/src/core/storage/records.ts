import { z } from 'zod';
import type { Failure } from '../errors/failure';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** One kind of stored value. A new version needs a migration from the last. */
export interface RecordFormat<Value, Stored = Value> {
  version: number;
  schema: z.ZodType<Value, Stored>;
  /** Names the record in the notice that it is damaged, as in "A draft". */
  what: string;
}

/** Versioned JSON on the device. Failures are reported, never thrown. */
export interface Records {
  /** Undefined if missing, or if unreadable, in which case it is set aside. */
  read<Value, Stored>(
    key: string,
    format: RecordFormat<Value, Stored>,
  ): Promise<Value | undefined>;
  /** Resolves to whether the value was stored. */
  write<Value, Stored>(
    key: string,
    format: RecordFormat<Value, Stored>,
    value: Stored,
  ): Promise<boolean>;
  remove(key: string): Promise<boolean>;
  keys(prefix: string): Promise<string[]>;
}

const envelopeSchema = z.object({ v: z.int(), data: z.unknown() });

export function createRecords(
  store: KeyValueStore,
  report: (failure: Failure) => void,
): Records {
  /** Keys whose unreadable value is not yet safely aside. */
  const held = new Set<string>();

  async function setAside(key: string) {
    const text = await store.getItem(key);
    if (text !== null) await store.setItem(`aside/${Date.now()}/${key}`, text);
    await store.removeItem(key);
    held.delete(key);
  }

  async function change(key: string, apply: () => Promise<void>) {
    try {
      if (held.has(key)) await setAside(key);
      await apply();
      return true;
    } catch {
      report({ kind: 'write-failed' });
      return false;
    }
  }

  return {
    async read(key, { version, schema, what }) {
      try {
        const text = await store.getItem(key);
        if (text === null) return undefined;
        const { v, data } = envelopeSchema.parse(JSON.parse(text));
        if (v === version) return schema.parse(data);
      } catch {
        // Damage is handled below, like a version that is not known.
      }
      held.add(key);
      report({ kind: 'unreadable', what });
      // If this fails the key stays held, and the next change tries again.
      await setAside(key).catch(() => {});
    },
    write: (key, { version }, data) =>
      change(key, () =>
        store.setItem(key, JSON.stringify({ v: version, data })),
      ),
    remove: (key) => change(key, () => store.removeItem(key)),
    keys: async (prefix) =>
      (await store.getAllKeys()).filter((key) => key.startsWith(prefix)),
  };
}
