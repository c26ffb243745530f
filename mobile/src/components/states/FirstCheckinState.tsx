import type { ReactNode } from 'react';
import { useAgentActions, useSyncStatus } from '../../hooks/agentHooks';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** An agent screen's content until a check-in has delivered the device's view. */
export function FirstCheckinState(): ReactNode {
  const { isSyncing, errorMessage } = useSyncStatus();
  const { checkIn } = useAgentActions();
  return isSyncing || errorMessage === null ? (
    <Skeleton />
  ) : (
    <ErrorState message={errorMessage} onRetry={checkIn} />
  );
}
