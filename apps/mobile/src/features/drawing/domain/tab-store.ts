import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { TabIndex } from './draft';
import type { Tab } from './history';
import { eraseOwner, handOver, visiblePart } from './ownership';

export interface DraftsState {
  readonly activeTab: TabIndex;
  readonly tabs: readonly Tab[];
  /** The account whose drafts show beside the device's own. */
  readonly viewerId?: string;
}

/** Holds every account's drafts, and shows screens only the viewer's part. */
export function createTabStore(initial: DraftsState) {
  const whole = createStore(() => initial);
  const state = createStore(() => initial);

  whole.subscribe((now, before) => {
    const tabs = state.getState().tabs.map((shown, i) => {
      const tab = now.tabs[i]!;
      if (tab === before.tabs[i] && now.viewerId === before.viewerId)
        return shown;
      const part = visiblePart(tab, now.viewerId);
      const sameList = shallow(part.earlier, shown.earlier);
      return sameList ? { ...part, earlier: shown.earlier } : part;
    });
    const { activeTab, viewerId } = now;
    const sameTabs = shallow(tabs, state.getState().tabs);
    state.setState({ activeTab, viewerId, ...(!sameTabs && { tabs }) });
  });

  function changeAll(next: (tab: Tab, index: number) => Tab) {
    const before = whole.getState().tabs;
    const tabs = before.map(next);
    if (tabs.some((tab, i) => tab !== before[i])) whole.setState({ tabs });
  }

  function showTo(viewerId: string | undefined) {
    const { tabs } = whole.getState();
    whole.setState({
      viewerId,
      tabs: tabs.map((tab) => ({ ...handOver(tab, viewerId) })),
    });
  }

  showTo(initial.viewerId);
  return {
    state,
    /** For storage alone: it has what the viewer may not see. */
    whole,
    showTo,
    changeAll,
    select: (activeTab: TabIndex) => whole.setState({ activeTab }),
    erase: (deletedId: string) =>
      changeAll((tab) => eraseOwner(tab, deletedId)),
  };
}
