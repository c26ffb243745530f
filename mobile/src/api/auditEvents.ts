import {
  auditEventSchema,
  buildPageSchema,
  type AuditEvent,
  type AuditListQuery,
  type Page,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { parseBody } from './responses';

export async function listAuditEvents(
  api: ApiClient,
  params: Partial<AuditListQuery>,
): Promise<Page<AuditEvent>> {
  const response = await api.get('/audit-events', { params });
  return parseBody(buildPageSchema(auditEventSchema), response);
}
