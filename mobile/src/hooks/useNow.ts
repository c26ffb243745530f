import { useEffect, useReducer } from 'react';
import { useServerClock } from './useServerClock';

const REFRESH_INTERVAL_MS = 30_000;

/** The server's time in milliseconds. Re-renders the caller so that relative times stay current. */
export function useNow(): number {
  const getServerTimeMs = useServerClock();
  const [, incrementTickCount] = useReducer(
    (tickCount: number) => tickCount + 1,
    0,
  );

  useEffect(() => {
    const timer = setInterval(incrementTickCount, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return getServerTimeMs();
}
