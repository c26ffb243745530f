import { useIsFocused } from '@react-navigation/native';
import {
  onlineManager,
  useQuery,
  type QueryStatus,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

export const LIVE_INTERVAL_MS = 10_000;
// Each failed refetch shows a toast.
const ERROR_INTERVAL_MS = 60_000;

interface LiveQueryOptions<Data, Selection> extends Pick<
  UseQueryOptions<Data, Error, Selection>,
  'queryKey' | 'queryFn' | 'select' | 'gcTime' | 'placeholderData'
> {
  enabled?: boolean;
}

/** The time until the next refetch. 0, which is none, while offline: reconnecting refetches. */
export function getLiveIntervalMs({
  state,
}: {
  state: { status: QueryStatus };
}): number {
  if (!onlineManager.isOnline()) {
    return 0;
  }
  return state.status === 'error' ? ERROR_INTERVAL_MS : LIVE_INTERVAL_MS;
}

/**
 * The console's one freshness rule, which `usePagedList` shares. While its screen is focused, a query is
 * refetched at an interval, after any write, on foreground and on reconnect. It is also refetched on regaining focus.
 */
export function useLiveQuery<Data, Selection = Data>({
  enabled = true,
  ...options
}: LiveQueryOptions<Data, Selection>): UseQueryResult<Selection> {
  const isFocused = useIsFocused();
  return useQuery({
    ...options,
    enabled: enabled && isFocused,
    refetchInterval: getLiveIntervalMs,
  });
}
