import { useContext } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, size, space, typeScale } from '../theme';
import { Label } from './label';
import { InSheet } from './sheet';
import { SheetInput } from './sheet-input';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
}

/** A labelled input with its error below it. */
export function TextField({
  label,
  hideLabel,
  error,
  style,
  ...input
}: TextFieldProps) {
  const Input = useContext(InSheet) ? SheetInput : TextInput;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Label type="footnote" strong color={colors.secondaryText}>
          {label}
        </Label>
      )}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondaryText}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.tall,
          Boolean(error) && styles.wrong,
          style,
        ]}
      />
      {error && (
        <Label role="alert" type="footnote" color={colors.errorText}>
          {error}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  input: {
    ...typeScale.body,
    minHeight: size.touch,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
    color: colors.text,
  },
  tall: { minHeight: 2 * size.touch, textAlignVertical: 'top' },
  wrong: { borderColor: colors.errorText },
});
