import type { ReactNode } from 'react';
import { useSyncStatus } from '../../hooks/agentHooks';
import { OfflineNotice } from './OfflineNotice';

/** Subscribes to the sync status by itself, so that a check-in does not re-render the whole screen. */
export function AgentOfflineNotice(): ReactNode {
  const { lastSyncedAt } = useSyncStatus();
  return <OfflineNotice lastSyncedAt={lastSyncedAt} />;
}
