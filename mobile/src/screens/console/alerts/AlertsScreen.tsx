import type { ReactNode } from 'react';
import { listAlerts } from '../../../api/alerts';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApi } from '../../../context/SessionContext';
import { queryKeys } from '../../../queries/queryKeys';
import { usePagedList } from '../../../queries/usePagedList';
import { useUnreadAlertCount } from '../../../queries/useUnreadAlertCount';
import { formatNumber } from '../../../utils/formatNumber';
import { AlertRow } from './AlertRow';
import { useAlertActions } from './useAlertActions';

export function AlertsScreen(): ReactNode {
  const api = useApi();
  const list = usePagedList(queryKeys.alertList, cursor =>
    listAlerts(api, { cursor }),
  );
  const { data: unreadCount = 0, refetch: refetchCount } =
    useUnreadAlertCount();
  const { openAlert, markAllRead } = useAlertActions();
  return (
    <Screen title="Alerts">
      <PagedItemList
        list={list}
        getKey={alert => alert.id}
        renderItem={alert => <AlertRow alert={alert} onPress={openAlert} />}
        onRefreshHeader={refetchCount}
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
