import { useOptionalAgent } from '../context/SessionContext';

/** Returns a function for the server's time in milliseconds. Before any check-in it is the tablet's. */
export function useServerClock(): () => number {
  return useOptionalAgent()?.getServerTimeMs ?? Date.now;
}
