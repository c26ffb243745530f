import type { AdminAlert } from '@tabard/contract';
import { useCallback, type ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useSubmission } from '../../../hooks/useSubmission';
import {
  useAlertList,
  useMarkAlertRead,
  useMarkAllAlertsRead,
} from '../../../queries/alerts';
import type { AppNavigation, ScreenProps } from '../../../routing/routes';
import { formatNumber } from '../../../utils/formatNumber';
import { logError } from '../../../utils/logError';
import { AlertRow } from './AlertRow';

function openSubject(navigation: AppNavigation, alert: AdminAlert): void {
  if (alert.certificate_id !== null) {
    navigation.push('Policies', {
      segment: 'certificates',
      certificateId: alert.certificate_id,
    });
  } else if (alert.device_id !== null) {
    navigation.push('DeviceDetail', { deviceId: alert.device_id });
  }
}

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const list = useAlertList();
  const unreadCount = list.firstPage?.unread_count ?? 0;
  const markAlertRead = useMarkAlertRead();
  const markingAllRead = useSubmission(useMarkAllAlertsRead());

  const openAlert = useCallback(
    (alert: AdminAlert) => {
      if (alert.read_at === null) {
        // After a failure the alert still shows as unread.
        markAlertRead(alert.id).catch(logError);
      }
      openSubject(navigation, alert);
    },
    [markAlertRead, navigation],
  );

  return (
    <Screen title="Alerts">
      <PagedItemList
        list={list}
        getKey={alert => alert.id}
        renderItem={alert => <AlertRow alert={alert} onPress={openAlert} />}
        header={
          unreadCount > 0 && (
            <Card
              title={`${formatNumber(unreadCount)} unread`}
              subtitle="Shared by all administrators"
              trailing={
                <Button
                  label="Mark all read"
                  variant="secondary"
                  isCompact
                  isLoading={markingAllRead.isPending}
                  onPress={markingAllRead.submitInput}
                />
              }
            />
          )
        }
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No alerts"
            description="Reached data limits, unenroll requests, hand-overs, lost tablets and expiring certificates appear here."
          />
        }
      />
    </Screen>
  );
}
