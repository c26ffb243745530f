import {
  buildPageSchema,
  certificateSchema,
  certificateUploadSchema,
  replacementResultSchema,
  type Certificate,
  type CertificateReplacement,
  type CertificateUpload,
  type NewCertificate,
  type Page,
  type PageQuery,
  type ReplacementResult,
} from '@tabard/contract';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function listCertificates(
  api: ApiClient,
  params: Partial<PageQuery>,
): Promise<Page<Certificate>> {
  const response = await api.get('/certificates', { params });
  return parseBody(buildPageSchema(certificateSchema), response);
}

export async function uploadCertificates(
  api: ApiClient,
  file: NewCertificate,
): Promise<CertificateUpload> {
  const response = await api.post('/certificates', file, {
    // The server can take 30 s to open a PKCS#12 file.
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(certificateUploadSchema, response);
}

export async function replaceCertificate(
  api: ApiClient,
  certificateId: string,
  replacement: CertificateReplacement,
): Promise<ReplacementResult> {
  const response = await api.post(
    `/certificates/${certificateId}/replace`,
    replacement,
    { timeout: BULK_REQUEST_TIMEOUT_MS },
  );
  return parseBody(replacementResultSchema, response);
}

export async function deleteCertificate(
  api: ApiClient,
  certificateId: string,
): Promise<void> {
  const response = await api.delete(`/certificates/${certificateId}`);
  assertNoContent(response);
}
