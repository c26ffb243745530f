import { useQuery } from '@tanstack/react-query';
import { useSession, useSessionActions } from '../context/SessionContext';
import { SESSION_QUERY_KEY } from '../queries/polling';

/** Runs at launch, on foreground and when invalidated. An interval would double a fleet's requests. */
export function SessionRefresher(): null {
  const { status } = useSession();
  const { refreshSession } = useSessionActions();
  useQuery({
    queryKey: [...SESSION_QUERY_KEY, status],
    queryFn: () => refreshSession().then(() => null),
    refetchOnReconnect: false,
    retry: false,
  });
  return null;
}
