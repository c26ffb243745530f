import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useSession, useSessionActions } from '../context/SessionContext';
import {
  buildLatestAlertsQuery,
  POLLING_OPTIONS,
  SESSION_QUERY_KEY,
} from '../queries/polling';
import type { Connection } from '../session/SessionState';
import type { Agent } from '../sync/agent';

/** Starts check-ins from an effect, so that screens render from the cache before any request. */
function CheckinScheduler({ agent }: { agent: Agent }): null {
  useEffect(() => agent.startSchedule(), [agent]);
  return null;
}

function AlertPoller({ connection }: { connection: Connection }): null {
  const { api, notifyAlerts } = connection;
  const { data: page } = useQuery({
    ...buildLatestAlertsQuery(api),
    ...POLLING_OPTIONS,
  });

  useEffect(() => {
    if (page) {
      void notifyAlerts(page);
    }
  }, [notifyAlerts, page]);

  return null;
}

/**
 * Runs at launch, on foreground and when invalidated. It polls only while signed out:
 * beside check-ins, an interval would double a fleet's requests.
 */
function SessionRefresher(): null {
  const { status } = useSession();
  const { refreshSession } = useSessionActions();
  const isPolling = status !== 'signed_in';
  useQuery({
    queryKey: [...SESSION_QUERY_KEY, status],
    queryFn: () => refreshSession().then(() => null),
    refetchInterval: isPolling && POLLING_OPTIONS.refetchInterval,
    refetchOnReconnect: isPolling,
    retry: false,
  });
  return null;
}

/** The requests that no screen makes. */
export function ScheduledTasks(): ReactNode {
  const session = useSession();
  const isSignedIn = session.status === 'signed_in';
  return (
    <>
      {isSignedIn && session.connection.agent && (
        <CheckinScheduler agent={session.connection.agent} />
      )}
      {isSignedIn && session.isAdmin && (
        <AlertPoller connection={session.connection} />
      )}
      <SessionRefresher />
    </>
  );
}
