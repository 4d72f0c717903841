import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, radius, space } from '@/core/theme';
import { ActionButton } from '@/core/ui/action-button';
import {
  ArrowLeftRightIcon,
  MaximizeIcon,
  RefreshCwIcon,
  RepeatIcon,
  ScissorsIcon,
} from '@/core/ui/icons';
import { Sheet } from '@/core/ui/sheet';
import { canCloseLoop } from '../../domain/edits/reshape';
import { useActiveDraft, useDrawing } from '../drawing-context';
import { EarlierDrafts } from './earlier-drafts';
import { RouteComparison } from './route-comparison';

const words = strings.drawing.menu;

interface RouteMenuProps {
  onTrim(): void;
  onClose(): void;
}

/** The edits that take the whole route, the three routes, and earlier drafts. */
export function RouteMenu({ onTrim, onClose }: RouteMenuProps) {
  const { roads, fit } = useDrawing();
  const draft = useActiveDraft();
  const hasLeg = draft.segments.length > 0;
  const actions = [
    [RefreshCwIcon, words.closeLoop, canCloseLoop(draft), roads.closeLoop],
    [RepeatIcon, words.outAndBack, hasLeg, roads.outAndBack],
    [ArrowLeftRightIcon, words.reverse, hasLeg, roads.reverse],
    [ScissorsIcon, strings.drawing.trim.title, hasLeg, onTrim],
    [
      MaximizeIcon,
      words.fit,
      draft.points.length > 0,
      () => fit({ eased: true }),
    ],
  ] as const;
  return (
    <Sheet low title={words.title} onClose={onClose}>
      <View style={styles.actions}>
        {actions.map(([icon, label, possible, run]) => (
          <ActionButton
            key={label}
            icon={icon}
            label={label}
            disabled={!possible}
            onPress={() => {
              onClose();
              run();
            }}
            style={styles.action}
          />
        ))}
      </View>
      <RouteComparison onCopied={onClose} />
      <EarlierDrafts onRestored={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  action: {
    flexBasis: 0,
    justifyContent: 'flex-start',
    paddingVertical: space.small,
  },
});
