import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { ApiError, hasErrorCode, isSessionError } from '../api/ApiError';
import { POLLING_KEY } from './polling';

const RETRY_DELAY_MS = 500;

/** A request that got no answer may have taken the whole timeout, so only a 5xx is repeated. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 &&
    error instanceof ApiError &&
    error.status !== null &&
    error.status >= 500
  );
}

/** Screens show that the tablet is offline, and leave a record that was deleted. */
function isUnexpectedError(error: Error): boolean {
  return (
    onlineManager.isOnline() &&
    !hasErrorCode(error, 'not_found') &&
    !isSessionError(error)
  );
}

export function createQueryClient(
  showError: (error: unknown, onRetry: () => void) => void,
): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // In the default network mode, an offline request pauses behind a spinner instead of failing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      },
      // A mutation's variables can hold a password, so it is not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, { queryKey, state }) {
        // Without cached data, the screen shows the error itself.
        if (
          state.data !== undefined &&
          queryKey[0] !== POLLING_KEY &&
          isUnexpectedError(error)
        ) {
          showError(error, refreshQueries);
        }
      },
    }),
    // Console records are interlinked, and a write that timed out may have been applied,
    // so every mutation refreshes everything. Only mounted queries refetch at once.
    mutationCache: new MutationCache({ onSettled: refreshQueries }),
  });

  function refreshQueries(): void {
    void queryClient.invalidateQueries();
  }

  return queryClient;
}
