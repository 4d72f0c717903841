import { StyleSheet } from 'react-native';
import { colors, size } from '../theme';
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

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.touch / 2,
    backgroundColor: colors.inset,
  },
});
