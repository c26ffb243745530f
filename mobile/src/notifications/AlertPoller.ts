import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buildLatestAlertsQuery, POLLING_OPTIONS } from '../queries/polling';
import type { Connection } from '../session/SessionState';
import { logError } from '../utils/logError';

export function AlertPoller({ connection }: { connection: Connection }): null {
  const { api, notifyAlerts } = connection;
  const { data: page } = useQuery({
    ...buildLatestAlertsQuery(api),
    ...POLLING_OPTIONS,
  });

  useEffect(() => {
    if (page) {
      notifyAlerts(page).catch(logError);
    }
  }, [notifyAlerts, page]);

  return null;
}
