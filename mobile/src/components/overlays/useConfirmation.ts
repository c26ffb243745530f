import { useState } from 'react';
import { getErrorMessage } from '../../utils/getErrorMessage';

interface Confirmation {
  confirm(): Promise<void>;
  isPending: boolean;
  errorMessage: string | undefined;
}

/** Awaits `onConfirm`, then calls `onSuccess`. A rejection becomes `errorMessage`. */
export function useConfirmation(
  onConfirm: () => unknown,
  onSuccess: () => void,
): Confirmation {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirm(): Promise<void> {
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await onConfirm();
      onSuccess();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return { confirm, isPending, errorMessage };
}
