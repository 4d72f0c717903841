import { createRecords } from '../records';

/** For each Map, the listeners of each window that has it open. */
const windowsOn = new WeakMap();

/**
 * Records over a Map; two over the same Map are two windows of one browser.
 * `disk.full` fails writes, `disk.busy` fails reads, and `disk.writesLeft` ends
 * the app after so many more changes.
 */
export function memoryRecords(items = new Map()) {
  const disk = { full: false, busy: false, writesLeft: Infinity };
  const failures = [];
  const own = { disk, listeners: [] };
  windowsOn.set(items, [...(windowsOn.get(items) ?? []), own]);

  async function read(value) {
    if (disk.busy) throw new Error('busy');
    return value;
  }

  async function change(key, value?) {
    if (disk.writesLeft-- <= 0) return new Promise(() => {});
    if (value && disk.full) throw new Error('full');
    if (items.get(key) === value) return;
    if (value) items.set(key, value);
    else items.delete(key);
    for (const other of windowsOn.get(items)) {
      if (other !== own && other.disk.writesLeft > 0)
        other.listeners.forEach((tell) => tell(key));
    }
  }

  const store = {
    getItem: (key) => read(items.get(key) ?? null),
    getAllKeys: () => read([...items.keys()]),
    setItem: change,
    removeItem: change,
  };
  const records = createRecords(
    store,
    (failure) => failures.push(failure),
    (listener) => own.listeners.push(listener),
  );
  return { records, items, failures, disk };
}
