import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Toast } from '../context/ToastContext';
import { createQueryClient } from '../queries/createQueryClient';
import { SESSION_QUERY_KEY } from '../queries/polling';
import type { Services } from '../services/Services';
import {
  createSessionActions,
  type SessionActions,
} from '../session/sessionActions';
import type { SessionEndReason } from '../session/sessionRecord';
import { createSessionStore, type SessionStore } from '../session/sessionStore';
import { getErrorMessage } from '../utils/getErrorMessage';
import type { ReadonlyStore } from '../utils/ReadonlyStore';

const SESSION_END_MESSAGES = {
  unauthorized: 'Your session has ended. Sign in again.',
  demoted: 'You are no longer an administrator.',
  enrollment_closed: 'This tablet is no longer enrolled.',
  reset: 'Tabard has been reset.',
};

/**
 * The session, outside the React tree. Android unmounts that tree when the app is
 * swiped away, while the location service keeps running and filling the outbox.
 */
export interface SessionRuntime {
  store: SessionStore;
  actions: SessionActions;
  queryClient: QueryClient;
  lastToast: ReadonlyStore<Toast | null>;
}

/** Call it once per process. It reads nothing until `App` first mounts. */
export function createSessionRuntime(services: Services): SessionRuntime {
  const lastToast = createStore<Toast | null>(() => null);
  const queryClient = createQueryClient(showError);
  const store = createSessionStore({
    services,
    showError,
    onForbidden: refetchAccount,
    onSessionEnded: handleSessionEnd,
  });

  function showToast(toast: Toast): void {
    lastToast.setState(toast, true);
  }

  function showError(error: unknown, onRetry?: () => void): void {
    showToast({ message: getErrorMessage(error), tone: 'error', onRetry });
  }

  function refetchAccount(): void {
    void queryClient.invalidateQueries(
      { queryKey: SESSION_QUERY_KEY },
      { cancelRefetch: false },
    );
  }

  function handleSessionEnd(reason: SessionEndReason): void {
    queryClient.clear();
    if (reason !== 'signed_out') {
      showToast({ message: SESSION_END_MESSAGES[reason], tone: 'info' });
    }
  }

  const actions = createSessionActions(store, services);
  return { store, actions, queryClient, lastToast };
}
