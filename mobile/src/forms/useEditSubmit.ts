import type { ExpectedValues } from '@tabard/contract';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ApiError } from '../api/ApiError';
import { useFormSubmit } from './useFormSubmit';
import type { Form } from './useSchemaForm';

/** The changed fields of a record, and the values that the admin saw in them. */
type RecordEdit<Output> = Partial<Output> & { expected_values: ExpectedValues };

function filterFields(
  values: object,
  isKept: (field: string) => boolean,
): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => isKept(field)),
  );
}

function explainConflict({ code, message, fieldErrors }: ApiError): ApiError {
  const entries = Object.entries(fieldErrors).map(([field, text]) => [
    field,
    `${text} Save again to replace it.`,
  ]);
  return new ApiError(code, message, {
    fieldErrors: Object.fromEntries(entries),
  });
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
  const seenValuesRef = useRef(record);
  const { dirtyFields } = form.formState;

  function isChanged(field: string): boolean {
    return field in dirtyFields;
  }

  async function saveChangedFields(output: Output): Promise<void> {
    const changes = filterFields(output, isChanged) as Partial<Output>;
    if (Object.keys(changes).length === 0) {
      return;
    }
    try {
      await saveEdit({
        ...changes,
        expected_values: filterFields(seenValuesRef.current, isChanged),
      });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'version_conflict') {
        seenValuesRef.current = filterFields(
          seenValuesRef.current,
          field => !(field in error.fieldErrors),
        );
        throw explainConflict(error);
      }
      throw error;
    }
  }

  return useFormSubmit(form, saveChangedFields, () => onSaved());
}
