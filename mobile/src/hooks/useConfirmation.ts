import { useState } from 'react';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useSubmission, type Submission } from './useSubmission';

interface Confirmation<Input> extends Submission<Input> {
  refusalMessage: string | undefined;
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
      onRefusal: error => setRefusalMessage(getErrorMessage(error)),
    },
  );
  return { ...submission, refusalMessage };
}
