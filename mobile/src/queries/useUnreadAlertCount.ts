import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { buildLatestAlertsQuery } from './polling';
import { FLEET_INTERVAL_MS, useLiveInterval } from './useLiveInterval';

export function useUnreadAlertCount(): UseQueryResult<number> {
  return useQuery({
    ...buildLatestAlertsQuery(useApi()),
    select: page => page.unread_count,
    refetchInterval: useLiveInterval(FLEET_INTERVAL_MS),
  });
}
