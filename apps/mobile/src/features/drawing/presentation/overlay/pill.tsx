import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/core/theme';
import { Label } from '@/core/ui/label';

/** A line of text over the map. It takes no touches. */
export function Pill({
  quiet,
  children,
}: {
  quiet?: boolean;
  children: ReactNode;
}) {
  return (
    <View style={styles.pill}>
      <Label
        onControl
        type="footnote"
        strong={!quiet}
        figures
        style={styles.text}
      >
        {children}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderRadius: radius.card,
    backgroundColor: colors.solidGlass,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
