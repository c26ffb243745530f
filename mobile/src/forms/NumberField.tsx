import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { AppText } from '../components/text/AppText';
import { FITTED_TEXT_PROPS } from '../theme';
import { TextField, type TextFieldProps } from './TextField';

/** Blank text is null. Anything but digits is NaN, which the schema refuses. */
function parseWholeNumber(text: string): number | null {
  const digits = text.trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A field whose form value is a whole number or null. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: TextFieldProps<Values, Output> & { unit?: string }): ReactNode {
  const { field } = useController({
    control: fieldProps.form.control,
    name: fieldProps.name,
  });
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(
    parseWholeNumber(typedText),
    field.value,
  );
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      value={isTypedTextCurrent ? typedText : String(field.value ?? '')}
      onChangeText={text => {
        setTypedText(text);
        field.onChange(parseWholeNumber(text));
      }}
      accessory={
        unit && (
          <AppText {...FITTED_TEXT_PROPS} color="muted">
            {unit}
          </AppText>
        )
      }
    />
  );
}
