import {
  MAX_PAGE_SIZE,
  type AssetLink,
  type AssetStateChange,
  type AssetStateResult,
  type DeviceDetail,
  type DeviceFilter,
  type DeviceIds,
  type DeviceListItem,
  type DeviceListQuery,
  type DeviceTarget,
  type DeviceUpdate,
  type FleetSummary,
  type TargetPreview,
  type Usage,
  type UsageTotals,
} from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  changeAssetState,
  countDevices,
  declineUnenrollment,
  getDevice,
  getFleetSummary,
  linkAsset,
  listDeviceIds,
  listDevices,
  previewTarget,
  setDeviceUsage,
  updateDevice,
} from '../api/devices';
import { useApi } from '../context/SessionContext';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

/** The devices that `filter` matches, of which `list` holds the loaded pages. */
export interface DeviceMatches {
  filter: DeviceFilter;
  list: PagedList<DeviceListItem>;
  count: number;
}

export function useDeviceList(
  query: Partial<DeviceListQuery>,
  { shouldKeepPreviousItems = false } = {},
): PagedList<DeviceListItem> {
  const api = useApi();
  return usePagedList(
    ['deviceList', query],
    // The first page is small so that it appears quickly. Larger ones keep a refetch to few requests.
    cursor =>
      listDevices(api, {
        ...query,
        cursor,
        limit: cursor ? MAX_PAGE_SIZE : undefined,
      }),
    { shouldKeepPreviousItems },
  );
}

/** Never holds the count of a previous filter, because bulk actions are confirmed with it. */
export function useDeviceCount(filter: DeviceFilter): UseQueryResult<number> {
  const api = useApi();
  return useLiveQuery({
    queryKey: ['deviceCount', filter],
    queryFn: () => countDevices(api, filter),
    select: response => response.device_count,
  });
}

/** Returns a function that lists every match. A complete list needs no request, and yields exactly its rows. */
export function useMatchIdLoader({
  filter,
  list,
}: DeviceMatches): () => Promise<DeviceIds> {
  const api = useApi();
  return async () =>
    list.isComplete
      ? {
          device_count: list.items.length,
          device_ids: list.items.map(device => device.id),
        }
      : listDeviceIds(api, filter);
}

export function useTargetPreview(
  target: DeviceTarget,
): UseQueryResult<TargetPreview> {
  const api = useApi();
  return useLiveQuery({
    queryKey: ['targetPreview', target],
    queryFn: () => previewTarget(api, target),
  });
}

export function useFleetSummary(): UseQueryResult<FleetSummary> {
  const api = useApi();
  return useLiveQuery({
    queryKey: ['fleetSummary'],
    queryFn: () => getFleetSummary(api),
  });
}

export function useDevice(deviceId: string): UseQueryResult<DeviceDetail> {
  const api = useApi();
  return useLiveQuery({
    queryKey: ['device', deviceId],
    queryFn: () => getDevice(api, deviceId),
  });
}

export function useUpdateDevice(
  deviceId: string,
): Write<DeviceUpdate, DeviceDetail> {
  return useWrite((api, update, request_id) =>
    updateDevice(api, deviceId, { ...update, request_id }),
  );
}

export function useLinkAsset(deviceId: string): Write<AssetLink, DeviceDetail> {
  return useWrite((api, link, request_id) =>
    linkAsset(api, deviceId, { ...link, request_id }),
  );
}

export function useChangeAssetState(): Write<
  AssetStateChange,
  AssetStateResult
> {
  return useWrite((api, change, request_id) =>
    changeAssetState(api, { ...change, request_id }),
  );
}

export function useSetDeviceUsage(deviceId: string): Write<UsageTotals, Usage> {
  return useWrite((api, totals, requestId) =>
    setDeviceUsage(api, deviceId, totals, requestId),
  );
}

export function useDeclineUnenrollment(deviceId: string): Write {
  return useWrite((api, _input, requestId) =>
    declineUnenrollment(api, deviceId, requestId),
  );
}
