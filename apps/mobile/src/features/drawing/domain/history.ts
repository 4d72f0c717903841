import {
  measureOutline,
  type Outline,
  type TravelMode,
} from '@route-distance/contract';
import { EMPTY_DRAFT, type Draft } from './draft';
import { addEarlier, isSameOutline, type EarlierDraft } from './earlier-drafts';

const DEPTH = 200;

/** A state to go to. It shares its points and leaves segments out. */
export interface Step {
  readonly outline: Outline;
  readonly ownerId: string | undefined;
  /** Set where the step changes the mode too. */
  readonly mode?: TravelMode;
  /** Set where the step leads to another draft, not to an edit of this one. */
  readonly link?: Pick<Draft, 'savedRouteId'>;
  /** Taking it puts the present draft among the earlier ones. */
  readonly replaces?: boolean;
}

export interface Tab {
  readonly draft: Draft;
  readonly past: readonly Step[];
  readonly future: readonly Step[];
  /** The drafts that were cleared or replaced, newest first. */
  readonly earlier: readonly EarlierDraft[];
}

/** The step that puts another draft in the place of a tab's. */
export function stepTo(draft: Draft): Step {
  const { ownerId, mode, savedRouteId } = draft;
  const link = { savedRouteId };
  return { outline: draft, ownerId, mode, link, replaces: true };
}

/** Takes a step, giving what it changes and the step that leads back. */
function take({ draft, earlier }: Tab, step: Step) {
  const { points, roads, memos, mode, savedRouteId, ownerId } = draft;
  // However a tab is emptied, what is drawn there next is a new route.
  const empties = step.outline.points.length === 0;
  const link = empties ? {} : step.link;
  const others = earlier.filter((each) => !isSameOutline(each, step.outline));
  const changes = {
    draft: {
      ...measureOutline(step.outline, draft.segments),
      mode: step.mode ?? mode,
      savedRouteId: (link ?? draft).savedRouteId,
      ownerId: empties ? undefined : step.ownerId,
    },
    earlier: step.replaces ? addEarlier(others, draft) : others,
  };
  const back: Step = {
    outline: { points, roads, memos },
    ownerId,
    mode: step.mode && mode,
    link: link && { savedRouteId },
    replaces: others.length < earlier.length,
  };
  return [changes, back] as const;
}

export function advance(tab: Tab, step: Step): Tab {
  const [changes, back] = take(tab, step);
  return { ...changes, past: [...tab.past.slice(1 - DEPTH), back], future: [] };
}

export function undo(tab: Tab): Tab {
  const { past, future } = tab;
  const step = past.at(-1);
  if (!step) return tab;
  const [changes, forth] = take(tab, step);
  return { ...changes, past: past.slice(0, -1), future: [...future, forth] };
}

export function redo(tab: Tab): Tab {
  const step = tab.future.at(-1);
  if (!step) return tab;
  return { ...advance(tab, step), future: tab.future.slice(0, -1) };
}

export function clear(tab: Tab): Tab {
  const { points, mode } = tab.draft;
  return points.length > 0
    ? advance(tab, stepTo({ ...EMPTY_DRAFT, mode }))
    : tab;
}
