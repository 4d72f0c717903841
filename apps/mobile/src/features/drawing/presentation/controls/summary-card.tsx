import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors, radius, size, space } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { usePanelLayout } from '@/core/ui/use-panel-layout';

interface SummaryCardProps {
  distanceM: number | undefined;
  /** A small line under the distance. */
  detail?: ReactNode;
  children: ReactNode;
}

/** The distance, large, with smaller figures beside it. */
export function SummaryCard({ distanceM, detail, children }: SummaryCardProps) {
  const { compact } = usePanelLayout();
  return (
    <View style={[styles.card, compact && styles.compact]}>
      <View>
        <Label
          testID="distance"
          type={compact ? 'title' : 'largeTitle'}
          figures
        >
          {distanceM === undefined
            ? strings.common.noValue
            : formatDistance(distanceM)}
        </Label>
        {detail}
      </View>
      <View style={styles.rest}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.tiny,
    paddingHorizontal: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.small },
  rest: { flexGrow: 1, flexBasis: 130, alignItems: 'flex-end' },
});
