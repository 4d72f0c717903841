import { v5 } from 'uuid';
import { describeFailure, type Failure } from '@/core/errors/failure';
import type { Notice } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { freeName } from '../free-name';
import {
  isRoute,
  MAX_TRIES,
  queueEdit,
  startSync,
  type CloudEntry,
  type SavedRoute,
  type Sync,
} from '../saved-route';
import type { Changes } from '../entry-store';
import type { Answer } from './send-change';
import { copyOf, spareIdOf } from './merge';

export interface AnswerPlan extends Changes {
  /** Set where the outcome is not what the user asked for. */
  notice?: Notice;
}

const text = strings.library.sync;

export function keptBothNotice({ name }: SavedRoute): Notice {
  return { tone: 'info', title: text.keptBoth, body: text.keptBothBody(name) };
}

/** These say nothing of the server, and end with an event that syncs again. */
export function usesUpATry({ kind }: Failure): boolean {
  return kind !== 'offline' && kind !== 'unauthorized';
}

/**
 * Queues the last edit as a new route. Its id follows from that edit, so two
 * windows that settle the same clash make one route.
 */
function asNewRoute({ ownerId, cloudId, edits }: Sync): Sync {
  const editId = edits.at(-1)!;
  return queueEdit(startSync(ownerId, v5(cloudId, editId)), editId);
}

/**
 * What an answer means for an entry, which the user may have edited or deleted
 * since it was sent. No answer discards a drawing that the server never had.
 */
export function planAnswer(
  entry: CloudEntry,
  answer: Answer,
  routes: readonly SavedRoute[],
): AnswerPlan {
  const { sync } = entry;
  switch (answer.kind) {
    case 'ours': {
      const { revision, editId } = answer.remote;
      const edits = sync.edits.slice(sync.edits.indexOf(editId) + 1);
      return {
        write: [{ ...entry, sync: { ...sync, revision, edits, failures: 0 } }],
      };
    }
    case 'theirs': {
      const { remote } = answer;
      if (!isRoute(entry)) {
        const body = text.notDeletedBody(remote.name);
        return {
          write: [copyOf(remote, sync.ownerId, entry)],
          notice: { tone: 'info', title: text.notDeleted, body },
        };
      }
      const others = routes.filter(({ id }) => id !== entry.id);
      const name = freeName(entry.name, [...answer.list, ...others]);
      const ours = { ...entry, name, sync: asNewRoute(sync) };
      return {
        write: [ours, copyOf(remote, sync.ownerId, { id: spareIdOf(remote) })],
        notice: keptBothNotice(ours),
      };
    }
    case 'gone': {
      // A route with a single edit can only be deleted after that edit arrived.
      const arrived = sync.revision === 0 && sync.edits.length === 1;
      if (!isRoute(entry) || arrived) return { remove: [entry] };
      // Only the user's own retry may bring a deleted route back.
      const held = { ...asNewRoute(sync), failures: MAX_TRIES, orphaned: true };
      const body = text.heldBody(entry.name);
      return {
        write: [{ ...entry, sync: held }],
        notice: { tone: 'info', title: text.deletedElsewhere, body },
      };
    }
    case 'failed': {
      if (!usesUpATry(answer.failure)) return {};
      const failures = sync.failures + 1;
      const write = [{ ...entry, sync: { ...sync, failures } }];
      if (!isRoute(entry) || failures < MAX_TRIES) return { write };
      const cause = describeFailure(answer.failure).body;
      const body = text.failedBody(entry.name, cause);
      return { write, notice: { tone: 'error', title: text.failed, body } };
    }
  }
}
