import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getDevice } from '../../../api/devices';
import { ListRow } from '../../../components/rows/ListRow';
import { useApi } from '../../../context/SessionContext';
import { queryKeys } from '../../../queries/queryKeys';
import { formatCount } from '../../../utils/formatNumber';
import { formatSelection } from '../../../utils/formatSelection';

/** Each name takes a request, because a target carries only ids. */
const NAMED_DEVICE_COUNT = 2;

interface SelectedDevicesRowProps {
  deviceIds: string[];
  onPress: () => void;
}

export function SelectedDevicesRow({
  deviceIds,
  onPress,
}: SelectedDevicesRowProps): ReactNode {
  const api = useApi();
  const namedDevices = useQueries({
    queries: deviceIds.slice(0, NAMED_DEVICE_COUNT).map(deviceId => ({
      queryKey: queryKeys.device(deviceId),
      queryFn: () => getDevice(api, deviceId),
    })),
  }).flatMap(query => query.data ?? []);
  const hasSelection = deviceIds.length > 0;
  return (
    <ListRow
      icon="tablet-portrait-outline"
      title={
        hasSelection
          ? formatCount(deviceIds.length, 'device')
          : 'Choose devices'
      }
      subtitle={hasSelection && formatSelection(deviceIds, namedDevices)}
      numberOfLines={1}
      onPress={onPress}
    />
  );
}
