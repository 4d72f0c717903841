import { strings } from '@/core/strings';
import { Chip } from '@/core/ui/icon-button';
import { EllipsisIcon, Redo2Icon } from '@/core/ui/icons';
import { activeTabOf } from '../../domain/drafts';
import { useDrafts, useDrawing } from '../drawing-context';

/** Redo and the route menu, each shown while it can act. */
export function EditChips({ onMenu }: { onMenu(): void }) {
  const { drafts } = useDrawing();
  const canRedo = useDrafts((state) => activeTabOf(state).future.length > 0);
  const hasPoints = useDrafts(
    (state) => activeTabOf(state).draft.points.length > 0,
  );
  return (
    <>
      {canRedo && (
        <Chip
          testID="redo"
          icon={Redo2Icon}
          label={strings.drawing.redo}
          onPress={drafts.redo}
        />
      )}
      {hasPoints && (
        <Chip
          icon={EllipsisIcon}
          label={strings.drawing.menu.open}
          onPress={onMenu}
        />
      )}
    </>
  );
}
