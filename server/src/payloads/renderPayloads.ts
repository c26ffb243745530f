import {
  PAYLOAD_TYPE_LABELS,
  type Certificate,
  type Payload,
  type PayloadType,
  type PolicyInput,
} from '@tabard/contract';
import { buildApplePayload } from './buildApplePayload';
import { getProfileSubject, listProfileSettings } from './profileSettings';
import { renderMobileconfig } from './renderMobileconfig';

const APPLE_CERTIFICATE_TYPES: Record<Certificate['type'], string> = {
  ca_certificate: 'com.apple.security.root',
  leaf_certificate: 'com.apple.security.pkcs1',
  pkcs12: 'com.apple.security.pkcs12',
};

export interface RenderedPayload extends Pick<
  Payload,
  'kind' | 'type' | 'name' | 'subject'
> {
  contents: Record<Payload['platform'], Buffer>;
}

function buildPayloadName(type: PayloadType, subject: string): string {
  return `${PAYLOAD_TYPE_LABELS[type]} '${subject}'`;
}

/** Renders one profile for each section of `policy`, which must carry its secrets. */
export function renderProfiles(
  policyId: string,
  policy: PolicyInput,
): RenderedPayload[] {
  return listProfileSettings(policy).map(settings => {
    const { type } = settings;
    const subject = getProfileSubject(settings, policy.name);
    const name = buildPayloadName(type, subject);
    const ios = renderMobileconfig(
      `com.tabard.policy.${policyId}.${type}`,
      name,
      buildApplePayload(settings, policy.name),
    );
    const android = Buffer.from(JSON.stringify(settings));
    return { kind: 'profile', type, name, subject, contents: { ios, android } };
  });
}

/** `content` is a DER certificate or a PKCS#12 file, whose password the tablet asks for. */
export function renderCertificate(
  { id, type, name: subject }: Pick<Certificate, 'id' | 'type' | 'name'>,
  content: Buffer,
): RenderedPayload {
  const name = buildPayloadName(type, subject);
  const ios = renderMobileconfig(`com.tabard.certificate.${id}`, name, {
    PayloadType: APPLE_CERTIFICATE_TYPES[type],
    PayloadContent: content,
  });
  return {
    kind: 'certificate',
    type,
    name,
    subject,
    contents: { ios, android: content },
  };
}
