import { LIMITS } from '@route-distance/contract';
import { useShallow } from 'zustand/react/shallow';
import { strings } from '@/core/strings';
import { ActionButton } from '@/core/ui/action-button';
import {
  EraserIcon,
  MessageSquareTextIcon,
  Redo2Icon,
  Undo2Icon,
} from '@/core/ui/icons';
import { activeTabOf } from '../../domain/drafts';
import {
  useDrafts,
  useDrawing,
  useLive,
  useTools,
  useWaitingTaps,
} from '../drawing-context';

/** Undo, Redo, Clear and Memo. */
export function EditActions() {
  const drawing = useDrawing();
  const [hasPast, hasFuture, empty, memosFull] = useDrafts(
    useShallow((state) => {
      const { past, future, draft } = activeTabOf(state);
      return [
        past.length > 0,
        future.length > 0,
        draft.points.length === 0,
        draft.memos.length >= LIMITS.memos,
      ];
    }),
  );
  const waiting = useWaitingTaps().length > 0;
  const canUndo = useLive(
    ({ distanceM }) => hasPast || waiting || distanceM !== undefined,
  );
  const picking = useTools((state) => state.pickingMemo);
  return (
    <>
      <ActionButton
        testID="undo"
        icon={Undo2Icon}
        label={strings.drawing.undo}
        disabled={!canUndo}
        onPress={drawing.undo}
      />
      <ActionButton
        testID="redo"
        icon={Redo2Icon}
        label={strings.drawing.redo}
        disabled={!hasFuture}
        onPress={drawing.redo}
      />
      <ActionButton
        testID="clear"
        icon={EraserIcon}
        label={strings.drawing.clear}
        disabled={empty}
        onPress={drawing.clear}
      />
      <ActionButton
        testID="memo"
        icon={MessageSquareTextIcon}
        label={strings.drawing.memo.title}
        disabled={empty || memosFull}
        on={picking}
        onPress={drawing.toggleMemoPicking}
      />
    </>
  );
}
