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
import { openEntryStore, type Changes } from './entry-store';
import { createPuller } from './sync/puller';
import { createSender } from './sync/sender';

export type Library = ReturnType<typeof createLibrary>;

/** The saved routes. Each change is stored on the device first, then sent. */
export function createLibrary(ports: LibraryPorts) {
  const { ownerId, newId } = ports;
  const entryStore = openEntryStore(ports.storage);
  const puller = createPuller(entryStore, ports);
  const sender = createSender(entryStore, ports);

  /** Resolves to whether the change was stored. */
  async function changeRoute(id: string, plan: (route: SavedRoute) => Changes) {
    const { stored } = await entryStore.change((entries) => {
      const route = visibleRoutes(entries, ownerId()).find((r) => r.id === id);
      return route ? plan(route) : {};
    });
    if (stored) void sender.send(id);
    return stored;
  }

  return {
    store: entryStore.store,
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
      const { result, stored } = await entryStore.change((entries) => {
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

    /** The accounts that have copies or a queue on the device. */
    async owners() {
      await entryStore.ready;
      const { entries } = entryStore.store.getState();
      return [...entries.values()].map(({ sync }) => sync?.ownerId);
    },

    /** Removes a deleted account's copies and queue from the device. */
    async forget(deletedId: string): Promise<void> {
      await entryStore.change((entries) => ({
        remove: [...entries.values()].filter((e) => isOwnedBy(e, deletedId)),
      }));
    },
  };
}
