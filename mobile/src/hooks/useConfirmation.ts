import { useState } from 'react';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useSubmission, type Submission } from './useSubmission';

interface Confirmation<Input> extends Submission<Input> {
  refusalMessage: string | undefined;
}

/** Field errors name the cause, which the error's own message then omits. */
function describeRefusal(error: unknown): string {
  const fieldMessages =
    error instanceof ApiError ? Object.values(error.fieldErrors) : [];
  return fieldMessages.join(' ') || getErrorMessage(error);
}

/** The submission of a dialog, picker or step without fields, which shows a refusal in a banner. */
export function useConfirmation<Input = void, Result = unknown>(
  sendInput: (input: Input) => Result | Promise<Result>,
  onSuccess: (result: Result) => void,
): Confirmation<Input> {
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const submission = useSubmission(
    (input: Input) => {
      setRefusalMessage(undefined);
      return sendInput(input);
    },
    {
      onSuccess,
      onRefusal: error => setRefusalMessage(describeRefusal(error)),
    },
  );
  return { ...submission, refusalMessage };
}
