import type { DeviceFilter } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { useDeviceCount } from '../../../queries/useDeviceCount';
import { formatCount } from '../../../utils/formatNumber';

export function FilterCountRow({
  filter,
}: {
  filter: DeviceFilter;
}): ReactNode {
  const { data: deviceCount, isError } = useDeviceCount(filter);
  const placeholder = isError ? 'Counted when you send' : 'Counting devices…';
  return (
    <ListRow
      icon="grid-outline"
      title={
        deviceCount === undefined
          ? placeholder
          : formatCount(deviceCount, 'device')
      }
    />
  );
}
