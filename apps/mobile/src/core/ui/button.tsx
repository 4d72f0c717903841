import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme';
import type { Icon } from './icons';
import { Label } from './label';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  primary: { fill: colors.primary, ink: colors.text },
  plain: { fill: colors.inset, ink: colors.text },
  danger: { fill: colors.inset, ink: colors.errorText },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: keyof typeof TONES;
  icon?: Icon;
  /** Shows progress and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  tone = 'primary',
  icon: Glyph,
  busy,
  onPress,
  style,
  ...touchable
}: ButtonProps) {
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...touchable}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Glyph && <Glyph size={20} color={ink} />
      )}
      <Label type="headline" color={ink} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tiny,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
