import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import {
  SessionActionsContext,
  SessionContext,
} from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { connectQueryManagers } from '../queries/connectQueryManagers';
import { ScheduledTasks } from './ScheduledTasks';
import type { SessionRuntime } from './sessionRuntime';

interface SessionProviderProps {
  runtime: SessionRuntime;
  children: ReactNode;
}

export function SessionProvider({
  runtime: { store, actions, queryClient, lastToast },
  children,
}: SessionProviderProps): ReactNode {
  const { networkMonitor } = useServices();
  const { showToast } = useToast();
  const session = useStore(store);

  useEffect(() => connectQueryManagers(networkMonitor), [networkMonitor]);
  useEffect(
    () => lastToast.subscribe(toast => toast && showToast(toast)),
    [lastToast, showToast],
  );
  useEffect(() => {
    if (store.getState().status === 'loading') {
      void actions.restoreSession();
    }
  }, [actions, store]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionActionsContext value={actions}>
        <SessionContext value={session}>
          {children}
          <ScheduledTasks />
        </SessionContext>
      </SessionActionsContext>
    </QueryClientProvider>
  );
}
