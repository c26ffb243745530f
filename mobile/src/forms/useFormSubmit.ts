import { useEffect, useReducer } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSubmission } from '../hooks/useSubmission';
import { applyServerErrors } from './applyServerErrors';
import { scrollToFirstError } from './errorScrolling';
import type { Form } from './useSchemaForm';

/**
 * Returns the form's submit handler. The input is kept whatever `saveOutput` throws: a refusal
 * appears in the form, and a server failure as a toast whose Retry submits the current input.
 * Close or navigate in `onSaved`, which is not called after the form has been left.
 */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  form: Form<Values, Output>,
  saveOutput: (output: Output) => Result | Promise<Result>,
  onSaved?: (result: Result) => void,
): () => Promise<void> {
  const [refusalCount, incrementRefusalCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  // The effect runs after the fields have rendered their errors.
  useEffect(() => {
    if (refusalCount > 0) {
      scrollToFirstError();
    }
  }, [refusalCount]);

  /** Resolves to null when the input is invalid. */
  async function validateAndSave(): Promise<{ result: Result } | null> {
    let outcome = null;
    await form.handleSubmit(async output => {
      outcome = { result: await saveOutput(output) };
    })();
    return outcome;
  }

  const { submitInput } = useSubmission(validateAndSave, {
    onSuccess: outcome =>
      outcome ? onSaved?.(outcome.result) : incrementRefusalCount(),
    onRefusal(error) {
      applyServerErrors(form, error);
      incrementRefusalCount();
    },
  });
  return () => submitInput();
}
