import type { AlertPage } from '@tabard/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { listAlerts } from '../api/alerts';
import type { ApiClient } from '../api/client';
import { CHECKIN_INTERVAL_MS } from '../sync/scheduler';

/** The key prefix of each query that runs without a screen. A manual check-in refetches them. */
export const POLLING_KEY = 'polling';

export const SESSION_QUERY_KEY = [POLLING_KEY, 'session'];

/** On mount, foreground and reconnect, and on an interval that pauses in the background. */
export const POLLING_OPTIONS = {
  refetchInterval: CHECKIN_INTERVAL_MS,
  retry: false,
} as const;

export function buildLatestAlertsQuery(
  api: ApiClient,
): UseQueryOptions<AlertPage> {
  return {
    queryKey: [POLLING_KEY, 'alerts'],
    queryFn: () => listAlerts(api, {}),
  };
}
