import {
  alertPageSchema,
  type AlertPage,
  type PageQuery,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function listAlerts(
  api: ApiClient,
  params: Partial<PageQuery>,
): Promise<AlertPage> {
  const response = await api.get('/alerts', { params });
  return parseBody(alertPageSchema, response);
}

export async function markAlertRead(
  api: ApiClient,
  alertId: string,
): Promise<void> {
  const response = await api.post(`/alerts/${alertId}/read`);
  assertNoContent(response);
}

export async function markAllAlertsRead(api: ApiClient): Promise<void> {
  const response = await api.post('/alerts/read-all');
  assertNoContent(response);
}
