import { createStore } from 'zustand/vanilla';
import { failureOf, type Failure } from '@/core/errors/failure';
import type { LibraryPorts } from '../ports';
import type { EntryStore } from '../entry-store';
import { mergeList } from './merge';

interface PullState {
  /** Whose routes the latest pull is for. */
  ownerId?: string;
  running?: Promise<void>;
  failure?: Failure;
}

/** Fetches what other devices did to the signed-in account's routes. */
export function createPuller(entryStore: EntryStore, ports: LibraryPorts) {
  const store = createStore<PullState>(() => ({}));

  async function fetchAndMerge(ownerId: string) {
    await entryStore.ready;
    const before = entryStore.store.getState().entries;
    const list = await ports.cloud.list(ownerId);
    await entryStore.change((now) =>
      // The account may have been deleted while the list was on its way.
      ports.ownerId() === ownerId
        ? mergeList(list, { before, now }, ownerId)
        : {},
    );
  }

  /** Joins the pull that is under way, if any. Never rejects. */
  async function pull(): Promise<void> {
    const ownerId = ports.ownerId();
    const latest = store.getState();
    if (latest.running && latest.ownerId === ownerId) return latest.running;
    if (!ownerId) return store.setState({}, true);
    const running: Promise<void> = fetchAndMerge(ownerId)
      .then(() => undefined, failureOf)
      .then((failure) => {
        if (store.getState().running === running) {
          store.setState({ running: undefined, failure });
        }
      });
    store.setState({ ownerId, running, failure: undefined });
    return running;
  }

  return { store, pull };
}
