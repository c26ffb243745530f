import type { ReactNode } from 'react';
import { listDevices } from '../../../api/devices';
import { SearchPill } from '../../../components/inputs/SearchPill';
import { ListRow } from '../../../components/rows/ListRow';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { ComplianceBadge } from '../../../components/status/ComplianceBadge';
import { useApi } from '../../../context/SessionContext';
import { useSearch } from '../../../hooks/useSearch';
import type { ScreenProps } from '../../../navigation/routes';
import { queryKeys } from '../../../queries/queryKeys';
import { usePagedList } from '../../../queries/usePagedList';

export function DeviceListScreen({
  navigation,
  route,
}: ScreenProps<'DeviceList'>): ReactNode {
  const api = useApi();
  const search = useSearch();
  const query = { ...route.params?.filter, search: search.term };
  const list = usePagedList(queryKeys.deviceList(query), cursor =>
    listDevices(api, { ...query, cursor }),
  );
  return (
    <Screen
      title={route.params?.title ?? 'Devices'}
      actions={[
        {
          icon: 'notifications-outline',
          label: 'Alerts',
          onPress: () => navigation.push('Alerts'),
        },
      ]}
      floatingControls={<SearchPill label="Search devices" search={search} />}
    >
      <PagedItemList
        list={list}
        getKey={device => device.id}
        emptyState={<NoMatchState onClear={() => search.setText('')} />}
        renderItem={device => (
          <ListRow
            title={device.name}
            subtitle={device.assigned_user.display_name}
            trailing={<ComplianceBadge compliance={device.compliance} />}
            onPress={() =>
              navigation.push('DeviceDetail', { deviceId: device.id })
            }
          />
        )}
      />
    </Screen>
  );
}
