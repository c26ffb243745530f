import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips } from '../components/inputs/ChoiceChips';
import type { Option } from '../components/inputs/Option';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: readonly Option<string | number>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <ChoiceChips
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
