import { createRecords } from '../records';

/** Records over a Map. `disk.full` fails writes, and `disk.busy` reads. */
export function memoryRecords(items = new Map()) {
  const disk = { full: false, busy: false };
  const unlessBusy = (value) =>
    disk.busy ? Promise.reject(new Error('busy')) : value;
  const failures = [];
  const store = {
    getItem: async (key) => unlessBusy(items.get(key) ?? null),
    setItem: async (key, value) => {
      if (disk.full) throw new Error('full');
      items.set(key, value);
    },
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => unlessBusy([...items.keys()]),
  };
  const records = createRecords(store, (failure) => failures.push(failure));
  return { records, items, failures, disk };
}
