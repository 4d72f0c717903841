import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import type { EntryStorage } from '../domain/ports';
import { entrySchema } from '../domain/saved-route';

const PREFIX = 'route/';
const format = {
  version: 1,
  schema: entrySchema,
  what: strings.library.stored,
};

/** One record an entry, so that each change is a single small write. */
export function createEntryStorage(records: Records): EntryStorage {
  return {
    async readAll() {
      const keys = await records.keys(PREFIX);
      const all = await Promise.all(keys.map((k) => records.read(k, format)));
      return all.filter((entry) => entry !== undefined);
    },
    read: (id) => records.read(PREFIX + id, format),
    write: (entry) => records.write(PREFIX + entry.id, format, entry),
    remove: (id) => records.remove(PREFIX + id),
    watch: (onChange) =>
      records.watch(PREFIX, (key) => onChange(key.slice(PREFIX.length))),
  };
}
