import { useActiveDraft, useDrawing, useTools } from '../drawing-context';
import { MemoEditor } from './memo-editor';
import { MemoList } from './memo-list';

/** Opens the memo that a tap on the map asked for. */
export function MemoSheet() {
  const open = useTools((state) => state.openMemo);
  const { closeMemo } = useDrawing().tools;
  if (!open) return null;
  return 'spot' in open ? (
    <MemoEditor memo={open.spot} onClose={closeMemo} />
  ) : (
    <PinnedMemos ids={open.ids} />
  );
}

function PinnedMemos({ ids }: { ids: readonly string[] }) {
  const { openMemo, closeMemo: close } = useDrawing().tools;
  const memos = useActiveDraft().memos.filter(({ id }) => ids.includes(id));
  if (memos.length === 0) return null;
  return memos.length === 1 ? (
    <MemoEditor memo={memos[0]!} onClose={close} />
  ) : (
    <MemoList
      memos={memos}
      onPick={({ id }) => openMemo({ ids: [id] })}
      onClose={close}
    />
  );
}
