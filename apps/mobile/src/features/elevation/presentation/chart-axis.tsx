import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/core/theme';
import { Label } from '@/core/ui/label';

interface ChartAxisProps {
  labels: string[];
  upright?: boolean;
}

/** Evenly spread tick labels. They are plain text, so they follow its size. */
export function ChartAxis({ labels, upright }: ChartAxisProps) {
  return (
    <View aria-hidden style={upright ? styles.upright : styles.level}>
      {labels.map((label, i) => (
        <Label key={i} type="caption" figures color={colors.secondaryText}>
          {label}
        </Label>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  upright: { alignItems: 'flex-end', justifyContent: 'space-between' },
  level: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.small,
  },
});
