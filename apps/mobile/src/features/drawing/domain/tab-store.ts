import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { TabIndex } from './draft';
import type { Tab } from './history';
import { eraseOwner, handOver, ownersIn, visiblePart } from './ownership';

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

  return {
    state,
    /** For storage alone: it has what the viewer may not see. */
    whole,
    changeAll,
    select: (activeTab: TabIndex) => whole.setState({ activeTab }),
    showTo(viewerId: string | undefined) {
      const now = whole.getState();
      if (viewerId === now.viewerId) return;
      const tabs = now.tabs.map((tab) => handOver(tab, viewerId));
      whole.setState({ viewerId, tabs });
    },
    /** Takes a tab as it is stored. */
    adopt(index: TabIndex, stored: Tab) {
      const adopted = handOver(stored, whole.getState().viewerId);
      changeAll((tab, i) => (i === index ? adopted : tab));
    },
    owners: () => whole.getState().tabs.flatMap(ownersIn),
    erase: (deletedId: string) =>
      changeAll((tab) => eraseOwner(tab, deletedId)),
  };
}
