import { createStore } from 'zustand/vanilla';
import type { EntryStorage } from './ports';
import type { Entries, Entry } from './saved-route';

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
  let turn: Promise<unknown> = ready;

  function inTurn<Outcome>(task: () => Promise<Outcome>) {
    const done = turn.then(task);
    turn = done.catch(() => {});
    return done;
  }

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
    for (const entry of write) {
      complete &&= await storage.write(entry);
      if (complete) entries.set(entry.id, entry);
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
