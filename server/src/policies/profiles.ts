import { isDeepStrictEqual } from 'node:util';
import type { AndroidProfile } from '@tabard/contract';
import {
  buildAppleCertificatePayload,
  type CertificateFile,
} from '../certificates/certificatePayloads';
import { createInvalidInputError } from '../http/ApiError';
import {
  buildPayloadName,
  type RenderedPayload,
} from '../payloads/payloadStorage';
import {
  getPayloadUuid,
  renderMobileconfig,
} from '../payloads/renderMobileconfig';
import { MAIL_SECTION } from './sections/mail';
import { PASSCODE_SECTION } from './sections/passcode';
import type {
  CertificateIds,
  PolicyFields,
  PolicySection,
} from './sections/PolicySection';
import { VPN_SECTION } from './sections/vpn';
import { WIFI_SECTION } from './sections/wifi';

type SectionType = AndroidProfile['type'];

const POLICY_SECTIONS: Record<SectionType, PolicySection<object>> = {
  passcode: PASSCODE_SECTION,
  wifi: WIFI_SECTION,
  mail: MAIL_SECTION,
  vpn: VPN_SECTION,
};
const SECTION_TYPES = Object.keys(POLICY_SECTIONS) as SectionType[];

function listSectionCertificateIds(policy: PolicyFields): CertificateIds[] {
  return Object.values(POLICY_SECTIONS).flatMap(
    section => section.findCertificateIds?.(policy)?.ids ?? [],
  );
}

/** The certificates that `policy` delivers by themselves or inside a profile. */
export function listCertificateIds(policy: PolicyFields): string[] {
  const embeddedIds = listSectionCertificateIds(policy)
    .flatMap(ids => [ids.ca_cert_id, ids.identity_cert_id])
    .filter(id => id !== null);
  return [...new Set([...policy.cert_ids, ...embeddedIds])];
}

export function mapCertificateIds(
  policy: PolicyFields,
  mapId: (id: string) => string,
): PolicyFields {
  const copy = structuredClone(policy);
  for (const ids of listSectionCertificateIds(copy)) {
    ids.ca_cert_id &&= mapId(ids.ca_cert_id);
    ids.identity_cert_id &&= mapId(ids.identity_cert_id);
  }
  return { ...copy, cert_ids: copy.cert_ids.map(mapId) };
}

/** A policy's name is not a setting, although some files show it. */
export function listUnchangedSections(
  oldPolicy: PolicyFields,
  newPolicy: PolicyFields,
): SectionType[] {
  return SECTION_TYPES.filter(type => {
    const section = POLICY_SECTIONS[type];
    return isDeepStrictEqual(
      section.getSettings(oldPolicy),
      section.getSettings(newPolicy),
    );
  });
}

/** Throws 422 for a certificate that is of the wrong type for its field. */
function getSectionCertificates(
  type: SectionType,
  policy: PolicyFields,
  certificates: readonly CertificateFile[],
): Record<'ca' | 'identity', CertificateFile | null> {
  const { path, ids } =
    POLICY_SECTIONS[type].findCertificateIds?.(policy) ?? {};
  const ca = certificates.find(({ id }) => id === ids?.ca_cert_id) ?? null;
  const identity =
    certificates.find(({ id }) => id === ids?.identity_cert_id) ?? null;
  if (ca && ca.type !== 'ca_certificate') {
    throw createInvalidInputError({
      [`${path}.ca_cert_id`]: 'Choose a CA certificate',
    });
  }
  if (identity && identity.key_type === null) {
    throw createInvalidInputError({
      [`${path}.identity_cert_id`]:
        identity.type === 'pkcs12'
          ? 'This certificate is from before Tabard 1.1. Add its file again, and choose the new one.'
          : 'Choose an identity certificate (a PKCS#12 file)',
    });
  }
  return { ca, identity };
}

function renderProfile(
  type: SectionType,
  policyId: string,
  policy: PolicyFields,
  certificates: readonly CertificateFile[],
): RenderedPayload | null {
  const section = POLICY_SECTIONS[type];
  const settings = section.getSettings(policy);
  if (!settings) {
    return null;
  }
  const identifier = `com.tabard.policy.${policyId}.${type}`;
  const { ca, identity } = getSectionCertificates(type, policy, certificates);
  const { ios, android, ...profile } = section.render(settings, {
    policyName: policy.name,
    ca: ca && { ...ca, payloadUuid: getPayloadUuid(identifier, 'ca') },
    identity: identity && {
      ...identity,
      payloadUuid: getPayloadUuid(identifier, 'identity'),
    },
  });
  const name = buildPayloadName(type, profile.subject);
  const expiryTimes = [ca, identity].flatMap(
    certificate => certificate?.expires_at ?? [],
  );
  return {
    ...profile,
    kind: 'profile',
    type,
    name,
    is_intermediate_ca: false,
    embedded_identity_name: identity?.name,
    expires_at: expiryTimes.toSorted()[0] ?? null,
    contents: {
      ios: renderMobileconfig(identifier, name, {
        payload: ios,
        ...(ca && { ca: buildAppleCertificatePayload(ca) }),
        ...(identity && { identity: buildAppleCertificatePayload(identity) }),
      }),
      android: Buffer.from(JSON.stringify(android)),
    },
  };
}

/** Renders one profile for each section of `policy`. `certificates` holds those that it refers to. */
export function renderProfiles(
  policyId: string,
  policy: PolicyFields,
  certificates: readonly CertificateFile[],
): RenderedPayload[] {
  return SECTION_TYPES.flatMap(
    type => renderProfile(type, policyId, policy, certificates) ?? [],
  );
}
