import type { FieldPath, FieldValues } from 'react-hook-form';
import type { Form } from './useSchemaForm';

export interface FormProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
}

export interface FieldProps<
  Values extends FieldValues,
  Output,
> extends FormProps<Values, Output> {
  name: NoInfer<FieldPath<Values>>;
  label: string;
  hint?: string;
}
