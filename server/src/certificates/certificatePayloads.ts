import { getAndroidCertificateLimit, type Certificate } from '@tabard/contract';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { decryptBytes } from '../encryption/cipher';
import { createNotFoundError } from '../http/ApiError';
import {
  buildPayloadName,
  type RenderedPayload,
} from '../payloads/payloadStorage';
import {
  renderMobileconfig,
  type ApplePayload,
} from '../payloads/renderMobileconfig';
import { isRootCa, type CertificateDescription } from './describeCertificate';

export interface CertificateFile
  extends CertificateDescription, Pick<Certificate, 'id' | 'name'> {
  /** A DER certificate, or a PKCS#12 file whose password the tablet asks for. */
  content: Buffer;
}

function getApplePayloadType(certificate: CertificateFile): string {
  if (certificate.type === 'pkcs12') {
    return 'com.apple.security.pkcs12';
  }
  return isRootCa(certificate)
    ? 'com.apple.security.root'
    : 'com.apple.security.pkcs1';
}

export function buildAppleCertificatePayload(
  certificate: CertificateFile,
): ApplePayload {
  return {
    PayloadType: getApplePayloadType(certificate),
    PayloadDisplayName: buildPayloadName(certificate.type, certificate.name),
    PayloadContent: certificate.content,
  };
}

export function renderCertificate(
  certificate: CertificateFile,
): RenderedPayload {
  const { id, type, is_intermediate_ca, expires_at, content } = certificate;
  const name = buildPayloadName(type, certificate.name);
  const ios = renderMobileconfig(`com.tabard.certificate.${id}`, name, {
    payload: buildAppleCertificatePayload(certificate),
  });
  return {
    kind: 'certificate',
    type,
    name,
    subject: certificate.name,
    expires_at,
    is_intermediate_ca,
    prompts: type === 'pkcs12' ? ['certificate_password'] : [],
    contents: { ios, android: content },
    isSupportedOnAndroid: getAndroidCertificateLimit(certificate) === null,
  };
}

/** Throws 404 for an unknown or foreign id. */
export async function loadCertificateFiles(
  db: Database,
  encryptionKey: Buffer,
  orgId: string,
  certificateIds: readonly string[],
): Promise<CertificateFile[]> {
  // A certificate's Android payload is the certificate file itself.
  const rows = await db
    .selectFrom('certificates')
    .innerJoin('payloads', 'payloads.certificate_id', 'certificates.id')
    .innerJoin('payload_files', 'payload_files.file_path', 'payloads.file_path')
    .selectAll('certificates')
    .select('encrypted_content')
    .where('platform', '=', 'android')
    .where('certificates.org_id', '=', orgId)
    .where(matchAnyId('certificates.id', certificateIds))
    .execute();
  if (rows.length < new Set(certificateIds).size) {
    throw createNotFoundError('Certificate');
  }
  return rows.map(({ encrypted_content, ...certificate }) => ({
    ...certificate,
    content: decryptBytes(encryptionKey, encrypted_content),
  }));
}
