import { useDrawing, useSession } from '../drawing-context';
import { MemoEditor } from './memo-editor';
import { MemoList } from './memo-list';

/** Opens the memo that a tap on the map asked for. */
export function MemoSheet() {
  const { drafts, session } = useDrawing();
  const open = useSession((state) => state.openMemo);
  if (!open) return null;
  const close = () => session.setState({ openMemo: undefined });
  if ('pointIdx' in open) return <MemoEditor memo={open} onClose={close} />;

  const memos = drafts.draft().memos.filter(({ id }) => open.ids.includes(id));
  if (memos.length === 0) return null;
  return memos.length === 1 ? (
    <MemoEditor memo={memos[0]!} onClose={close} />
  ) : (
    <MemoList
      memos={memos}
      onPick={({ id }) => session.setState({ openMemo: { ids: [id] } })}
      onClose={close}
    />
  );
}
