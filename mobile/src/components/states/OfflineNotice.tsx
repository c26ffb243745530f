import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDateTime, type Timestamp } from '../../utils/formatTime';
import { Banner } from '../status/Banner';

/** Renders nothing while the tablet is online. */
export function OfflineNotice({
  lastSyncedAt,
}: {
  lastSyncedAt: Timestamp | null;
}): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title="You are offline"
      message={
        lastSyncedAt === null
          ? 'Not synced yet'
          : `Last synced ${formatDateTime(lastSyncedAt)}`
      }
    />
  );
}
