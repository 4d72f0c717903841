import type { CloudRoute } from '@route-distance/contract';
import { failureOf, isRefusal, type Failure } from '@/core/errors/failure';
import type { CloudRoutes } from '../ports';
import { isRoute, type CloudEntry } from '../saved-route';

/** What the server made of one queued change. */
export type Answer =
  /** It holds one of this device's edits. */
  | { kind: 'ours'; remote: CloudRoute }
  /** It holds another device's edit, among the account's routes in `list`. */
  | { kind: 'theirs'; remote: CloudRoute; list: readonly CloudRoute[] }
  | { kind: 'gone' }
  | { kind: 'failed'; failure: Failure };

/** Sends an entry's latest change. Never rejects. */
export function sendChange(
  cloud: CloudRoutes,
  entry: CloudEntry,
): Promise<Answer> {
  const { sync } = entry;

  async function send(): Promise<Answer> {
    if (!isRoute(entry)) {
      await cloud.remove(sync);
      return { kind: 'gone' };
    }
    const { name, route, speedKmh, updatedAt } = entry;
    const editId = sync.edits.at(-1)!;
    const edit = { name, route, speedKmh, updatedAt, editId };
    return { kind: 'ours', remote: await cloud.put(sync, edit) };
  }

  /** A stale change may only be behind an edit of ours whose reply was lost. */
  async function explain(error: unknown): Promise<Answer> {
    if (isRefusal(failureOf(error), 'deleted')) return { kind: 'gone' };
    if (!isRefusal(failureOf(error), 'stale')) throw error;
    const list = await cloud.list(sync.ownerId);
    const remote = list.find(({ id }) => id === sync.cloudId);
    if (!remote) return { kind: 'gone' };
    const ours = sync.edits.includes(remote.editId);
    return ours ? { kind: 'ours', remote } : { kind: 'theirs', remote, list };
  }

  return send()
    .catch(explain)
    .catch((error) => ({ kind: 'failed', failure: failureOf(error) }));
}
