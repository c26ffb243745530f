import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useMaskedInputProps } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

// The mask supplies the hyphens, which the numeric keypad lacks.
const DATE_MASK = [/\d/, /\d/, /\d/, /\d/, '-', /\d/, /\d/, '-', /\d/, /\d/];

/** A field whose form value is text of the form YYYY-MM-DD, or the start of it. */
export function DateField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { field } = useController({
    control: props.form.control,
    name: props.name,
  });
  const { value, onChangeText } = useMaskedInputProps({
    mask: DATE_MASK,
    value: field.value,
    onChangeText: maskedText => field.onChange(maskedText),
  });
  return (
    <TextField
      {...props}
      placeholder="YYYY-MM-DD"
      inputMode="numeric"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
