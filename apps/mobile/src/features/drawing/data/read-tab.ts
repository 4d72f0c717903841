import type { Records } from '@/core/storage/records';
import { EMPTY_DRAFT, type TabIndex } from '../domain/draft';
import { stepTo, type Tab } from '../domain/history';
import { recordsOf, type StoredDraft } from './draft-records';

/** The account of a saved route, if it is a cloud route. */
export type FindOwner = (savedRouteId: string) => Promise<string | undefined>;

/**
 * A tab as it is stored: only a Clear or replacement can still be undone.
 * `foundOwners` says that it now names owners which its records do not.
 */
export async function readTab(
  records: Records,
  index: TabIndex,
  findOwner?: FindOwner,
): Promise<{ tab: Tab; foundOwners: boolean }> {
  let foundOwners = false;
  async function toDraft(stored: StoredDraft) {
    const { route, ownerUnknown, justReplaced, ...fields } = stored;
    if (ownerUnknown && fields.savedRouteId) {
      fields.ownerId = await findOwner?.(fields.savedRouteId);
      if (fields.ownerId) foundOwners = true;
    }
    return { ...route, ...fields };
  }

  const keys = recordsOf(index);
  const [open, list = []] = await Promise.all([
    records.read(...keys.draft),
    records.read(...keys.earlier),
  ]);
  const earlier = await Promise.all(list.map(toDraft));
  const tab = {
    draft: open ? await toDraft(open) : EMPTY_DRAFT,
    past: open?.justReplaced ? earlier.slice(0, 1).map(stepTo) : [],
    future: [],
    earlier,
  };
  return { tab, foundOwners };
}
