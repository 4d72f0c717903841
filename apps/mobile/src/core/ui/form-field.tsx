import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<
  Typed extends FieldValues,
  Checked,
> extends TextFieldProps {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
}

/** A text field whose value and error belong to a form. */
export function FormField<Typed extends FieldValues, Checked>({
  control,
  name,
  ...textField
}: FormFieldProps<Typed, Checked>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textField}
    />
  );
}
