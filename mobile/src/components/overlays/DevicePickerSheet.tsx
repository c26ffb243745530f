import type { ReactNode } from 'react';
import { useSearch } from '../../hooks/useSearch';
import { useDeviceList } from '../../queries/devices';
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
  const search = useSearch();
  const list = useDeviceList(
    { search: search.term },
    { shouldKeepPreviousItems: true },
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
