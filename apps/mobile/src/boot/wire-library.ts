import { newId } from '@/core/device/new-id';
import { onReturn } from '@/core/device/on-return';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { createCloudRoutes } from '@/features/library/data/cloud-routes';
import { createEntryStorage } from '@/features/library/data/entry-storage';
import { createLibrary, type Library } from '@/features/library/domain/library';

/** The routes are read in the background, so the map need not wait for them. */
export function wireLibrary(core: CoreServices, session: Session): Library {
  const ownerId = () => session.store.getState().account?.userId;
  const library = createLibrary({
    storage: createEntryStorage(core.records),
    cloud: createCloudRoutes(core, ownerId),
    ownerId,
    newId,
  });
  session.store.subscribe(({ account }, before) => {
    if (account?.userId !== before.account?.userId) void library.sync();
  });
  session.onAccountDeleted(library.forget, library.owners);
  onReturn(core.connection, library.sync);
  void library.sync();
  return library;
}
