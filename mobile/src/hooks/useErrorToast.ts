import { isSessionError } from '../api/ApiError';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../utils/getErrorMessage';

/** Returns a function that reports a failed request outside a form or dialog. */
export function useErrorToast(): (
  error: unknown,
  onRetry?: () => void,
) => void {
  const { showToast } = useToast();
  return (error, onRetry) => {
    if (!isSessionError(error)) {
      showToast({ message: getErrorMessage(error), tone: 'error', onRetry });
    }
  };
}
