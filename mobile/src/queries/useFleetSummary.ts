import { useIsFocused } from '@react-navigation/native';
import type { FleetSummary } from '@tabard/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getFleetSummary } from '../api/devices';
import { useApi } from '../context/SessionContext';
import { queryKeys } from './queryKeys';
import { FLEET_INTERVAL_MS, useLiveInterval } from './useLiveInterval';

/** Refetches when its screen regains focus, as the device list does, so that their counts agree. */
export function useFleetSummary(): UseQueryResult<FleetSummary> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.fleetSummary,
    queryFn: () => getFleetSummary(api),
    enabled: useIsFocused(),
    refetchInterval: useLiveInterval(FLEET_INTERVAL_MS),
  });
}
