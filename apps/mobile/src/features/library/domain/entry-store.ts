import { createStore } from 'zustand/vanilla';
import { createTurns } from '@/core/storage/turns';
import type { EntryStorage } from './ports';
import type { Entries, Entry } from './saved-route';

/**
 * After so many entries a long change lets touches through, and shows what it
 * has stored. The first steps are small, since their rows are the ones in view.
 */
const SHOWN_AFTER = [4, 8, 16, 48];

export interface Changes {
  write?: readonly Entry[];
  remove?: readonly Entry[];
}

export type EntryStore = ReturnType<typeof openEntryStore>;

/**
 * Every entry on the device, of every account. The store shows a change only
 * once it is stored, so what the user sees is what a restart would bring.
 */
export function openEntryStore(storage: EntryStorage) {
  const store = createStore<{ entries: Entries; loaded: boolean }>(() => ({
    entries: new Map(),
    loaded: false,
  }));
  const ready = storage.readAll().then((all) => {
    const entries = new Map(all.map((entry) => [entry.id, entry]));
    store.setState({ entries, loaded: true });
  });
  const inTurn = createTurns(ready);

  async function reload(id: string) {
    const entry = await storage.read(id);
    const entries = new Map(store.getState().entries);
    if (entry) entries.set(id, entry);
    else entries.delete(id);
    store.setState({ entries });
  }
  storage.watch((id) => inTurn(() => reload(id)));

  async function apply({ write = [], remove = [] }: Changes) {
    if (write.length + remove.length === 0) return true;
    const entries = new Map(store.getState().entries);
    let complete = true;
    for (const { id } of remove) {
      if (await storage.remove(id)) entries.delete(id);
      else complete = false;
    }
    for (const [i, entry] of write.entries()) {
      if (SHOWN_AFTER.includes(i)) {
        await new Promise((resolve) => setTimeout(resolve));
        store.setState({ entries: new Map(entries) });
      }
      complete &&= await storage.write(entry);
      if (!complete) break;
      entries.set(entry.id, entry);
    }
    store.setState({ entries });
    return complete;
  }

  return {
    store,
    ready,
    /**
     * Calls `plan` once all earlier changes are done, and stores its changes
     * in order. Resolves to the plan and whether all of it was stored.
     */
    change<Plan extends Changes>(plan: (entries: Entries) => Plan) {
      return inTurn(async () => {
        const planned = plan(store.getState().entries);
        return { ...planned, stored: await apply(planned) };
      });
    },
  };
}
