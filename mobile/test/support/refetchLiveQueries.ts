import { LIVE_INTERVAL_MS } from '../../src/queries/useLiveQuery';
import { actAndFlush } from './actAndFlush';

/** Needs fake timers. */
export function refetchLiveQueries() {
  return actAndFlush(() => jest.advanceTimersByTime(LIVE_INTERVAL_MS));
}
