import {
  buildPageSchema,
  enrollmentCodeSchema,
  type EnrollmentCode,
  type NewEnrollmentCode,
  type Page,
  type PageQuery,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { parseBody } from './responses';

export async function listEnrollmentCodes(
  api: ApiClient,
  params: Partial<PageQuery>,
): Promise<Page<EnrollmentCode>> {
  const response = await api.get('/enrollment-codes', { params });
  return parseBody(buildPageSchema(enrollmentCodeSchema), response);
}

export async function createEnrollmentCode(
  api: ApiClient,
  newCode: NewEnrollmentCode,
): Promise<EnrollmentCode> {
  const response = await api.post('/enrollment-codes', newCode);
  return parseBody(enrollmentCodeSchema, response);
}

export async function revokeEnrollmentCode(
  api: ApiClient,
  code: string,
): Promise<EnrollmentCode> {
  const response = await api.post(`/enrollment-codes/${code}/revoke`);
  return parseBody(enrollmentCodeSchema, response);
}
