import type { Outline } from '@route-distance/contract';
import type { Draft } from './draft';

/** So many cleared or replaced drafts of a tab are listed. */
export const LISTED_EARLIER = 3;

export interface EarlierDraft extends Draft {
  /** It left the tab only because its owner left, and returns with them. */
  readonly wasOpen?: boolean;
}

/** Whether both are the same state of one drawing, not merely alike. */
export const isSameOutline = (a: Outline, b: Outline) =>
  a.points === b.points && a.roads === b.roads && a.memos === b.memos;

/**
 * Puts a draft first. Nobody's drafts push out another owner's, and one more is
 * kept than is listed, so that a Clear that is undone has cost nothing.
 */
export function addEarlier(
  earlier: readonly EarlierDraft[],
  draft: EarlierDraft,
): readonly EarlierDraft[] {
  if (draft.points.length === 0) return earlier;
  const dropped = earlier
    .filter(({ ownerId }) => ownerId === draft.ownerId)
    .slice(LISTED_EARLIER);
  return [draft, ...earlier.filter((each) => !dropped.includes(each))];
}
