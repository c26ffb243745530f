import type {
  ComplianceHistoryEntry,
  DeviceEnrollment,
  DeviceEvent,
} from '@tabard/contract';
import {
  listComplianceHistory,
  listDeviceEnrollments,
  listDeviceEvents,
} from '../api/deviceHistory';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';

export function useDeviceEventList(
  deviceId: string,
  isEnabled: boolean,
): PagedList<DeviceEvent> {
  const api = useApi();
  return usePagedList(
    ['deviceEventList', deviceId],
    cursor => listDeviceEvents(api, deviceId, { cursor }),
    { isEnabled },
  );
}

export function useComplianceHistory(
  deviceId: string,
  isEnabled: boolean,
): PagedList<ComplianceHistoryEntry> {
  const api = useApi();
  return usePagedList(
    ['complianceHistoryList', deviceId],
    cursor => listComplianceHistory(api, deviceId, { cursor }),
    { isEnabled },
  );
}

export function useEnrollmentList(
  deviceId: string,
  isEnabled: boolean,
): PagedList<DeviceEnrollment> {
  const api = useApi();
  return usePagedList(
    ['enrollmentList', deviceId],
    cursor => listDeviceEnrollments(api, deviceId, { cursor }),
    { isEnabled },
  );
}
