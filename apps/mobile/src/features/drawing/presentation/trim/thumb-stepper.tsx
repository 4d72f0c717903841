import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, radius } from '@/core/theme';
import { Chip } from '@/core/ui/chip';
import { MinusIcon, PlusIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import type { Thumb } from '../../domain/trim';
import { useThumbM, useThumbStep } from './use-thumb';

/** A thumb's distance from the start, between buttons that move it by 10 m. */
export function ThumbStepper({ thumb }: { thumb: Thumb }) {
  const words = strings.drawing.trim[thumb];
  const step = useThumbStep(thumb);
  return (
    <View style={styles.stepper}>
      <Chip icon={MinusIcon} label={words.back} onPress={() => step(-1)} />
      <Figure thumb={thumb} />
      <Chip icon={PlusIcon} label={words.on} onPress={() => step(1)} />
    </View>
  );
}

function Figure({ thumb }: { thumb: Thumb }) {
  return (
    <Label type="footnote" strong figures style={styles.figure}>
      {formatDistance(useThumbM(thumb))}
    </Label>
  );
}

const styles = StyleSheet.create({
  stepper: {
    minWidth: '49%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  // It may reach into the buttons' margins, which keep the touch.
  figure: {
    flexGrow: 1,
    marginHorizontal: -8,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
