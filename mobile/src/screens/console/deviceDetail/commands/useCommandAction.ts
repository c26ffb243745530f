import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../../../../api/ApiError';
import type { ApiClient } from '../../../../api/client';
import { useApi } from '../../../../context/SessionContext';
import { useToast } from '../../../../context/ToastContext';
import { useErrorToast } from '../../../../hooks/useErrorToast';

interface CommandAction {
  runAction: () => void;
  isPending: boolean;
}

/** A request that reports its outcome in a toast. */
export function useCommandAction(
  sendRequest: (api: ApiClient) => Promise<unknown>,
  successMessage: string,
): CommandAction {
  const api = useApi();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const mutation = useMutation({
    mutationFn: () => sendRequest(api),
    onSuccess: () => showToast({ message: successMessage, tone: 'success' }),
    onError: error =>
      showError(error, hasErrorCode(error, 'conflict') ? undefined : runAction),
  });

  function runAction(): void {
    mutation.mutate();
  }

  return { runAction, isPending: mutation.isPending };
}
