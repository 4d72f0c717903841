import type { Route, TravelMode } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { EMPTY_DRAFT, TABS, type Draft, type TabIndex } from './draft';
import { tryEdit, type Edit } from './edits/edit';
import { advance, redo, undo, type Tab } from './history';

export interface DraftsState {
  readonly activeTab: TabIndex;
  readonly tabs: readonly Tab[];
}

export const NO_DRAFTS: DraftsState = {
  activeTab: 0,
  tabs: TABS.map(() => ({ draft: EMPTY_DRAFT, past: [], future: [] })),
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
  const state = createStore(() => initial);
  const activeTab = () => state.getState().activeTab;
  const draft = (index = activeTab()) => state.getState().tabs[index]!.draft;

  function change(index: TabIndex, next: (tab: Tab) => Tab) {
    const { tabs } = state.getState();
    const changed = next(tabs[index]!);
    if (changed === tabs[index]) return;
    state.setState({
      tabs: tabs.map((tab, i) => (i === index ? changed : tab)),
    });
  }

  const amend = (index: TabIndex, fields: Partial<Draft>) =>
    change(index, (tab) => ({ ...tab, draft: { ...tab.draft, ...fields } }));

  const replace = (index: TabIndex, route: Route, savedRouteId?: string) =>
    change(index, (tab) =>
      advance(tab, {
        outline: route,
        identity: { mode: route.mode, savedRouteId },
      }),
    );

  return {
    state,
    activeTab,
    draft,
    replace,
    /** Makes one undo step, or tells the user why not. True if it changed. */
    apply(edit: Edit, index = activeTab()): boolean {
      const before = draft(index);
      tryEdit(before, edit).match(
        (outline) =>
          outline !== before &&
          change(index, (tab) => advance(tab, { outline })),
        (refusal) =>
          notify({ tone: 'error', ...strings.drawing.refusals[refusal] }),
      );
      return draft(index) !== before;
    },
    clear() {
      if (draft().points.length > 0)
        replace(activeTab(), { ...EMPTY_DRAFT, mode: draft().mode });
    },
    undo: () => change(activeTab(), undo),
    redo: () => change(activeTab(), redo),
    select: (index: TabIndex) => state.setState({ activeTab: index }),
    setMode: (mode: TravelMode) => amend(activeTab(), { mode }),
    link: (index: TabIndex, savedRouteId: string) =>
      amend(index, { savedRouteId }),
  };
}
