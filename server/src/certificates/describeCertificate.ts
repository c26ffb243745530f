import type { X509Certificate } from 'node:crypto';
import type { Certificate } from '@tabard/contract';
import forge from 'node-forge';
import { decodeDer, listChildren } from './der';

const ALT_NAME_PATTERN = /(?:^|, )(?:DNS|email|IP Address):([^",]+)(?:,|$)/;
const EC_KEY_TYPES: Partial<Record<string, Certificate['key_type']>> = {
  prime256v1: 'ECDSA256',
  secp384r1: 'ECDSA384',
  secp521r1: 'ECDSA521',
};

export interface CertificateDescription extends Pick<
  Certificate,
  | 'type'
  | 'subject'
  | 'issuer'
  | 'fingerprint'
  | 'is_intermediate_ca'
  | 'key_type'
  | 'alt_name'
  | 'valid_from'
  | 'expires_at'
> {
  common_name: string | null;
}

/** Node puts each attribute on its own line, escapes it as RFC 2253 does, and returns undefined for an empty name. */
function listAttributes(distinguishedName: string = ''): string[] {
  return distinguishedName.replace(/\\([,+"\\<>;# ])/g, '$1').split('\n');
}

/** X.509 version 1 has no version field and no extensions, so nothing marks such a root as a CA. */
function isVersion1(certificate: X509Certificate): boolean {
  const [tbsCertificate] = listChildren(decodeDer(certificate.raw));
  const [firstField] = listChildren(tbsCertificate);
  return firstField?.tagClass === forge.asn1.Class.UNIVERSAL;
}

export function describeCertificate(
  certificate: X509Certificate,
): CertificateDescription {
  const isSelfIssued = certificate.subject === certificate.issuer;
  const isCa = certificate.ca || (isSelfIssued && isVersion1(certificate));
  const subjectAttributes = listAttributes(certificate.subject);
  const commonName = subjectAttributes.findLast(text => text.startsWith('CN='));
  return {
    type: isCa ? 'ca_certificate' : 'leaf_certificate',
    is_intermediate_ca: isCa && !isSelfIssued,
    subject: subjectAttributes.join(', '),
    issuer: listAttributes(certificate.issuer).join(', '),
    common_name: commonName?.slice('CN='.length) || null,
    fingerprint: certificate.fingerprint256,
    key_type: null,
    alt_name: null,
    valid_from: new Date(certificate.validFrom).toISOString(),
    expires_at: new Date(certificate.validTo).toISOString(),
  };
}

/** `key_type` is null for an algorithm that tablets do not support. */
export function describeIdentity(
  certificate: X509Certificate,
): CertificateDescription {
  const { asymmetricKeyType, asymmetricKeyDetails } = certificate.publicKey;
  const ecKeyType = EC_KEY_TYPES[asymmetricKeyDetails?.namedCurve ?? ''];
  return {
    ...describeCertificate(certificate),
    type: 'pkcs12',
    is_intermediate_ca: false,
    key_type: asymmetricKeyType === 'rsa' ? 'RSA' : (ecKeyType ?? null),
    alt_name: certificate.subjectAltName?.match(ALT_NAME_PATTERN)?.[1] ?? null,
  };
}

export function isRootCa({
  type,
  is_intermediate_ca,
}: CertificateDescription): boolean {
  return type === 'ca_certificate' && !is_intermediate_ca;
}
