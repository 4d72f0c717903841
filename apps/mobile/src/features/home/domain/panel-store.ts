import { createStore } from 'zustand/vanilla';

export type Panel =
  'speed' | 'elevation' | 'routeMenu' | 'trim' | 'upsell' | 'save' | 'share';

export type PanelStore = ReturnType<typeof createPanelStore>;

/** Which sheet or dialog the home screen shows. One is open at a time. */
export function createPanelStore() {
  const state = createStore<{ panel?: Panel }>(() => ({}));
  return {
    state,
    open: (panel: Panel) => state.setState({ panel }),
    close: () => state.setState({ panel: undefined }),
  };
}
