import type { DeviceEnrollment } from '@tabard/contract';
import { listDeviceEnrollments } from '../../../../api/deviceHistory';
import { useApi } from '../../../../context/SessionContext';
import { queryKeys } from '../../../../queries/queryKeys';
import { useLiveInterval } from '../../../../queries/useLiveInterval';
import { usePagedList, type PagedList } from '../../../../queries/usePagedList';

export function useEnrollmentList(
  deviceId: string,
  isEnabled = true,
): PagedList<DeviceEnrollment> {
  const api = useApi();
  return usePagedList(
    queryKeys.enrollmentList(deviceId),
    cursor => listDeviceEnrollments(api, deviceId, { cursor }),
    { isEnabled, refetchInterval: useLiveInterval() },
  );
}
