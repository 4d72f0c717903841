import { createStore } from 'zustand/vanilla';
import { TOOLS, type Tool } from './tool-store';

/** What a user is taught once: each tool, and then editing. */
export const LESSONS = [...TOOLS, 'editing'] as const;
export type Lesson = (typeof LESSONS)[number];

const TIP_MS = { editing: 10_000, zoom: 6000 };

export interface HintState {
  readonly learnt: readonly Lesson[];
  /** A line that shows for a while. */
  readonly tip?: keyof typeof TIP_MS;
}

export type Hints = ReturnType<typeof createHints>;

export function createHints(learnt: readonly Lesson[]) {
  const state = createStore<HintState>(() => ({ learnt }));
  let showing: ReturnType<typeof setTimeout> | undefined;

  function showTip(tip: keyof typeof TIP_MS) {
    clearTimeout(showing);
    showing = setTimeout(() => state.setState({ tip: undefined }), TIP_MS[tip]);
    state.setState({ tip });
  }

  /** True the first time. */
  function learn(lesson: Lesson): boolean {
    const before = state.getState().learnt;
    if (before.includes(lesson)) return false;
    state.setState({ learnt: [...before, lesson] });
    return true;
  }

  return {
    state,
    suggestZoom: () => showTip('zoom'),
    /** A tool has placed points, and the route now has so many. */
    noteUse(tool: Tool, pointCount: number) {
      learn(tool);
      if (pointCount > 1 && !state.getState().tip && learn('editing'))
        showTip('editing');
    },
  };
}
