import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { Banner } from '../../../components/status/Banner';
import { useAgentActions, useSyncStatus } from '../../../hooks/agentHooks';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { formatDuration, formatRelativeTime } from '../../../utils/formatTime';

export function CheckinCard(): ReactNode {
  const { isSyncing, lastSyncedAt, nextRetryAt } = useSyncStatus();
  const { checkIn } = useAgentActions();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const reconnectHint = isOnline ? '' : ', or as soon as you reconnect';
  return (
    <Card
      icon="sync-outline"
      title="Last check-in"
      subtitle={
        lastSyncedAt === null
          ? 'Not yet'
          : formatRelativeTime(lastSyncedAt, nowMs)
      }
    >
      {nextRetryAt !== null && (
        <Banner
          tone="warning"
          icon="time"
          title="Check-in queued"
          message={`Next retry in ${formatDuration(nowMs, nextRetryAt)}${reconnectHint}.`}
        />
      )}
      <Button label="Check in now" isLoading={isSyncing} onPress={checkIn} />
    </Card>
  );
}
