import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import type { Relief } from '../domain/relief';
import { formatGradient, formatHeight } from './figures';

const words = strings.elevation;

export function ReliefFigures({ relief }: { relief: Relief }) {
  const { compact } = usePanelLayout();
  const { maxGradient } = relief;
  const figures = [
    [words.ascent, formatHeight(relief.ascentM)],
    [words.descent, formatHeight(relief.descentM)],
    [words.lowest, formatHeight(relief.lowestM)],
    [words.highest, formatHeight(relief.highestM)],
    [
      words.maxGradient,
      maxGradient === null
        ? strings.common.noValue
        : formatGradient(maxGradient),
    ],
  ];
  return (
    <View style={styles.row}>
      {figures.map(([name, value]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name} ${value}`}
        >
          <Label type={compact ? 'footnote' : 'headline'} strong figures>
            {value}
          </Label>
          <Label type="caption" color={colors.secondaryText}>
            {name}
          </Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.small,
  },
});
