import type { Records } from '@/core/storage/records';
import { TABS, type TabIndex } from '../domain/draft';
import { createDrafts, NO_DRAFTS, type Drafts } from '../domain/drafts';
import { activeTabRecord, recordsOf } from './draft-records';
import { readTab, type FindOwner } from './read-tab';
import { createTabWriter } from './tab-writer';

/**
 * Opens the three drafts, stores each change at once, tab by tab, and follows
 * what other windows store. Each window keeps to its own open tab.
 */
export async function openDrafts(
  records: Records,
  findOwner?: FindOwner,
): Promise<Drafts> {
  const activeTab = (await records.read(...activeTabRecord)) ?? 0;
  const drafts = createDrafts({ ...NO_DRAFTS, activeTab });
  const writers: ReturnType<typeof createTabWriter>[] = [];
  let adopting = false;

  async function load(index: TabIndex) {
    const { tab, foundOwners } = await readTab(records, index, findOwner);
    // Found owners are stored at once: the routes that named them may go.
    const stored = foundOwners ? NO_DRAFTS.tabs[index]! : tab;
    writers[index] = createTabWriter(records, index, stored);
    void writers[index](tab);
    adopting = true;
    drafts.adopt(index, tab);
    adopting = false;
  }

  for (const index of TABS) {
    for (const [key] of Object.values(recordsOf(index)))
      records.watch(key, () => load(index));
  }
  await Promise.all(TABS.map(load));

  drafts.whole.subscribe((now, before) => {
    // What each viewer sees follows from what is stored already.
    if (adopting || now.viewerId !== before.viewerId) return;
    writers.forEach((write, tab) => void write(now.tabs[tab]!));
    if (now.activeTab !== before.activeTab)
      void records.write(...activeTabRecord, now.activeTab);
  });
  return drafts;
}
