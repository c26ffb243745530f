import type { ComplianceHistoryEntry, DeviceEvent } from '@tabard/contract';
import {
  listComplianceHistory,
  listDeviceEvents,
} from '../../../../api/deviceHistory';
import { useApi } from '../../../../context/SessionContext';
import { queryKeys } from '../../../../queries/queryKeys';
import { useLiveInterval } from '../../../../queries/useLiveInterval';
import { usePagedList, type PagedList } from '../../../../queries/usePagedList';

const HISTORY_SOURCES = {
  changes: { getQueryKey: queryKeys.eventList, listItems: listDeviceEvents },
  compliance: {
    getQueryKey: queryKeys.complianceHistoryList,
    listItems: listComplianceHistory,
  },
};

export type HistoryKind = keyof typeof HISTORY_SOURCES;
export type HistoryItem = DeviceEvent | ComplianceHistoryEntry;

export function isDeviceEvent(item: HistoryItem): item is DeviceEvent {
  return 'type' in item;
}

export function useHistoryList(
  deviceId: string,
  kind: HistoryKind,
  isEnabled: boolean,
): PagedList<HistoryItem> {
  const api = useApi();
  const { getQueryKey, listItems } = HISTORY_SOURCES[kind];
  return usePagedList<HistoryItem>(
    getQueryKey(deviceId),
    cursor => listItems(api, deviceId, { cursor }),
    { isEnabled, refetchInterval: useLiveInterval() },
  );
}
