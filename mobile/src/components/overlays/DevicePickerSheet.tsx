import type { ReactNode } from 'react';
import { listDevices } from '../../api/devices';
import { useApi } from '../../context/SessionContext';
import { useSearch } from '../../hooks/useSearch';
import { queryKeys } from '../../queries/queryKeys';
import { usePagedList } from '../../queries/usePagedList';
import { EmptyState } from '../states/EmptyState';
import { MultiSelectSheet } from './MultiSelectSheet';

interface DevicePickerSheetProps {
  title: string;
  initialIds: string[];
  confirmLabel?: string;
  onConfirm: (deviceIds: string[]) => unknown;
  onClose: () => void;
}

export function DevicePickerSheet(props: DevicePickerSheetProps): ReactNode {
  const api = useApi();
  const search = useSearch();
  const query = { search: search.term };
  const list = usePagedList(queryKeys.deviceList(query), cursor =>
    listDevices(api, { ...query, cursor }),
  );
  return (
    <MultiSelectSheet
      {...props}
      list={list}
      searchLabel="Search devices"
      serverSearch={search}
      getSubtitle={device => device.assigned_user.display_name}
      emptyState={
        <EmptyState
          icon="tablet-portrait-outline"
          title="No devices yet"
          description="Tablets appear here once they enroll with a code."
        />
      }
    />
  );
}
