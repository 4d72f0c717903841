import { EMPTY_DRAFT } from './draft';
import { isSameOutline, LISTED_EARLIER } from './earlier-drafts';
import { advance, clear, stepTo, undo, type Step, type Tab } from './history';

type IsBarred = (held: { ownerId?: string | undefined }) => boolean;

const hiddenFrom =
  (viewerId: string | undefined): IsBarred =>
  ({ ownerId }) =>
    ownerId !== undefined && ownerId !== viewerId;

/** Undo and Redo stop at the first barred step. */
function without(tab: Tab, isBarred: IsBarred): Tab {
  const reachable = (steps: readonly Step[]) =>
    steps.some(isBarred)
      ? steps.slice(steps.map(isBarred).lastIndexOf(true) + 1)
      : steps;
  const earlier = tab.earlier.filter((draft) => !isBarred(draft));
  if (isBarred(tab.draft))
    return { draft: EMPTY_DRAFT, past: [], future: [], earlier };
  const { draft, past, future } = tab;
  return { draft, past: reachable(past), future: reachable(future), earlier };
}

/** The part of a tab that an account, or nobody's account, may see. */
export function visiblePart(tab: Tab, viewerId: string | undefined): Tab {
  const part = without(tab, hiddenFrom(viewerId));
  return { ...part, earlier: part.earlier.slice(0, LISTED_EARLIER) };
}

export function ownersIn({ draft, past, future, earlier }: Tab) {
  return [draft, ...past, ...future, ...earlier].map(({ ownerId }) => ownerId);
}

export function eraseOwner(tab: Tab, deletedId: string): Tab {
  return without(tab, ({ ownerId }) => ownerId === deletedId);
}

/** Takes another account's draft out of a tab, and brings the viewer's back. */
export function handOver(tab: Tab, viewerId: string | undefined): Tab {
  const leaving = { ...tab.draft, wasOpen: true };
  return bringBack(
    hiddenFrom(viewerId)(leaving) ? clear({ ...tab, draft: leaving }) : tab,
    viewerId,
  );
}

function bringBack(tab: Tab, viewerId: string | undefined): Tab {
  const { draft, past, earlier } = tab;
  const own = earlier.find((each) => each.wasOpen && each.ownerId === viewerId);
  if (!own) return tab;
  // What was drawn meanwhile stays: the user may be signing in to save it.
  if (draft.points.length > 0) {
    const others = earlier.filter((each) => each !== own);
    return { ...tab, earlier: [{ ...own, wasOpen: false }, ...others] };
  }
  const last = past.at(-1);
  return last && isSameOutline(last.outline, own)
    ? { ...undo(tab), future: [] }
    : advance(tab, stepTo(own));
}
