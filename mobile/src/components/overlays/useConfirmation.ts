import { useState } from 'react';
import { useSubmission, type Submission } from '../../hooks/useSubmission';
import { getErrorMessage } from '../../utils/getErrorMessage';

interface Confirmation<Input> extends Submission<Input> {
  refusalMessage: string | undefined;
}

/** The submission of a dialog or picker, which shows a refusal itself. */
export function useConfirmation<Input = void>(
  onConfirm: (input: Input) => unknown,
  onSuccess: () => void,
): Confirmation<Input> {
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const submission = useSubmission(
    (input: Input) => {
      setRefusalMessage(undefined);
      return onConfirm(input);
    },
    {
      onSuccess: () => onSuccess(),
      onRefusal: error => setRefusalMessage(getErrorMessage(error)),
    },
  );
  return { ...submission, refusalMessage };
}
