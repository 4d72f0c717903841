import type { Memo } from '@route-distance/contract';
import type { LineSpot } from '../line/line-spot';
import type { Edit } from './edit';
import { twinSpots } from './shared-places';
import { cutAt, indexAfterCut } from './stretches';

/** Adds a memo, or replaces the one with its id. */
export const putMemo =
  (memo: Memo): Edit =>
  (outline) => {
    const old = outline.memos.find(({ id }) => id === memo.id);
    if (old?.text === memo.text) return outline;
    return {
      ...outline,
      memos: old
        ? outline.memos.map((each) => (each === old ? memo : each))
        : [...outline.memos, memo],
    };
  };

/** Adds a memo, and a vertex for it in each leg through its spot. */
export const pinMemo =
  (memo: Omit<Memo, 'pointIdx'>, spot: LineSpot): Edit =>
  (outline) => {
    const spots = twinSpots(outline, spot);
    const cut = spots.reduceRight(
      (edited, each) => cutAt(each)(edited),
      outline,
    );
    const pointIdx = indexAfterCut(spot) + spots.indexOf(spot);
    return putMemo({ ...memo, pointIdx })(cut);
  };

export const removeMemo =
  (id: string): Edit =>
  (outline) => ({
    ...outline,
    memos: outline.memos.filter((memo) => memo.id !== id),
  });
