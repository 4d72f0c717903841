import { createStore } from 'zustand/vanilla';
import type { Failure } from '@/core/errors/failure';
import { notify } from '@/core/notices/notices';
import type { LibraryPorts } from '../ports';
import {
  isOwnedBy,
  isRoute,
  syncStateOf,
  visibleRoutes,
  type CloudEntry,
  type Entry,
  type Sync,
} from '../saved-route';
import type { EntryStore } from '../entry-store';
import { sendChange } from './send-change';
import { planAnswer, usesUpATry, type AnswerPlan } from './plan-answer';

/** The waits after the first and the second failed try. */
const RETRY_MS = [3000, 10_000];

export interface Upload {
  failure?: Failure;
  /** The user has already been told something about how it ended. */
  announced?: boolean;
}

/** False once another window has had the answer to the same request. */
function awaitsAnswer(entry: Entry, sent: Sync): entry is CloudEntry {
  const { sync } = entry;
  return sync?.cloudId === sent.cloudId && sync.revision === sent.revision;
}

/** Sends the signed-in account's queued changes, one at a time per route. */
export function createSender(entryStore: EntryStore, ports: LibraryPorts) {
  const running = new Map<string, Promise<Upload>>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const store = createStore(() => ({ busy: false }));
  const entries = () => entryStore.store.getState().entries;

  /** A deletion has no row for a retry button, so it never gives up. */
  function isDue(entry: Entry | undefined): entry is CloudEntry {
    const ownerId = ports.ownerId();
    if (!entry || !ownerId || !isOwnedBy(entry, ownerId)) return false;
    return !isRoute(entry) || syncStateOf(entry.sync) === 'pending';
  }

  function retryLater(id: string) {
    const waitMs = RETRY_MS[(entries().get(id)?.sync?.failures ?? 0) - 1];
    if (waitMs) timers.set(id, setTimeout(send, waitMs, id));
  }

  async function drain(id: string, first: CloudEntry): Promise<Upload> {
    const { ownerId } = first.sync;
    let announced = false;
    let entry: Entry | undefined = first;
    try {
      while (isDue(entry)) {
        const sent = entry.sync;
        const answer = await sendChange(ports.cloud, entry);
        const { notice, stored } = await entryStore.change(
          (now): AnswerPlan => {
            const latest = now.get(id);
            return latest && awaitsAnswer(latest, sent)
              ? planAnswer(latest, answer, visibleRoutes(now, ownerId))
              : {};
          },
        );
        if (!stored) return { failure: { kind: 'write-failed' } };
        if (notice && ports.ownerId() === ownerId) {
          notify(notice);
          announced = true;
        }
        if (answer.kind === 'failed') {
          if (usesUpATry(answer.failure)) retryLater(id);
          return { failure: answer.failure, announced };
        }
        entry = entries().get(id);
      }
      return { announced };
    } finally {
      running.delete(id);
      store.setState({ busy: running.size > 0 });
    }
  }

  /** Sends an entry until nothing of it is left to send, or a try fails. */
  async function send(id: string): Promise<Upload> {
    const entry = entries().get(id);
    if (!running.has(id) && isDue(entry)) {
      clearTimeout(timers.get(id));
      timers.delete(id);
      running.set(id, drain(id, entry));
      store.setState({ busy: true });
    }
    return running.get(id) ?? {};
  }

  /** Deletions go first, as they may make room on the server. */
  async function sendAll(): Promise<void> {
    await entryStore.ready;
    const due = [...entries().values()].filter(isDue);
    due.sort((a, b) => Number(isRoute(a)) - Number(isRoute(b)));
    for (const entry of due) {
      // One that has changed meanwhile has just had a try of its own.
      if (entries().get(entry.id) === entry) await send(entry.id);
    }
  }

  return { store, send, sendAll };
}
