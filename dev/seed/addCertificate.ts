import type { Certificate } from '@tabard/contract';
import { generateCertificatePem } from '@tabard/server/test/support/generateCertificatePem';
import type { ApiClient } from '../simulation/ApiClient';

interface CertificateOptions {
  name: string;
  expiresAt: Date;
  isCa: boolean;
}

/** Generates a self-signed certificate and uploads it. */
export function addCertificate(
  adminClient: ApiClient,
  { name, expiresAt, isCa }: CertificateOptions,
): Promise<Certificate> {
  const pem = generateCertificatePem({ commonName: name, expiresAt, isCa });
  return adminClient.post('/certificates', { name, content_base64: btoa(pem) });
}
