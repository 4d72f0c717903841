import { measureOutline, type Outline } from '@route-distance/contract';
import type { Draft } from './draft';

const DEPTH = 200;

/** A state to return to. It shares its points and leaves segments out. */
export interface Step {
  readonly outline: Outline;
  /** Set where a whole draft was cleared or replaced, not just edited. */
  readonly identity?: Pick<Draft, 'mode' | 'savedRouteId'>;
}

export interface Tab {
  readonly draft: Draft;
  readonly past: readonly Step[];
  readonly future: readonly Step[];
}

/** Takes a step, giving the new draft and the step that leads back. */
function take(draft: Draft, { outline, identity }: Step): [Draft, Step] {
  const { points, roads, memos, mode, savedRouteId } = draft;
  const current = { mode, savedRouteId };
  return [
    { ...measureOutline(outline, draft.segments), ...(identity ?? current) },
    { outline: { points, roads, memos }, identity: identity && current },
  ];
}

export function advance(tab: Tab, step: Step): Tab {
  const [draft, back] = take(tab.draft, step);
  return { draft, past: [...tab.past.slice(1 - DEPTH), back], future: [] };
}

export function undo(tab: Tab): Tab {
  const step = tab.past.at(-1);
  if (!step) return tab;
  const [draft, forth] = take(tab.draft, step);
  return { draft, past: tab.past.slice(0, -1), future: [...tab.future, forth] };
}

export function redo(tab: Tab): Tab {
  const step = tab.future.at(-1);
  if (!step) return tab;
  return { ...advance(tab, step), future: tab.future.slice(0, -1) };
}
