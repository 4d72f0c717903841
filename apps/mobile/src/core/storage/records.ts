import type { Failure } from '../errors/failure';
import { strings } from '../strings';
import { decodeRecord, encodeRecord, type RecordFormat } from './record-format';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Versioned JSON on the device. Failures are reported, never thrown. */
export interface Records {
  /**
   * Undefined if missing or unreadable. A damaged record is set aside. One that
   * is too new, or that the device failed to read, stays and takes no change.
   */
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
  /** Empty if the device fails; the records then count as unread. */
  keys(prefix: string): Promise<string[]>;
  /** Tells of each key under `prefix` that another window writes or removes. */
  watch(prefix: string, onChange: (key: string) => void): void;
}

export function createRecords(
  store: KeyValueStore,
  report: (failure: Failure) => void,
  watchOtherWindows?: (onStored: (key: string) => void) => void,
): Records {
  /** Keys whose value must not be overwritten, and why it was not read. */
  const unread = new Map<string, Failure>();
  const unlistedPrefixes = new Set<string>();
  const unlisted: Failure = {
    kind: 'read-failed',
    what: strings.failures.someData,
  };

  const list = async (prefix: string) =>
    (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

  function hold(key: string, failure: Failure): undefined {
    unread.set(key, failure);
    report(failure);
  }

  /** Frees a key for a new value, or gives the reason why it stays held. */
  async function release(key: string): Promise<Failure | undefined> {
    for (const prefix of unlistedPrefixes) {
      if (!key.startsWith(prefix)) continue;
      for (const each of await list(prefix)) unread.set(each, unlisted);
      unlistedPrefixes.delete(prefix);
    }
    const failure = unread.get(key);
    const text = failure ? await store.getItem(key) : null;
    if (text !== null) {
      if (failure?.kind !== 'unreadable') return failure;
      await store.setItem(`aside/${Date.now()}/${key}`, text);
      await store.removeItem(key);
    }
    unread.delete(key);
  }

  async function change(key: string, apply: () => Promise<void>) {
    let failure: Failure | undefined;
    try {
      if (unread.has(key) || unlistedPrefixes.size > 0)
        failure = await release(key);
      if (!failure) await apply();
    } catch {
      failure = { kind: 'write-failed' };
    }
    if (failure) report(failure);
    return !failure;
  }

  return {
    async read(key, format) {
      const { what } = format;
      const text = await store.getItem(key).catch(() => undefined);
      if (text === undefined) return hold(key, { kind: 'read-failed', what });
      unread.delete(key);
      if (text === null) return undefined;
      const record = decodeRecord(text, format);
      if (record === 'too-new') return hold(key, { kind: 'too-new', what });
      if (record !== 'damaged') return record.value;
      hold(key, { kind: 'unreadable', what });
      // If this fails the key stays held, and the next change tries again.
      await release(key).catch(() => {});
    },
    write: (key, { version }, data) =>
      change(key, () => store.setItem(key, encodeRecord(version, data))),
    remove: (key) => change(key, () => store.removeItem(key)),
    keys: (prefix) =>
      list(prefix).catch(() => {
        unlistedPrefixes.add(prefix);
        report(unlisted);
        return [];
      }),
    watch: (prefix, onChange) =>
      watchOtherWindows?.((key) => key.startsWith(prefix) && onChange(key)),
  };
}
