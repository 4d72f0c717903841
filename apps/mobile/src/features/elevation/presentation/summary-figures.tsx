import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { usePanelLayout } from '@/core/ui/use-panel-layout';
import type { HeightSummary } from '../domain/height-summary';
import { formatGradient, formatHeight } from './format-heights';

const words = strings.elevation;

export function SummaryFigures({ summary }: { summary: HeightSummary }) {
  const { compact } = usePanelLayout();
  const { maxGradient } = summary;
  const figures = [
    [words.ascent, formatHeight(summary.ascentM)],
    [words.descent, formatHeight(summary.descentM)],
    [words.lowest, formatHeight(summary.lowestM)],
    [words.highest, formatHeight(summary.highestM)],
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
