import type { ReactNode } from 'react';
import { Banner } from '../../components/status/Banner';
import { useDeviceView, useSyncStatus } from '../../hooks/agentHooks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDateTime } from '../../utils/formatTime';

/**
 * Dates the cached view while the tablet is offline or its last check-in failed. It subscribes
 * to the sync status by itself, so that a check-in does not re-render the whole screen.
 */
export function SyncNotice(): ReactNode {
  const { lastSyncedAt, errorMessage } = useSyncStatus();
  const hasUnsentChanges = useDeviceView()?.hasUnsentChanges;
  const isOnline = useIsOnline();
  if (isOnline && errorMessage === null) {
    return null;
  }
  const syncText =
    lastSyncedAt === null
      ? 'Not synced yet'
      : `Last synced ${formatDateTime(lastSyncedAt)}`;
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={isOnline ? 'Tabard could not check in' : 'You are offline'}
      message={
        hasUnsentChanges
          ? `${syncText}. Your changes are waiting to send.`
          : syncText
      }
    />
  );
}
