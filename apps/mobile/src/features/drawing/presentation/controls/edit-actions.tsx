import { LIMITS } from '@route-distance/contract';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { ActionButton } from '@/core/ui/action-button';
import { EraserIcon, MessageSquareTextIcon, Undo2Icon } from '@/core/ui/icons';
import { activeTabOf } from '../../domain/drafts';
import { useDrafts, useDrawing, useSession } from '../drawing-context';

/** Undo, Clear and Memo. */
export function EditActions() {
  const { drafts, session, roads, undo } = useDrawing();
  const hasPast = useDrafts((state) => activeTabOf(state).past.length > 0);
  const waiting = useStore(
    roads[useDrafts((state) => state.activeTab)]!.state,
    (queue) => queue.waiting.length > 0,
  );
  const empty = useDrafts(
    (state) => activeTabOf(state).draft.points.length === 0,
  );
  const memosFull = useDrafts(
    (state) => activeTabOf(state).draft.memos.length >= LIMITS.memos,
  );
  const picking = useSession((state) => state.pickingMemo);
  return (
    <>
      <ActionButton
        testID="undo"
        icon={Undo2Icon}
        label={strings.drawing.undo}
        disabled={!hasPast && !waiting}
        onPress={undo}
      />
      <ActionButton
        testID="clear"
        icon={EraserIcon}
        label={strings.drawing.clear}
        disabled={empty}
        onPress={drafts.clear}
      />
      <ActionButton
        testID="memo"
        icon={MessageSquareTextIcon}
        label={strings.drawing.memo.title}
        disabled={empty || memosFull}
        on={picking}
        onPress={() => session.setState({ pickingMemo: !picking })}
      />
    </>
  );
}
