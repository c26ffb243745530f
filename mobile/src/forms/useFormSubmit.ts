import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ApiError } from '../api/ApiError';
import { useToast } from '../context/ToastContext';
import { applyServerErrors } from './applyServerErrors';
import type { Form } from './useSchemaForm';

function isServerFailure(error: ApiError): boolean {
  return error.code === 'network' || (error.status ?? 0) >= 500;
}

/**
 * Returns the form's submit handler. The input is kept whatever `onValid` throws:
 * a refusal appears in the form, and a server failure as a toast with a retry.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  onValid: (output: Output) => unknown,
): () => Promise<void> {
  const { showToast } = useToast();
  // The keyboard's done key stays enabled while a request is in flight.
  const isSubmittingRef = useRef(false);

  async function saveOutput(output: Output): Promise<void> {
    try {
      await onValid(output);
    } catch (error) {
      if (error instanceof ApiError && isServerFailure(error)) {
        showToast({
          message: error.message,
          tone: 'error',
          onRetry: submitForm,
        });
      } else {
        applyServerErrors(form, error);
      }
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(saveOutput)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return submitForm;
}
