import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import type { Icon } from './icons';
import { Label } from './label';
import { Touchable, type TouchableProps } from './touchable';

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  label: string;
  /** For a button that stays on until pressed again. */
  on?: boolean;
}

/** An icon over a small label. In a row, these share the width and wrap. */
export function ActionButton({
  icon: Glyph,
  label,
  on,
  style,
  ...touchable
}: ActionButtonProps) {
  return (
    <Touchable
      aria-pressed={on}
      {...touchable}
      style={[styles.action, on && styles.on, style]}
    >
      <Glyph size={22} color={colors.text} />
      <Label onControl type="caption" style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    borderRadius: radius.card,
  },
  label: { textAlign: 'center' },
  on: { backgroundColor: colors.primaryTint },
});
