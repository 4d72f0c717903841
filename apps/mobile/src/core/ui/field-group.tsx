import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { Label } from './label';

interface FieldGroupProps {
  label: string;
  children: ReactNode;
}

/** Controls or rows under a small caption, like a text field's. */
export function FieldGroup({ label, children }: FieldGroupProps) {
  return (
    <View style={styles.group}>
      <Label type="footnote" strong color={colors.secondaryText}>
        {label}
      </Label>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.tiny } });
