import { get, type FieldPath, type FieldValues } from 'react-hook-form';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { Form } from './useSchemaForm';

function isFieldPath<Values extends FieldValues>(
  values: Values,
  path: string,
): path is FieldPath<Values> {
  return get(values, path) !== undefined;
}

/** Puts each field error on its field. Whatever has no field becomes the form's root error. */
export function applyServerErrors<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  error: unknown,
): void {
  const fieldErrors =
    error instanceof ApiError ? Object.entries(error.fieldErrors) : [];
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
  fieldErrors.forEach(([path, message], index) => {
    const name = isFieldPath(form.getValues(), path) ? path : 'root';
    form.setError(name, { message }, { shouldFocus: index === 0 });
  });
}
