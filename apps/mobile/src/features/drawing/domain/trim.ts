import { createStore } from 'zustand/vanilla';
import { clamp } from '@/core/map/place-view';
import { trimTo } from './edits/stretches';
import { spotAlong } from './line/line-spot';
import type { ToolParts } from './tool-parts';

export const TRIM_STEP_M = 10;
const SHORTEST_M = 1;

export const THUMBS = ['from', 'to'] as const;
export type Thumb = (typeof THUMBS)[number];

/** Each thumb's distance from the route's start, in metres. */
export type TrimRange = Readonly<Record<Thumb, number>>;

export type Trim = ReturnType<typeof createTrim>;

/** The part of the open route that Trim would keep. */
export function createTrim(parts: ToolParts) {
  const { drafts, camera, tools } = parts;
  const state = createStore<{ range?: TrimRange }>(() => ({}));
  const totalM = () => drafts.draft().distanceM;
  const whole = (): TrimRange => ({ from: 0, to: totalM() });
  const range = () => state.getState().range ?? whole();
  const isOpen = () => state.getState().range !== undefined;
  const spotOf = (thumb: Thumb) => spotAlong(parts.line(), range()[thumb]);
  const open = () => state.setState({ range: whole() });

  function move(thumb: Thumb, alongM: number) {
    const { from, to } = range();
    const held =
      thumb === 'from'
        ? clamp(alongM, 0, to - SHORTEST_M)
        : Math.min(totalM(), Math.max(alongM, from + SHORTEST_M));
    if (held === range()[thumb]) return;
    state.setState({ range: { from, to, [thumb]: held } });
    camera.reveal(spotOf(thumb).point);
  }

  function nearerThumb(alongM: number): Thumb {
    const { from, to } = range();
    return alongM < (from + to) / 2 ? 'from' : 'to';
  }

  // Where the line passes twice, the pass that is nearest to a thumb is meant.
  tools.onLineTap((passesM) => {
    if (!isOpen()) return;
    const offM = (m: number) => Math.abs(m - range()[nearerThumb(m)]);
    const meantM = passesM.reduce((a, b) => (offM(b) <= offM(a) + 1 ? b : a));
    move(nearerThumb(meantM), meantM);
  });
  drafts.state.subscribe(() => isOpen() && open());

  return {
    state,
    open,
    close: () => state.setState({ range: undefined }),
    spotOf,
    nearerThumb,
    move,
    /** Moves a thumb on, or back, by so many whole multiples of `stepM`. */
    step(thumb: Thumb, by: number, stepM = TRIM_STEP_M) {
      const steps = range()[thumb] / stepM;
      move(
        thumb,
        ((by > 0 ? Math.floor(steps) : Math.ceil(steps)) + by) * stepM,
      );
    },
    keep() {
      const kept = { from: spotOf('from'), to: spotOf('to') };
      if (drafts.apply(trimTo(kept))) parts.tick();
    },
  };
}
