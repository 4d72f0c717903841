import type { Memo } from '@route-distance/contract';
import type { LineSpot } from '../line/line-spot';
import type { Edit } from './edit';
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

/** Adds a memo, and a vertex for it where the spot is within a leg. */
export const pinMemo =
  (memo: Omit<Memo, 'pointIdx'>, spot: LineSpot): Edit =>
  (outline) =>
    putMemo({ ...memo, pointIdx: indexAfterCut(spot) })(cutAt(spot)(outline));

export const removeMemo =
  (id: string): Edit =>
  (outline) => ({
    ...outline,
    memos: outline.memos.filter((memo) => memo.id !== id),
  });
