import type { TravelMode } from '@route-distance/contract';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { claimCopies, linkDraft } from './claim';
import { EMPTY_DRAFT, TABS, type Draft, type TabIndex } from './draft';
import { tryEdit, type Edit } from './edits/edit';
import {
  advance,
  clear,
  redo,
  stepTo,
  undo,
  type Step,
  type Tab,
} from './history';
import { createTabStore, type DraftsState } from './tab-store';

export type { DraftsState };

export const NO_DRAFTS: DraftsState = {
  activeTab: 0,
  tabs: TABS.map(() => ({
    draft: EMPTY_DRAFT,
    past: [],
    future: [],
    earlier: [],
  })),
};

export const activeTabOf = ({ tabs, activeTab }: DraftsState) =>
  tabs[activeTab]!;

/** Whether the open route still has each point that it had, where it had it. */
export function keepsPoints(before: DraftsState, now: DraftsState): boolean {
  const { points } = activeTabOf(now).draft;
  return (
    now.activeTab === before.activeTab &&
    activeTabOf(before).draft.points.every((point, i) => point === points[i])
  );
}

export type Drafts = ReturnType<typeof createDrafts>;

/** The three tabs, and the one gate through which they change. */
export function createDrafts(initial: DraftsState) {
  const { changeAll, ...store } = createTabStore(initial);
  const activeTab = () => store.state.getState().activeTab;
  const shown = (index = activeTab()) => store.state.getState().tabs[index]!;
  const draft = (index?: TabIndex) => shown(index).draft;

  const change = (next: (tab: Tab) => Tab, index = activeTab()) =>
    changeAll((tab, i) => (i === index ? next(tab) : tab));

  /** The edit is made, or the user is told why not. True if it changed. */
  const editing =
    (take: (tab: Tab, step: Step) => Tab) =>
    (edit: Edit, index = activeTab()): boolean => {
      const before = draft(index);
      const { ownerId } = before;
      tryEdit(before, edit).match(
        (outline) =>
          outline !== before &&
          change((tab) => take(tab, { outline, ownerId }), index),
        (refusal) =>
          notify({ tone: 'error', ...strings.drawing.refusals[refusal] }),
      );
      return draft(index) !== before;
    };

  /** The route keeps its `ownerId`. */
  const replace = (index: TabIndex, route: Draft, savedRouteId?: string) =>
    change((tab) => advance(tab, stepTo({ ...route, savedRouteId })), index);

  return {
    ...store,
    activeTab,
    draft,
    replace,
    /** Makes an edit as one undo step. */
    apply: editing(advance),
    /** The same, and the draft as it was joins the earlier drafts. */
    applyReplacing: editing((tab, step) =>
      advance(tab, { ...step, replaces: true }),
    ),
    /** Makes an edit inside the tab's last undo step. */
    amend: editing((tab, step) => ({
      ...advance(tab, step),
      past: tab.past,
      future: tab.future,
    })),
    clear: () => change(clear),
    undo: () => change((tab) => (shown().past.length > 0 ? undo(tab) : tab)),
    redo: () => change((tab) => (shown().future.length > 0 ? redo(tab) : tab)),
    /** Swaps the open draft for one of the tab's earlier drafts. */
    restore(position: number) {
      const earlier = shown().earlier[position];
      if (earlier) replace(activeTab(), earlier, earlier.savedRouteId);
    },
    copyTo(index: TabIndex) {
      if (index !== activeTab() && draft().points.length > 0)
        replace(index, draft());
    },
    /** An undo step only where the route's roads depend on it. */
    setMode: (mode: TravelMode) =>
      change((tab) => {
        const { roads, ownerId, mode: before } = tab.draft;
        return roads.length > 0 && (mode === 'bike') !== (before === 'bike')
          ? advance(tab, { outline: tab.draft, ownerId, mode })
          : { ...tab, draft: { ...tab.draft, mode } };
      }),
    /** Ties a draft to the route it was saved as, in that account's cloud. */
    link(index: TabIndex, savedRouteId: string, ownerId?: string) {
      const saved = { ...draft(index), ownerId };
      changeAll((tab, i) =>
        claimCopies(
          i === index ? linkDraft(tab, { savedRouteId, ownerId }) : tab,
          saved,
        ),
      );
    },
  };
}
