import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { listAlerts } from '../../../api/alerts';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApi } from '../../../context/SessionContext';
import { buildLatestAlertsQuery } from '../../../queries/polling';
import { queryKeys } from '../../../queries/queryKeys';
import { usePagedList } from '../../../queries/usePagedList';
import { formatNumber } from '../../../utils/formatNumber';
import { AlertRow } from './AlertRow';
import { useAlertActions } from './useAlertActions';

export function AlertsScreen(): ReactNode {
  const api = useApi();
  const list = usePagedList(queryKeys.alertList, cursor =>
    listAlerts(api, { cursor }),
  );
  // Fetched with the list, because the polled count can be 15 minutes old.
  const latestAlerts = useQuery(buildLatestAlertsQuery(api));
  const unreadCount = latestAlerts.data?.unread_count ?? 0;
  const { openAlert, markAllRead } = useAlertActions();
  return (
    <Screen title="Alerts">
      <PagedItemList
        list={list}
        getKey={alert => alert.id}
        renderItem={alert => <AlertRow alert={alert} onPress={openAlert} />}
        onRefreshHeader={latestAlerts.refetch}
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
                  onPress={markAllRead}
                />
              }
            />
          )
        }
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No alerts"
            description="Reached data limits, unenroll requests, changes of assigned user and expiring certificates appear here."
          />
        }
      />
    </Screen>
  );
}
