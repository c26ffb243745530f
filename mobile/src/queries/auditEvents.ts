import type { AuditEvent, AuditFilter } from '@tabard/contract';
import { listAuditEvents } from '../api/auditEvents';
import { useApi } from '../context/SessionContext';
import { useCsvExport } from './useCsvExport';
import { usePagedList, type PagedList } from './usePagedList';

export function useAuditEventList(filter: AuditFilter): PagedList<AuditEvent> {
  const api = useApi();
  return usePagedList(['auditEventList', filter], cursor =>
    listAuditEvents(api, { ...filter, cursor }),
  );
}

export function useExportAuditEvents(
  filter: AuditFilter,
  fileName: string,
): () => Promise<void> {
  const exportCsv = useCsvExport();
  return () =>
    exportCsv({ url: '/audit-events/export', params: filter, fileName });
}
