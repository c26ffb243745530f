import type { DeviceFilter } from '@tabard/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { countDevices } from '../../../api/devices';
import { ListRow } from '../../../components/rows/ListRow';
import { useApi } from '../../../context/SessionContext';
import { queryKeys } from '../../../queries/queryKeys';
import { formatCount } from '../../../utils/formatNumber';

export function FilterCountRow({
  filter,
}: {
  filter: DeviceFilter;
}): ReactNode {
  const api = useApi();
  const { data, isError } = useQuery({
    queryKey: queryKeys.deviceCount(filter),
    queryFn: () => countDevices(api, filter),
  });
  const placeholder = isError ? 'Counted when you send' : 'Counting devices…';
  return (
    <ListRow
      icon="grid-outline"
      title={data ? formatCount(data.device_count, 'device') : placeholder}
    />
  );
}
