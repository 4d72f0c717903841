import type { CloudRoute } from '@route-distance/contract';
import {
  isOwnedBy,
  isRoute,
  isSameDrawing,
  newestFirst,
  startSync,
  type Entries,
  type Entry,
  type SavedRoute,
} from '../saved-route';
import type { Changes } from '../entry-store';

/** An id for a copy whose own is taken. Every window chooses the same. */
export const spareIdOf = ({ id, revision }: CloudRoute) => `${id}@${revision}`;

/** The server's route as a copy on the device, in the place of `held`. */
export function copyOf(
  remote: CloudRoute,
  ownerId: string,
  held: Entry | { id: string },
): SavedRoute {
  const { id, revision, editId, ...content } = remote;
  const sameDrawing =
    'route' in held && isSameDrawing(held.route, remote.route);
  return {
    ...content,
    id: held.id,
    edition: sameDrawing ? held.edition : editId,
    sync: { ...startSync(ownerId, id), revision },
  };
}

/**
 * Brings an account's synced copies in line with the server's list. Entries
 * with unsent changes are left alone, as are those that changed since `before`,
 * when the list was asked for: the list may be older than they are.
 */
export function mergeList(
  list: readonly CloudRoute[],
  { before, now }: { before: Entries; now: Entries },
  ownerId: string,
): Changes {
  const unclaimed = new Map(list.map((remote) => [remote.id, remote]));
  const write: SavedRoute[] = [];
  const remove: Entry[] = [];
  for (const entry of now.values()) {
    if (!isOwnedBy(entry, ownerId)) continue;
    const { cloudId, revision, edits } = entry.sync;
    const remote = unclaimed.get(cloudId);
    unclaimed.delete(cloudId);
    const settled = isRoute(entry) && edits.length === 0;
    if (!settled || entry !== before.get(entry.id)) continue;
    if (!remote) remove.push(entry);
    else if (remote.revision !== revision) {
      write.push(copyOf(remote, ownerId, entry));
    }
  }
  for (const entry of before.values()) {
    if (isOwnedBy(entry, ownerId)) unclaimed.delete(entry.sync.cloudId);
  }
  for (const remote of unclaimed.values()) {
    const id = now.has(remote.id) ? spareIdOf(remote) : remote.id;
    write.push(copyOf(remote, ownerId, { id }));
  }
  // In the order of the screen, so that no row moves once it shows.
  return { write: write.sort(newestFirst), remove };
}
