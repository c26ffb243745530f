import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { AppText } from '../components/text/AppText';
import { FITTED_TEXT_PROPS } from '../theme';
import { TextField, type TextFieldProps } from './TextField';

// "1500", "1,500" or "1 500". "1,5" and "1.500" could be decimals.
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([,\s]\d{3})+)$/;

/** Blank text is null. Anything but a whole number is NaN, which the schema refuses. */
function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return WHOLE_NUMBER_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(/\D/g, ''))
    : NaN;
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
