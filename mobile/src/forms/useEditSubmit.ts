import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ApiError } from '../api/ApiError';
import { useFormSubmit } from './useFormSubmit';
import type { Form } from './useSchemaForm';

/** The changed fields of a record, and the values that the admin saw in them. */
export type RecordEdit<Output> = Partial<Output> & {
  expected_values: Record<string, unknown>;
};

function pickFields(values: object, fields: string[]): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  );
}

/**
 * `useFormSubmit` for a form that edits the top-level fields of `record`. It saves only changed fields.
 * A field that someone else has changed meanwhile shows their value, and the next save replaces it.
 */
export function useEditSubmit<
  Values extends FieldValues,
  Output extends object,
>(
  form: Form<Values, Output>,
  record: object,
  saveEdit: (edit: RecordEdit<Output>) => Promise<unknown>,
  onSaved: () => void,
): () => Promise<void> {
  // A refetched `record` holds values that the form never showed.
  const seenValuesRef = useRef<Record<string, unknown>>({ ...record });
  const changedFields = Object.keys(form.formState.dirtyFields);

  function acknowledgeConflict({
    code,
    message,
    fieldErrors,
  }: ApiError): ApiError {
    const explainedErrors: Record<string, string> = {};
    for (const [field, fieldError] of Object.entries(fieldErrors)) {
      seenValuesRef.current[field] = undefined;
      explainedErrors[field] = `${fieldError} Save again to replace it.`;
    }
    return new ApiError(code, message, { fieldErrors: explainedErrors });
  }

  async function saveChangedFields(output: Output): Promise<void> {
    if (changedFields.length === 0) {
      return;
    }
    try {
      await saveEdit({
        ...(pickFields(output, changedFields) as Partial<Output>),
        expected_values: pickFields(seenValuesRef.current, changedFields),
      });
    } catch (error) {
      const isConflict =
        error instanceof ApiError && error.code === 'version_conflict';
      throw isConflict ? acknowledgeConflict(error) : error;
    }
  }

  return useFormSubmit(form, saveChangedFields, onSaved);
}
