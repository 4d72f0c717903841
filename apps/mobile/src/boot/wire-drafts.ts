import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { openDrafts } from '@/features/drawing/data/draft-storage';
import { createEntryStorage } from '@/features/library/data/entry-storage';
import { linkedId } from '@/features/library/domain/draft-link';

/** The drafts, which come and go with the accounts that own them. */
export async function wireDrafts({ records }: CoreServices, session: Session) {
  const savedRoutes = createEntryStorage(records);
  const drafts = await openDrafts(
    records,
    async (link) => (await savedRoutes.read(linkedId(link)))?.sync?.ownerId,
  );
  drafts.showTo(session.store.getState().viewerId);
  session.store.subscribe(({ viewerId }) => drafts.showTo(viewerId));
  session.onAccountDeleted(drafts.erase, async () => drafts.owners());
  return drafts;
}
