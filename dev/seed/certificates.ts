import type { Certificate } from '@tabard/contract';
import {
  generateCertificatePem,
  generatePkcs12Base64,
} from '@tabard/server/test/support/generateCertificatePem';
import type { ApiClient } from '../simulation/ApiClient';
import { TEST_PASSWORD } from './members';
import type { Timeline } from './Timeline';

interface DemoCertificate extends Pick<Certificate, 'type'> {
  issuerName?: string;
  startsInDays?: number;
  expiresInDays: number;
}

const CERTIFICATES = {
  'Alderway Root CA': { type: 'ca_certificate', expiresInDays: 1460 },
  'Alderway Issuing CA': {
    type: 'ca_certificate',
    issuerName: 'Alderway Root CA',
    expiresInDays: 730,
  },
  'Tablet VPN identity': { type: 'pkcs12', expiresInDays: 240 },
  'Ordering portal': { type: 'leaf_certificate', expiresInDays: 24 },
  'Ordering portal (renewed)': { type: 'leaf_certificate', expiresInDays: 389 },
  'Label print server CA': { type: 'ca_certificate', expiresInDays: -5 },
  'Supplier gateway CA': {
    type: 'ca_certificate',
    startsInDays: 60,
    expiresInDays: 610,
  },
} satisfies Record<string, DemoCertificate>;

export type CertificateIds = Record<keyof typeof CERTIFICATES, string>;

function generateFileBase64(
  name: string,
  { type, issuerName, startsInDays = -365, expiresInDays }: DemoCertificate,
  timeline: Timeline,
): string {
  const options = {
    commonName: name,
    issuerName,
    validFrom: timeline.getRelativeDate(startsInDays),
    expiresAt: timeline.getRelativeDate(expiresInDays),
  };
  return type === 'pkcs12'
    ? generatePkcs12Base64(
        { ...options, dnsName: 'tablets.example.com' },
        TEST_PASSWORD,
      )
    : btoa(
        generateCertificatePem({ ...options, isCa: type === 'ca_certificate' }),
      );
}

/** Generates the certificates and uploads them. */
export async function addCertificates(
  adminClient: ApiClient,
  timeline: Timeline,
): Promise<CertificateIds> {
  const entries = [];
  for (const [name, certificate] of Object.entries(CERTIFICATES)) {
    const { id } = await adminClient.post<Certificate>('/certificates', {
      name,
      content_base64: generateFileBase64(name, certificate, timeline),
      password: TEST_PASSWORD,
    });
    entries.push([name, id]);
  }
  return Object.fromEntries(entries);
}
