import type { Point } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import type { LineSpot } from './line/line-spot';

export const TOOLS = ['tap', 'pointer', 'trace', 'road'] as const;
export type Tool = (typeof TOOLS)[number];

/** The spot of a new memo, or the memos under a tap. */
export type OpenMemo =
  { readonly spot: LineSpot } | { readonly ids: readonly string[] };

export interface ToolState {
  readonly tool: Tool;
  /** Memo was pressed: the next tap picks its point. */
  readonly pickingMemo: boolean;
  readonly openMemo?: OpenMemo;
  /** A spot to mark on the map, such as the one under the elevation cursor. */
  readonly highlight?: Point;
  /** The last tap on the line behind a sheet: its distance at each pass. */
  readonly lineTap?: readonly number[];
}

export type ToolStore = ReturnType<typeof createToolStore>;

/** Which tool is chosen, and what it is in the middle of. */
export function createToolStore() {
  const state = createStore<ToolState>(() => ({
    tool: 'tap',
    pickingMemo: false,
  }));
  const { setState, ...readable } = state;
  return {
    state: readable,
    choose: (tool: Tool) => setState({ tool, pickingMemo: false }),
    toggleMemoPicking: () =>
      setState(({ pickingMemo }) => ({ pickingMemo: !pickingMemo })),
    openMemo: (openMemo: OpenMemo) =>
      setState({ openMemo, pickingMemo: false }),
    closeMemo: () => setState({ openMemo: undefined, pickingMemo: false }),
    highlight: (highlight: Point | undefined) => setState({ highlight }),
    tapLine: (lineTap: readonly number[]) => setState({ lineTap }),
    /** Hears each tap on the line. Gives the function that stops it. */
    onLineTap: (listener: (alongM: readonly number[]) => void) =>
      state.subscribe(
        ({ lineTap }, before) =>
          lineTap !== before.lineTap && listener(lineTap!),
      ),
  };
}
