import type { Payload, PayloadType } from '@tabard/contract';

const MAX_BASE_NAME_LENGTH = 80;

interface FileFormat {
  extension: string;
  contentType: string;
}

const APPLE_FORMAT: FileFormat = {
  extension: 'mobileconfig',
  contentType: 'application/x-apple-aspen-config',
};
const JSON_FORMAT: FileFormat = {
  extension: 'json',
  contentType: 'application/json',
};
const ANDROID_FORMATS: Record<PayloadType, FileFormat> = {
  passcode: JSON_FORMAT,
  wifi: JSON_FORMAT,
  mail: JSON_FORMAT,
  vpn: JSON_FORMAT,
  ca_certificate: {
    extension: 'crt',
    contentType: 'application/x-x509-ca-cert',
  },
  leaf_certificate: { extension: 'crt', contentType: 'application/pkix-cert' },
  pkcs12: { extension: 'p12', contentType: 'application/x-pkcs12' },
};

export function getFileFormat({
  platform,
  type,
}: Pick<Payload, 'platform' | 'type'>): FileFormat {
  return platform === 'ios' ? APPLE_FORMAT : ANDROID_FORMATS[type];
}

/** Names the subject, because an Android user picks a certificate out of Downloads by file name. */
export function buildFileName(
  payload: Pick<Payload, 'platform' | 'type' | 'subject'>,
): string {
  const baseName = `${payload.type} ${payload.subject}`
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(word => word !== '')
    .join('-')
    .slice(0, MAX_BASE_NAME_LENGTH);
  return `${baseName}.${getFileFormat(payload).extension}`;
}
