import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from '../../forms/TextField';

const CODE_GROUP_MASK = Array<RegExp>(4).fill(/[a-z\d]/i);
const CODE_MASK = [...CODE_GROUP_MASK, '-', ...CODE_GROUP_MASK];

/** Shows "ABCD-2345" and holds "ABCD2345". It has no `maxLength`, which would cut a paste with spaces. */
export function EnrollmentCodeField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { field } = useController({
    control: props.form.control,
    name: props.name,
  });
  const { value, onChangeText } = useMaskedInputProps({
    mask: CODE_MASK,
    value: field.value,
    onChangeText: (_maskedText, code) => field.onChange(code.toUpperCase()),
  });
  return (
    <TextField
      {...props}
      value={value}
      onChangeText={onChangeText}
      placeholder="XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: 2 },
});
