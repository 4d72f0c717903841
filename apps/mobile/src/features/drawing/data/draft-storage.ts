import type { Records } from '@/core/storage/records';
import { TABS } from '../domain/draft';
import { createDrafts, type Drafts } from '../domain/drafts';
import { activeTabRecord } from './draft-records';
import { readTab, type FindOwner } from './read-tab';
import { createTabWriter } from './tab-writer';

/** Opens the three drafts, and stores each change at once, tab by tab. */
export async function openDrafts(
  records: Records,
  findOwner?: FindOwner,
): Promise<Drafts> {
  const [activeTab = 0, tabs] = await Promise.all([
    records.read(...activeTabRecord),
    Promise.all(TABS.map((tab) => readTab(records, tab, findOwner))),
  ]);
  const writers = TABS.map((tab) => createTabWriter(records, tab, tabs[tab]!));
  const drafts = createDrafts({ activeTab, tabs });
  drafts.whole.subscribe((now, before) => {
    // What each viewer sees follows from what is stored already.
    if (now.viewerId !== before.viewerId) return;
    writers.forEach((write, tab) => void write(now.tabs[tab]!));
    if (now.activeTab !== before.activeTab)
      void records.write(...activeTabRecord, now.activeTab);
  });
  return drafts;
}
