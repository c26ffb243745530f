import { useIsFocused } from '@react-navigation/native';
import { useIsOnline } from '../hooks/useIsOnline';
import type { RefetchInterval } from './usePagedList';

export const LIVE_INTERVAL_MS = 10_000;
/** For queries that scan the whole fleet. */
export const FLEET_INTERVAL_MS = 30_000;
// Each failed refetch shows a toast.
const ERROR_INTERVAL_MS = 60_000;

/** Keeps a query current while its screen is focused. The query client pauses it in the background. */
export function useLiveInterval(
  intervalMs = LIVE_INTERVAL_MS,
): RefetchInterval {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return query => {
    if (!isFocused || !isOnline) {
      return false;
    }
    return query.state.status === 'error' ? ERROR_INTERVAL_MS : intervalMs;
  };
}
