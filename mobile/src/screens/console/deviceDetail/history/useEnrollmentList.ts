import type { DeviceEnrollment } from '@tabard/contract';
import { listDeviceEnrollments } from '../../../../api/deviceHistory';
import { useApi } from '../../../../context/SessionContext';
import { queryKeys } from '../../../../queries/queryKeys';
import { usePagedList, type PagedList } from '../../../../queries/usePagedList';
import { useLiveInterval } from '../useLiveInterval';

export function useEnrollmentList(
  deviceId: string,
): PagedList<DeviceEnrollment> {
  const api = useApi();
  return usePagedList(
    queryKeys.enrollmentList(deviceId),
    cursor => listDeviceEnrollments(api, deviceId, { cursor }),
    useLiveInterval(),
  );
}
