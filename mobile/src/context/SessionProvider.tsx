import { QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AlertPoller } from '../notifications/AlertPoller';
import { connectQueryManagers } from '../queries/connectQueryManagers';
import { createQueryClient } from '../queries/createQueryClient';
import { createSessionActions } from '../session/sessionActions';
import { SessionRefresher } from '../session/SessionRefresher';
import type { SessionEndReason, SignedInState } from '../session/SessionState';
import { createSessionStore } from '../session/sessionStore';
import { CheckinScheduler } from '../sync/CheckinScheduler';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useServices } from './ServicesContext';
import { SessionActionsContext, SessionContext } from './SessionContext';
import { useToast } from './ToastContext';

const SESSION_END_MESSAGES = {
  unauthorized: 'Your session has ended. Sign in again.',
  demoted: 'You are no longer an administrator.',
  enrollment_closed: 'This tablet is no longer enrolled.',
  reset: 'Tabard has been reset.',
};

function ScheduledTasks({ session }: { session: SignedInState }): ReactElement {
  const { connection, isAdmin } = session;
  return (
    <>
      {connection.agent && <CheckinScheduler agent={connection.agent} />}
      {isAdmin && <AlertPoller connection={connection} />}
    </>
  );
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { showToast } = useToast();

  function showError(error: unknown, onRetry?: () => void): void {
    showToast({ message: getErrorMessage(error), tone: 'error', onRetry });
  }

  function onSessionEnded(reason: SessionEndReason): void {
    if (reason !== 'signed_out') {
      showToast({ message: SESSION_END_MESSAGES[reason], tone: 'info' });
    }
  }

  const [queryClient] = useState(() => createQueryClient(showError));
  const [store] = useState(() =>
    createSessionStore({ services, queryClient, showError, onSessionEnded }),
  );
  const [actions] = useState(() => createSessionActions(store, services));
  const session = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => connectQueryManagers(services.networkMonitor), [services]);
  useEffect(() => {
    void store.restoreSession();
    return store.closeConnection;
  }, [store]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionActionsContext value={actions}>
        <SessionContext value={session}>
          {children}
          {session.status === 'signed_in' && (
            <ScheduledTasks session={session} />
          )}
          <SessionRefresher />
        </SessionContext>
      </SessionActionsContext>
    </QueryClientProvider>
  );
}
