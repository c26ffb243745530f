import type { CertificateFile } from '../../certificates/certificatePayloads';

/** Gateways match a client's name against its subjectAltName. Neither platform can send a distinguished name. */
export function getIdentityName(identity: CertificateFile): string {
  return identity.alt_name ?? identity.common_name ?? identity.name;
}

export function buildAndroidIdentity(identity: CertificateFile): {
  name: string;
  pkcs12: string;
} {
  return {
    name: getIdentityName(identity),
    pkcs12: identity.content.toString('base64'),
  };
}
