import { useIsFocused } from '@react-navigation/native';
import {
  MAX_PAGE_SIZE,
  type DeviceListItem,
  type DeviceListQuery,
} from '@tabard/contract';
import { listDevices } from '../api/devices';
import { useApi } from '../context/SessionContext';
import { queryKeys } from './queryKeys';
import { FLEET_INTERVAL_MS, useLiveInterval } from './useLiveInterval';
import { usePagedList, type PagedList } from './usePagedList';

export function useDeviceList(
  query: Partial<DeviceListQuery>,
): PagedList<DeviceListItem> {
  const api = useApi();
  const isFocused = useIsFocused();
  return usePagedList(
    queryKeys.deviceList(query),
    // The first page is small so that it appears quickly. Larger ones keep a refetch to few requests.
    cursor =>
      listDevices(api, {
        ...query,
        cursor,
        limit: cursor ? MAX_PAGE_SIZE : undefined,
      }),
    {
      // Mutations on other screens then cause one refetch, on return.
      isEnabled: isFocused,
      refetchInterval: useLiveInterval(FLEET_INTERVAL_MS),
      shouldKeepPreviousItems: true,
    },
  );
}
