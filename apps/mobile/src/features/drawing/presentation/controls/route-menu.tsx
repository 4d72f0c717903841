import { View } from 'react-native';
import { strings } from '@/core/strings';
import {
  ArrowLeftRightIcon,
  MaximizeIcon,
  RepeatIcon,
  RefreshCwIcon,
} from '@/core/ui/icons';
import { ListRow } from '@/core/ui/list-row';
import { Sheet } from '@/core/ui/sheet';
import {
  canCloseLoop,
  closeLoop,
  outAndBack,
  reverse,
} from '../../domain/edits/reshape';
import { useActiveDraft, useDrawing } from '../drawing-context';

const words = strings.drawing.menu;

/** The edits that take the whole route, and Fit on screen. */
export function RouteMenu({ onClose }: { onClose(): void }) {
  const { drafts, fit } = useDrawing();
  const draft = useActiveDraft();
  const hasLeg = draft.segments.length > 0;
  const rows = [
    {
      icon: RefreshCwIcon,
      title: words.closeLoop,
      can: canCloseLoop(draft),
      run: () => drafts.apply(closeLoop),
    },
    {
      icon: RepeatIcon,
      title: words.outAndBack,
      can: hasLeg,
      run: () => drafts.apply(outAndBack),
    },
    {
      icon: ArrowLeftRightIcon,
      title: words.reverse,
      can: hasLeg,
      run: () => drafts.apply(reverse),
    },
    {
      icon: MaximizeIcon,
      title: words.fit,
      can: true,
      run: () => fit({ eased: true }),
    },
  ];
  return (
    <Sheet title={words.title} onClose={onClose}>
      <View>
        {rows.map(({ can, run, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            disabled={!can}
            trailing={null}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
