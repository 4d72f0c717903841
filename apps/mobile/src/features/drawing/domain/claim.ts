import type { Outline } from '@route-distance/contract';
import type { Draft } from './draft';
import type { Step, Tab } from './history';

/** Links a tab's draft. The steps that built it go to the route's owner. */
export function linkDraft(
  tab: Tab,
  link: Pick<Draft, 'savedRouteId' | 'ownerId'>,
): Tab {
  function claimOwn(steps: readonly Step[]) {
    const lastOther = steps
      .map((step) => Boolean(step.link) || step.outline.points.length === 0)
      .lastIndexOf(true);
    return steps.map((step, i) =>
      i > lastOther ? { ...step, ownerId: step.ownerId ?? link.ownerId } : step,
    );
  }
  return {
    ...tab,
    draft: { ...tab.draft, ...link },
    past: claimOwn(tab.past),
    future: claimOwn(tab.future),
  };
}

/** Whatever has a memo of a cloud route is a copy of it, and its owner's. */
export function claimCopies(tab: Tab, { memos, ownerId }: Draft): Tab {
  if (!ownerId) return tab;
  const ids = new Set(memos.map(({ id }) => id));
  const claim = <Held extends Draft | Step>(held: Held, outline: Outline) =>
    !held.ownerId && outline.memos.some(({ id }) => ids.has(id))
      ? { ...held, ownerId }
      : held;
  return {
    draft: claim(tab.draft, tab.draft),
    past: tab.past.map((step) => claim(step, step.outline)),
    future: tab.future.map((step) => claim(step, step.outline)),
    earlier: tab.earlier.map((draft) => claim(draft, draft)),
  };
}
