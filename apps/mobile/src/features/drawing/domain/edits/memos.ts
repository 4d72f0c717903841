import type { Memo } from '@route-distance/contract';
import type { Edit } from './edit';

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

export const removeMemo =
  (id: string): Edit =>
  (outline) => ({
    ...outline,
    memos: outline.memos.filter((memo) => memo.id !== id),
  });
