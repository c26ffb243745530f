import type { FieldValues } from 'react-hook-form';
import { useFormSubmit } from './useFormSubmit';
import { filterFields, useRecordEdit, type RecordEdit } from './useRecordEdit';
import type { Form } from './useSchemaForm';

/** `useFormSubmit` for a form that edits `record`. It saves only the changed fields, with `useRecordEdit`. */
export function useEditSubmit<
  Values extends FieldValues,
  Output extends object,
>(
  form: Form<Values, Output>,
  record: object,
  saveEdit: (edit: RecordEdit<Partial<Output>>) => Promise<unknown>,
  onSaved: () => void,
): () => Promise<void> {
  const saveChanges = useRecordEdit<Partial<Output>>(record, saveEdit);
  const { dirtyFields } = form.formState;

  async function saveChangedFields(output: Output): Promise<void> {
    const changes = filterFields(output, field => field in dirtyFields);
    if (Object.keys(changes).length > 0) {
      await saveChanges(changes as Partial<Output>);
    }
  }

  return useFormSubmit(form, saveChangedFields, () => onSaved());
}
