import { createRecords } from '../records';

/** Records over a Map. Set `disk.full` to make writes fail. */
export function memoryRecords(items = new Map()) {
  const disk = { full: false };
  const failures = [];
  const store = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      if (disk.full) throw new Error('full');
      items.set(key, value);
    },
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
  const records = createRecords(store, (failure) => failures.push(failure));
  return { records, items, failures, disk };
}
