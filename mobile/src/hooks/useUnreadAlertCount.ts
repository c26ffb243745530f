import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { buildLatestAlertsQuery } from '../queries/polling';

/** Reads what `AlertPoller` fetched, so it is 0 for an employee. */
export function useUnreadAlertCount(): number {
  const { data: page } = useQuery({
    ...buildLatestAlertsQuery(useApi()),
    enabled: false,
  });
  return page?.unread_count ?? 0;
}
