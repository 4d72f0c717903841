import { newId } from '@/core/device/new-id';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { openDrafts } from '@/features/drawing/data/draft-storage';
import { createCloudRoutes } from '@/features/library/data/cloud-routes';
import { createEntryStorage } from '@/features/library/data/entry-storage';
import { linkedId } from '@/features/library/domain/draft-link';
import { createLibrary } from '@/features/library/domain/library';

/**
 * Drafts and saved routes, which come and go with the accounts that own them.
 * Saved routes are read in the background, so the map need not wait for them.
 */
export async function wireRoutes(core: CoreServices, session: Session) {
  const storage = createEntryStorage(core.records);
  const drafts = await openDrafts(
    core.records,
    async (link) => (await storage.read(linkedId(link)))?.sync?.ownerId,
  );
  drafts.showTo(session.store.getState().viewerId);
  session.onAccountDeleted(drafts.erase, async () => drafts.owners());

  const library = createLibrary({
    storage,
    cloud: createCloudRoutes(core, session.userId),
    ownerId: session.userId,
    newId,
  });
  session.onAccountDeleted(library.forget, library.owners);

  session.store.subscribe(({ account, viewerId }, before) => {
    drafts.showTo(viewerId);
    if (account?.userId !== before.account?.userId) void library.sync();
  });
  return { drafts, library };
}
