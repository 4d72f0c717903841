import { StyleSheet } from 'react-native';
import { colors, radius, size } from '../theme';
import { Glass } from './glass';
import type { Icon } from './icons';
import { Touchable, type TouchableProps } from './touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** Read out by screen readers. */
  label: string;
}

/** A round inset button, for use on a panel. */
export function IconButton({
  icon: Glyph,
  label,
  style,
  ...touchable
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...touchable} style={[styles.round, style]}>
      <Glyph size={22} color={colors.text} />
    </Touchable>
  );
}

/** A square glass button, for use over the map. */
export function Chip(button: IconButtonProps) {
  return (
    <Glass style={styles.chip}>
      <IconButton {...button} style={styles.clear} />
    </Glass>
  );
}

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.touch / 2,
    backgroundColor: colors.inset,
  },
  chip: { borderRadius: radius.chip },
  clear: { borderRadius: radius.chip, backgroundColor: 'transparent' },
});
