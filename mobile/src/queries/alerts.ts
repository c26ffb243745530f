import type { AdminAlert, AlertPage } from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { listAlerts, markAlertRead, markAllAlertsRead } from '../api/alerts';
import { useApi } from '../context/SessionContext';
import { buildLatestAlertsQuery } from './polling';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useAlertList(): PagedList<AdminAlert, AlertPage> {
  const api = useApi();
  return usePagedList(['alertList'], cursor => listAlerts(api, { cursor }));
}

export function useUnreadAlertCount(): UseQueryResult<number> {
  const { queryKey, queryFn } = buildLatestAlertsQuery(useApi());
  return useLiveQuery({ queryKey, queryFn, select: page => page.unread_count });
}

export function useMarkAlertRead(): Write<string> {
  return useWrite(markAlertRead);
}

export function useMarkAllAlertsRead(): Write {
  return useWrite(markAllAlertsRead);
}
