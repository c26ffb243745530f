import type {
  CommandState,
  DeviceFilter,
  DeviceListQuery,
  DeviceTarget,
} from '@tabard/contract';
import type { QueryKey } from '@tanstack/react-query';

/** A `…List` key holds pages, so it is used only with `usePagedList`. */
export const queryKeys = {
  deviceList: (query: Partial<DeviceListQuery>): QueryKey => [
    'deviceList',
    query,
  ],
  deviceCount: (filter: DeviceFilter): QueryKey => ['deviceCount', filter],
  fleetSummary: ['fleetSummary'],
  device: (deviceId: string): QueryKey => ['device', deviceId],
  commandList: (deviceId: string, state?: CommandState): QueryKey => [
    'commandList',
    deviceId,
    state,
  ],
  eventList: (deviceId: string): QueryKey => ['eventList', deviceId],
  complianceHistoryList: (deviceId: string): QueryKey => [
    'complianceHistoryList',
    deviceId,
  ],
  enrollmentList: (deviceId: string): QueryKey => ['enrollmentList', deviceId],
  retirementPreview: (target: DeviceTarget): QueryKey => [
    'retirementPreview',
    target,
  ],
  policyList: ['policyList'],
  policy: (policyId: string): QueryKey => ['policy', policyId],
  certificateList: ['certificateList'],
  enrollmentCodeList: ['enrollmentCodeList'],
  sentMessageList: ['sentMessageList'],
  memberList: (search: string): QueryKey => ['memberList', search],
  alertList: ['alertList'],
  manualSettings: (payloadId: string): QueryKey => [
    'manualSettings',
    payloadId,
  ],
};
