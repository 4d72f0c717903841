import { err, type Result } from 'neverthrow';
import { planSave, type Saved, type SaveRequest } from './plan-save';
import type { LibraryPorts } from './ports';
import {
  isOwnedBy,
  queueEdit,
  renewTries,
  visibleRoutes,
  type SavedRoute,
} from './saved-route';
import { openShelf, type Changes } from './shelf';
import { createPuller } from './sync/puller';
import { createSender } from './sync/sender';

export type Library = ReturnType<typeof createLibrary>;

/** The saved routes. Each change is stored on the device first, then sent. */
export function createLibrary(ports: LibraryPorts) {
  const { ownerId, newId } = ports;
  const shelf = openShelf(ports.storage);
  const puller = createPuller(shelf, ports);
  const sender = createSender(shelf, ports);

  /** Resolves to whether the change was stored. */
  async function changeRoute(id: string, plan: (route: SavedRoute) => Changes) {
    const { stored } = await shelf.change((entries) => {
      const route = visibleRoutes(entries, ownerId()).find((r) => r.id === id);
      return route ? plan(route) : {};
    });
    if (stored) void sender.send(id);
    return stored;
  }

  return {
    shelf: shelf.store,
    pulling: puller.store,
    sending: sender.store,
    /** Joins or starts the upload of one route, and tells how it ended. */
    upload: sender.send,
    pull: puller.pull,

    /** Sends the queue and fetches other devices' changes. Never rejects. */
    async sync(): Promise<void> {
      await Promise.all([sender.sendAll(), puller.pull()]);
    },

    async save(
      request: SaveRequest,
    ): Promise<Result<Saved, 'full' | 'signed-out' | 'not-stored'>> {
      const { result, stored } = await shelf.change((entries) => {
        const owner = { ownerId: ownerId(), newId };
        const routes = visibleRoutes(entries, owner.ownerId);
        const result = planSave(request, routes, owner);
        return { result, write: result.isOk() ? [result.value.route] : [] };
      });
      if (!stored) return err('not-stored');
      if (result.isOk()) void sender.send(result.value.route.id);
      return result;
    },

    rename: (id: string, name: string) =>
      changeRoute(id, (route) => {
        if (name === route.name) return {};
        const sync = route.sync && queueEdit(route.sync, newId());
        const updatedAt = new Date().toISOString();
        return { write: [{ ...route, name, updatedAt, sync }] };
      }),

    remove: (id: string) =>
      changeRoute(id, (route) =>
        route.sync
          ? { write: [{ id, deleted: true, sync: renewTries(route.sync) }] }
          : { remove: [route] },
      ),

    retry: (id: string) =>
      changeRoute(id, (route) => ({
        write: route.sync && [{ ...route, sync: renewTries(route.sync) }],
      })),

    /** Removes a deleted account's copies and queue from the device. */
    async forget(deletedId: string): Promise<void> {
      await shelf.change((entries) => ({
        remove: [...entries.values()].filter((e) => isOwnedBy(e, deletedId)),
      }));
    },
  };
}
