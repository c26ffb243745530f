import { useIsFocused } from '@react-navigation/native';
import type { DeviceFilter } from '@tabard/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { countDevices } from '../api/devices';
import { useApi } from '../context/SessionContext';
import { queryKeys } from './queryKeys';
import { FLEET_INTERVAL_MS, useLiveInterval } from './useLiveInterval';

/** Never holds the count of a previous filter, because bulk actions are confirmed with it. */
export function useDeviceCount(filter: DeviceFilter): UseQueryResult<number> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.deviceCount(filter),
    queryFn: () => countDevices(api, filter),
    select: response => response.device_count,
    enabled: useIsFocused(),
    refetchInterval: useLiveInterval(FLEET_INTERVAL_MS),
  });
}
