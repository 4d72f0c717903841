import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { Label } from './label';
import { Touchable, type TouchableProps } from './touchable';

/** A quiet button at the end of a row. */
export function SmallButton({
  label,
  ...touchable
}: Omit<TouchableProps, 'children' | 'style'> & { label: string }) {
  return (
    <Touchable {...touchable} style={styles.button}>
      <Label type="footnote" strong style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  label: { textAlign: 'center' },
});
