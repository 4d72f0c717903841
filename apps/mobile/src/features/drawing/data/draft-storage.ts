import { decodedRouteSchema, encodeRoute } from '@route-distance/contract';
import { z } from 'zod';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import { EMPTY_DRAFT, TABS, type Draft, type TabIndex } from '../domain/draft';
import { createDrafts, type Drafts } from '../domain/drafts';
import type { Step, Tab } from '../domain/history';

/** So many cleared or replaced drafts of each tab outlast a restart. */
const KEPT_REPLACED = 3;

const draftSchema = z
  .object({ route: decodedRouteSchema, savedRouteId: z.string().optional() })
  .transform(({ route, savedRouteId }): Draft => ({ ...route, savedRouteId }));

const activeTabRecord = [
  'active-tab',
  { version: 1, schema: z.literal(TABS), what: strings.drawing.activeTab },
] as const;

function recordsOf(tab: TabIndex) {
  const name = strings.drawing.tabNames[tab]!;
  return {
    draft: [
      `draft/${tab}`,
      { version: 1, schema: draftSchema, what: strings.drawing.draft(name) },
    ],
    replaced: [
      `replaced-drafts/${tab}`,
      {
        version: 1,
        schema: z.array(draftSchema),
        what: strings.drawing.earlierDrafts(name),
      },
    ],
  } as const;
}

const toStored = (draft: Omit<Draft, 'segments' | 'distanceM'>) => ({
  route: encodeRoute(draft),
  savedRouteId: draft.savedRouteId,
});

function replacedSteps({ past }: Tab): Step[] {
  return past
    .filter(({ identity, outline }) => identity && outline.points.length > 0)
    .slice(-KEPT_REPLACED);
}

async function readTab(records: Records, tab: TabIndex): Promise<Tab> {
  const keys = recordsOf(tab);
  const [draft = EMPTY_DRAFT, replaced = []] = await Promise.all([
    records.read(...keys.draft),
    records.read(...keys.replaced),
  ]);
  const past = replaced.map(({ points, roads, memos, mode, savedRouteId }) => ({
    outline: { points, roads, memos },
    identity: { mode, savedRouteId },
  }));
  return { draft, past, future: [] };
}

/** Gives a function that writes whatever of a tab is not on the device yet. */
function createTabWriter(records: Records, index: TabIndex, opened: Tab) {
  const keys = recordsOf(index);
  let storedDraft: Draft | undefined = opened.draft;
  let storedSteps: Step[] | undefined = replacedSteps(opened);

  async function writeDraft({ draft }: Tab) {
    if (draft === storedDraft) return;
    storedDraft = draft;
    if (!(await records.write(...keys.draft, toStored(draft))))
      storedDraft = undefined;
  }

  async function writeReplaced(tab: Tab) {
    const steps = replacedSteps(tab);
    if (
      steps.length === storedSteps?.length &&
      steps.every((step, i) => step === storedSteps![i])
    )
      return;
    storedSteps = steps;
    const drafts = steps.map(({ outline, identity }) =>
      toStored({ ...outline, ...identity! }),
    );
    if (!(await records.write(...keys.replaced, drafts)))
      storedSteps = undefined;
  }

  return (tab: Tab) => {
    // A draft that changes records is written to its new one first.
    const writes =
      tab.future.length > 0
        ? [writeDraft, writeReplaced]
        : [writeReplaced, writeDraft];
    for (const write of writes) void write(tab);
  };
}

/** Opens the three drafts, and stores each change at once, tab by tab. */
export async function openDrafts(records: Records): Promise<Drafts> {
  const [activeTab = 0, tabs] = await Promise.all([
    records.read(...activeTabRecord),
    Promise.all(TABS.map((tab) => readTab(records, tab))),
  ]);
  const writers = TABS.map((tab) => createTabWriter(records, tab, tabs[tab]!));
  const drafts = createDrafts({ activeTab, tabs });
  drafts.state.subscribe((now, before) => {
    writers.forEach((write, tab) => write(now.tabs[tab]!));
    if (now.activeTab !== before.activeTab)
      void records.write(...activeTabRecord, now.activeTab);
  });
  return drafts;
}
