import { hash, X509Certificate } from 'node:crypto';
import forge from 'node-forge';
import { ApiError, createInvalidInputError } from '../http/ApiError';
import { decodeDer, encodeDer, listChildren } from './der';
import {
  describeCertificate,
  describeIdentity,
  isRootCa,
  type CertificateDescription,
} from './describeCertificate';
import { convertPkcs12 } from './pkcs12/convertPkcs12';

const MAX_CERTIFICATE_COUNT = 20;
const PEM_BLOCK_PATTERN =
  /(?<=-----BEGIN ((?:TRUSTED |X509 )?CERTIFICATE|PKCS7|CMS)-----)[^-]*(?=-----END \1-----)/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const MAX_SEQUENCE_HEADER_BYTES = 5;
// The first field of each format: INTEGER 3, and the OID of signedData.
const PKCS12_FIRST_FIELD = Buffer.from('020103', 'hex');
const PKCS7_FIRST_FIELD = Buffer.from('06092a864886f70d010702', 'hex');

export interface ParsedCertificate extends CertificateDescription {
  /** What tablets install: the DER certificate or a PKCS#12 file. */
  content: Buffer;
  /**
   * Equal for duplicates. An identity is compared by its uploaded file, because another export of
   * it can have another password.
   */
  source_sha256: string;
}

function createContentError(message: string): ApiError {
  return createInvalidInputError({ content_base64: message });
}

function hasFirstField(der: Buffer, field: Buffer): boolean {
  return der
    .subarray(0, MAX_SEQUENCE_HEADER_BYTES + field.length)
    .includes(field);
}

function decodePem(text: string): Buffer[] {
  if (text.includes('PRIVATE KEY-----')) {
    throw createContentError(
      'This holds a private key. Remove the key, or add both as a PKCS#12 file.',
    );
  }
  if (
    text.split('-----BEGIN ').length !==
    text.split(/-----END [^-]+-----/).length
  ) {
    throw createContentError(
      'A certificate in this file is cut off. Include its BEGIN CERTIFICATE and END CERTIFICATE lines.',
    );
  }
  const base64Blocks = text.match(PEM_BLOCK_PATTERN) ?? [];
  return base64Blocks.map(block => Buffer.from(block, 'base64'));
}

function decodePkcs7(der: Buffer): Buffer[] {
  const [, content] = listChildren(decodeDer(der));
  const [signedData] = listChildren(content);
  const certificates = listChildren(signedData).find(
    ({ tagClass, type }) =>
      tagClass === forge.asn1.Class.CONTEXT_SPECIFIC && type === 0,
  );
  return listChildren(certificates).map(encodeDer);
}

function parseCertificates(content: Buffer): ParsedCertificate[] {
  // A block's label is not trusted: Windows labels PKCS#7 as CERTIFICATE.
  const derBlocks = (
    content.includes('-----BEGIN ') ? decodePem(content.toString()) : [content]
  ).flatMap(der =>
    hasFirstField(der, PKCS7_FIRST_FIELD) ? decodePkcs7(der) : [der],
  );
  if (derBlocks.length === 0) {
    throw createContentError('This file holds no certificate');
  }
  if (derBlocks.length > MAX_CERTIFICATE_COUNT) {
    throw createContentError(
      `This file holds ${derBlocks.length} certificates. Add at most ${MAX_CERTIFICATE_COUNT} at a time.`,
    );
  }
  const certificatesByFingerprint = new Map(
    derBlocks
      .map(der => new X509Certificate(der))
      .map(certificate => [certificate.fingerprint256, certificate]),
  );
  return [...certificatesByFingerprint.values()]
    .map(certificate => ({
      ...describeCertificate(certificate),
      content: certificate.raw,
      source_sha256: hash('sha256', certificate.raw),
    }))
    .toSorted(
      (first, second) => Number(isRootCa(second)) - Number(isRootCa(first)),
    );
}

async function parseIdentity(
  uploadedContent: Buffer,
  password: string,
): Promise<ParsedCertificate> {
  if (!PRINTABLE_ASCII_PATTERN.test(password)) {
    throw createInvalidInputError({
      password:
        'Tablets cannot use a password with accents or signs such as £. Export the file again with another password.',
    });
  }
  const { certificate, content } = await convertPkcs12(
    uploadedContent,
    password,
  );
  if (password === '') {
    throw createContentError(
      'Tablets cannot install a PKCS#12 file that has no password. Export it again with one.',
    );
  }
  const description = describeIdentity(certificate);
  if (description.key_type === null) {
    throw createContentError(
      'Tablets need an RSA key, or an ECDSA key on P-256, P-384 or P-521',
    );
  }
  return {
    ...description,
    content,
    source_sha256: hash('sha256', uploadedContent),
  };
}

/**
 * Returns the certificates of a PEM, DER or PKCS#7 file, roots first, or the identity of a PKCS#12
 * file. Throws a field error that names what is wrong with the file.
 */
export async function parseCertificateFile(
  content: Buffer,
  password: string,
): Promise<ParsedCertificate[]> {
  if (hasFirstField(content, PKCS12_FIRST_FIELD)) {
    return [await parseIdentity(content, password)];
  }
  try {
    return parseCertificates(content);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createContentError(
          'This is not a readable PEM, DER, PKCS#7 or PKCS#12 certificate',
        );
  }
}
