import {
  buildPageSchema,
  certificateSchema,
  type Certificate,
  type NewCertificate,
  type Page,
  type PageQuery,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function listCertificates(
  api: ApiClient,
  params: Partial<PageQuery>,
): Promise<Page<Certificate>> {
  const response = await api.get('/certificates', { params });
  return parseBody(buildPageSchema(certificateSchema), response);
}

export async function createCertificate(
  api: ApiClient,
  certificate: NewCertificate,
): Promise<Certificate> {
  const response = await api.post('/certificates', certificate);
  return parseBody(certificateSchema, response);
}

export async function deleteCertificate(
  api: ApiClient,
  certificateId: string,
): Promise<void> {
  const response = await api.delete(`/certificates/${certificateId}`);
  assertNoContent(response);
}
