import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { AppText } from '../components/text/AppText';
import { formatNumber } from '../utils/formatNumber';
import { TextField, type TextFieldProps } from './TextField';

/** Shows "12 / 80". Longer text is left for the schema to refuse, so that a paste is never cut. */
export function CountedTextField<Values extends FieldValues, Output>({
  maxLength,
  ...fieldProps
}: TextFieldProps<Values, Output> & { maxLength: number }): ReactNode {
  const text: string =
    useWatch({ control: fieldProps.form.control, name: fieldProps.name }) ?? '';
  return (
    <TextField
      {...fieldProps}
      counter={
        <AppText
          variant="caption"
          color={text.length > maxLength ? 'danger' : 'muted'}
        >
          {formatNumber(text.length)} / {formatNumber(maxLength)}
        </AppText>
      }
    />
  );
}
