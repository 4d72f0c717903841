import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { SLOPE_BAND } from './chart-geometry';

const STEEPEST = SLOPE_BAND * (colors.slopes.length - 1);

/** What the chart's colours mean. */
export function SlopeKey() {
  return (
    <View
      accessible
      role="img"
      aria-label={strings.elevation.slopeKey(STEEPEST)}
      style={styles.key}
    >
      <Label type="caption" color={colors.secondaryText}>
        0
      </Label>
      <View style={styles.ramp}>
        {colors.slopes.map((backgroundColor) => (
          <View
            key={backgroundColor}
            style={[styles.swatch, { backgroundColor }]}
          />
        ))}
      </View>
      <Label type="caption" color={colors.secondaryText}>
        {`${STEEPEST}%+`}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  ramp: { flexDirection: 'row', borderRadius: space.tiny, overflow: 'hidden' },
  swatch: { width: 6, height: space.small },
});
