import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, radius, size, space } from '@/core/theme';
import { ChevronRightIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { usePanelLayout } from '@/core/ui/use-panel-layout';

/** The height of the distance and its three small lines. */
const STACKED_PT = 83;

interface SummaryCardProps {
  /** A `DistanceFigure`, and anything to stand beside it. */
  distance: ReactNode;
  /** A small line under the distance. */
  detail?: ReactNode;
  /** Shows that a tap opens something. */
  opens?: boolean;
  children: ReactNode;
}

/** The distance, large, with smaller figures beside it. */
export function SummaryCard(props: SummaryCardProps) {
  const { compact } = usePanelLayout();
  const { fontScale } = useWindowDimensions();
  // Left to wrap, large text would resize the dock as the figures change.
  const stacked = fontScale > 1.1;
  return (
    <View
      style={[
        styles.card,
        compact && styles.compact,
        stacked && { minHeight: STACKED_PT * fontScale },
      ]}
    >
      <View style={styles.figures}>
        <View>
          <View style={styles.distance}>{props.distance}</View>
          {props.detail}
        </View>
        <View style={[styles.rest, stacked && styles.ownRow]}>
          {props.children}
        </View>
      </View>
      {props.opens && (
        <ChevronRightIcon
          size={16}
          color={colors.secondaryText}
          style={styles.chevron}
        />
      )}
    </View>
  );
}

/** The distance as text, or without it, one quiet dash. */
export function DistanceFigure({ children }: { children?: ReactNode }) {
  const { compact } = usePanelLayout();
  return (
    <Label
      testID="distance"
      type={compact ? 'title' : 'largeTitle'}
      color={children ? colors.text : colors.secondaryText}
      figures
    >
      {children || strings.common.noValue}
    </Label>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.small },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.tiny,
  },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: space.tiny },
  rest: { flexGrow: 1, flexBasis: 90, alignItems: 'flex-end' },
  ownRow: { flexBasis: '100%' },
  chevron: { marginRight: -space.tiny },
});
