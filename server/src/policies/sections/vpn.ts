import {
  getAndroidVpnLimit,
  VPN_SECRET_MESSAGE,
  type AndroidProfileFile,
  type PayloadPrompt,
  type PolicyInput,
} from '@tabard/contract';
import type { PlistValue } from 'plist';
import { createInvalidInputError } from '../../http/ApiError';
import { buildAndroidIdentity, getIdentityName } from './identity';
import type {
  PolicySection,
  RenderContext,
  VpnSettings,
} from './PolicySection';

type PlistKeys = Record<string, PlistValue>;

/** An omitted secret is the stored one, unless an identity certificate takes its place. */
export function resolveVpn(
  vpn: NonNullable<PolicyInput['vpn']>,
  storedVpn?: VpnSettings | null,
): VpnSettings {
  const storedSecret = vpn.identity_cert_id
    ? null
    : (storedVpn?.shared_secret ?? null);
  const { shared_secret = storedSecret } = vpn;
  if (shared_secret !== null && vpn.ca_cert_id !== null) {
    throw createInvalidInputError({ 'vpn.shared_secret': VPN_SECRET_MESSAGE });
  }
  return { ...vpn, shared_secret };
}

/**
 * Empty by default, which makes each tablet choose its own. A gateway drops a connection when
 * another one presents the same identifier.
 */
function getLocalIdentifier(
  vpn: VpnSettings,
  { identity }: RenderContext,
): string {
  return vpn.local_identifier ?? (identity ? getIdentityName(identity) : '');
}

/** iPadOS assumes RSA, and takes `CertificateType` only together with the issuer's name. */
function buildCertificateTypeKeys({ ca, identity }: RenderContext): PlistKeys {
  if (!identity?.key_type || identity.key_type === 'RSA') {
    return {};
  }
  if (!ca?.common_name) {
    throw createInvalidInputError({
      'vpn.ca_cert_id':
        "With an ECDSA identity, iPads need the CA that issued the server's certificate",
    });
  }
  return { CertificateType: identity.key_type };
}

/** Without a certificate or a secret, the user signs in with a name and a password (EAP). */
function buildAuthenticationKeys(
  vpn: VpnSettings,
  context: RenderContext,
): PlistKeys {
  if (context.identity) {
    return {
      AuthenticationMethod: 'Certificate',
      PayloadCertificateUUID: context.identity.payloadUuid,
      ExtendedAuthEnabled: 0,
      ...buildCertificateTypeKeys(context),
    };
  }
  return vpn.shared_secret === null
    ? { AuthenticationMethod: 'None', ExtendedAuthEnabled: 1 }
    : { AuthenticationMethod: 'SharedSecret', SharedSecret: vpn.shared_secret };
}

function buildIkev2Keys(vpn: VpnSettings, context: RenderContext): PlistKeys {
  const issuerName = context.ca?.common_name;
  return {
    RemoteAddress: vpn.server,
    RemoteIdentifier: vpn.remote_identifier ?? vpn.server,
    LocalIdentifier: getLocalIdentifier(vpn, context),
    // Without it, iPadOS does not ask the gateway for its certificate.
    ...(issuerName && { ServerCertificateIssuerCommonName: issuerName }),
    ...buildAuthenticationKeys(vpn, context),
  };
}

function buildIpsecKeys(vpn: VpnSettings): PlistKeys {
  return {
    RemoteAddress: vpn.server,
    AuthenticationMethod: 'SharedSecret',
    XAuthEnabled: 1,
    // Apple's schema types this key as data here and as a string for IKEv2.
    ...(vpn.shared_secret !== null && {
      SharedSecret: Buffer.from(vpn.shared_secret),
    }),
    // IPSec's LocalIdentifier is an optional group name.
    ...(vpn.local_identifier !== null && {
      LocalIdentifier: vpn.local_identifier,
      LocalIdentifierType: 'KeyID',
    }),
  };
}

function buildAndroidProfile(
  vpn: VpnSettings,
  context: RenderContext,
): AndroidProfileFile {
  const { ca, identity } = context;
  return {
    type: 'vpn',
    vpn_type: vpn.type,
    server: vpn.server,
    remote_identifier: vpn.remote_identifier ?? vpn.server,
    local_identifier: getLocalIdentifier(vpn, context),
    ...(ca && { ca_certificate: ca.content.toString('base64') }),
    ...(identity && { identity: buildAndroidIdentity(identity) }),
    ...(!ca && !identity && { shared_secret: vpn.shared_secret }),
  };
}

function listPrompts(vpn: VpnSettings): PayloadPrompt[] {
  if (vpn.identity_cert_id !== null) {
    return ['certificate_password'];
  }
  return vpn.type === 'IPSec' || vpn.shared_secret === null ? ['login'] : [];
}

export const VPN_SECTION: PolicySection<VpnSettings> = {
  getSettings: policy => policy.vpn,
  findCertificateIds: ({ vpn }) => vpn && { path: 'vpn', ids: vpn },
  render: (vpn, context) => ({
    subject: vpn.server,
    prompts: listPrompts(vpn),
    ios: {
      PayloadType: 'com.apple.vpn.managed',
      UserDefinedName: context.policyName,
      VPNType: vpn.type,
      [vpn.type]:
        vpn.type === 'IKEv2'
          ? buildIkev2Keys(vpn, context)
          : buildIpsecKeys(vpn),
    },
    android: buildAndroidProfile(vpn, context),
    isSupportedOnAndroid:
      getAndroidVpnLimit(vpn.type, context.identity) === null,
  }),
};
