import { FAILURE_REASON_LABELS, type Payload } from '@tabard/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { downloadPayload } from './downloadPayload';
import { listManualSettings, type ManualSetting } from './manualSettings';

export function useManualSettings(
  payload: Payload,
): UseQueryResult<ManualSetting[]> {
  const api = useApi();
  const { fileDownloader } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['manualSettings', payload.id],
    async queryFn() {
      const content = await downloadPayload({ api, fileDownloader }, payload);
      if (content?.type !== 'mail') {
        throw new ApiError('unavailable', FAILURE_REASON_LABELS.hash_mismatch);
      }
      return listManualSettings(content);
    },
    enabled: isOnline,
    // A payload file never changes.
    staleTime: 'static',
  });
}
