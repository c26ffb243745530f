import type { AndroidProfile } from '@tabard/contract';
import type { DialogResult, NetworkLogin } from '../services/PayloadInstaller';
import type { Services } from '../services/Services';

type WifiSettings = Extract<AndroidProfile, { type: 'wifi' }>;
type VpnSettings = Extract<AndroidProfile, { type: 'vpn' }>;

/** What the user typed. It goes to Android, and neither to storage nor to the server. */
interface Credentials {
  /** Ignored with a certificate, which names its holder. */
  username: string;
  password: string;
}

export type CredentialRequest = 'needs_login' | 'needs_certificate_password';
export type NetworkResult = DialogResult | CredentialRequest | 'wrong_password';

export interface NetworkContext {
  services: Services;
  credentials: Credentials | null;
}

/** Calls `installNetwork` unless the credentials are missing or do not open `identity`. */
async function installWithLogin(
  { services, credentials }: NetworkContext,
  identity: VpnSettings['identity'],
  installNetwork: (login: NetworkLogin) => Promise<DialogResult>,
): Promise<NetworkResult> {
  if (credentials === null) {
    return identity ? 'needs_certificate_password' : 'needs_login';
  }
  if (identity === null) {
    return installNetwork({ ...credentials, pkcs12Base64: null });
  }
  const { password } = credentials;
  const { name: username, pkcs12: pkcs12Base64 } = identity;
  return (await services.payloadInstaller.canOpenPkcs12(pkcs12Base64, password))
    ? installNetwork({ username, password, pkcs12Base64 })
    : 'wrong_password';
}

export function installWifi(
  context: NetworkContext,
  { ssid, security, is_hidden: isHidden, password, eap }: WifiSettings,
): Promise<NetworkResult> {
  const { payloadInstaller } = context.services;
  const network = { ssid, security, isHidden, password };
  if (eap === null) {
    return payloadInstaller.addWifiNetwork({ ...network, enterprise: null });
  }
  return installWithLogin(context, eap.identity, login =>
    payloadInstaller.addWifiNetwork({
      ...network,
      enterprise: {
        caCertificateBase64: eap.ca_certificate,
        domainSuffixes: eap.domain_suffixes,
        login,
      },
    }),
  );
}

export async function installVpn(
  context: NetworkContext,
  settings: VpnSettings,
): Promise<NetworkResult> {
  const { payloadInstaller, inventoryCollector } = context.services;
  const { server, identity, shared_secret: sharedSecret } = settings;
  if (settings.vpn_type !== 'IKEv2') {
    throw new Error(`Android cannot install vpn_type ${settings.vpn_type}`);
  }
  const gateway = { server, caCertificateBase64: settings.ca_certificate };
  // A gateway keeps one connection for each identifier, so the default differs between tablets.
  // Files from server 1.0 hold `server` where the policy sets none.
  const policyIdentifier = ['', server].includes(settings.local_identifier)
    ? null
    : settings.local_identifier;

  if (identity === null && sharedSecret !== null) {
    const { platformId } = await inventoryCollector.getIdentifiers();
    return payloadInstaller.provisionVpn({
      ...gateway,
      localIdentifier: policyIdentifier ?? `tablet-${platformId}`,
      sharedSecret,
      login: null,
    });
  }
  return installWithLogin(context, identity, login =>
    payloadInstaller.provisionVpn({
      ...gateway,
      localIdentifier: policyIdentifier ?? login.username,
      sharedSecret: null,
      login,
    }),
  );
}
