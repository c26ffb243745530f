import { X509Certificate } from 'node:crypto';
import type { Certificate } from '@tabard/contract';
import { ApiError, createInvalidInputError } from '../http/ApiError';
import { readPkcs12 } from './pkcs12/readPkcs12';

const PEM_CERTIFICATE_PATTERN =
  /(?<=-----BEGIN CERTIFICATE-----)[^-]*(?=-----END CERTIFICATE-----)/g;
// A PKCS#12 file has INTEGER 3 directly after its SEQUENCE header of 2 to 5 bytes.
const PKCS12_VERSION = Buffer.from([0x02, 0x01, 0x03]);
const PKCS12_HEADER_BYTES = 8;

interface ParsedCertificate extends Pick<
  Certificate,
  'type' | 'subject' | 'issuer' | 'fingerprint' | 'expires_at'
> {
  /** What tablets install: the DER certificate, or the PKCS#12 file as it was uploaded. */
  content: Buffer;
}

function createContentError(message: string): ApiError {
  return createInvalidInputError({ content_base64: message });
}

function decodePem(text: string): Buffer {
  if (text.includes('PRIVATE KEY-----')) {
    throw createContentError(
      'This holds a private key. Remove the key, or add both as a PKCS#12 file.',
    );
  }
  const base64Blocks = text.match(PEM_CERTIFICATE_PATTERN);
  if (!base64Blocks) {
    throw createContentError(
      'This holds no certificate. Include the BEGIN CERTIFICATE and END CERTIFICATE lines.',
    );
  }
  if (base64Blocks.length > 1) {
    throw createContentError(
      `This holds ${base64Blocks.length} certificates. Add them one at a time.`,
    );
  }
  return Buffer.from(base64Blocks[0], 'base64');
}

/** Node puts each attribute on its own line, and returns undefined for an empty name. */
function formatDistinguishedName(name: string = ''): string {
  return name.replaceAll('\n', ', ');
}

function describeCertificate(
  certificate: X509Certificate,
): Omit<ParsedCertificate, 'type' | 'content'> {
  return {
    subject: formatDistinguishedName(certificate.subject),
    issuer: formatDistinguishedName(certificate.issuer),
    fingerprint: certificate.fingerprint256,
    expires_at: new Date(certificate.validTo).toISOString(),
  };
}

function decodeCertificateFile(content: Buffer): ParsedCertificate {
  const certificate = new X509Certificate(
    content.includes('-----BEGIN ') ? decodePem(content.toString()) : content,
  );
  return {
    ...describeCertificate(certificate),
    type: certificate.ca ? 'ca_certificate' : 'leaf_certificate',
    content: certificate.raw,
  };
}

/** Reads a PEM, DER or PKCS#12 file. Throws a field error that names what is wrong with it. */
export async function parseCertificate(
  content: Buffer,
  password: string,
): Promise<ParsedCertificate> {
  if (content.subarray(0, PKCS12_HEADER_BYTES).includes(PKCS12_VERSION)) {
    return {
      ...describeCertificate(await readPkcs12(content, password)),
      type: 'pkcs12',
      content,
    };
  }
  try {
    return decodeCertificateFile(content);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createContentError(
          'This is not a readable PEM, DER or PKCS#12 certificate',
        );
  }
}
