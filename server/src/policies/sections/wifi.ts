import {
  needsWifiPassword,
  WIFI_PASSWORD_MESSAGE,
  type AndroidProfileFile,
  type PayloadPrompt,
  type PolicyInput,
} from '@tabard/contract';
import { createInvalidInputError } from '../../http/ApiError';
import type { ApplePayload } from '../../payloads/renderMobileconfig';
import { buildAndroidIdentity, getIdentityName } from './identity';
import type {
  PolicySection,
  RenderContext,
  WifiSettings,
} from './PolicySection';

const EAP_METHODS: Record<
  NonNullable<WifiSettings['eap']>['method'],
  { typeNumber: number; prompt: PayloadPrompt }
> = {
  peap: { typeNumber: 25, prompt: 'login' },
  tls: { typeNumber: 13, prompt: 'certificate_password' },
};

/** An omitted password is the stored one. Throws 422 when the network needs one and has neither. */
export function resolveWifi(
  wifi: NonNullable<PolicyInput['wifi']>,
  storedWifi?: WifiSettings | null,
): WifiSettings {
  if (!needsWifiPassword(wifi)) {
    return { ...wifi, password: null };
  }
  const password = wifi.password ?? storedWifi?.password;
  if (!password) {
    throw createInvalidInputError({ 'wifi.password': WIFI_PASSWORD_MESSAGE });
  }
  return { ...wifi, password };
}

/** PEAP has no `UserName` or `UserPassword`, so iPadOS asks for them. */
function buildApplePayload(
  { ssid, security, password, is_hidden, eap }: WifiSettings,
  { ca, identity }: RenderContext,
): ApplePayload {
  const payload = {
    PayloadType: 'com.apple.wifi.managed',
    SSID_STR: ssid,
    AutoJoin: true,
    EncryptionType: security === 'open' ? 'None' : security,
    ...(is_hidden && { HIDDEN_NETWORK: true }),
  };
  if (!eap || !ca) {
    return { ...payload, ...(password !== null && { Password: password }) };
  }
  return {
    ...payload,
    EAPClientConfiguration: {
      AcceptEAPTypes: [EAP_METHODS[eap.method].typeNumber],
      PayloadCertificateAnchorUUID: [ca.payloadUuid],
      TLSTrustedServerNames: eap.server_names,
      ...(identity && { UserName: getIdentityName(identity) }),
    },
    ...(identity && { PayloadCertificateUUID: identity.payloadUuid }),
  };
}

function buildAndroidProfile(
  { password, eap, ...network }: WifiSettings,
  { ca, identity }: RenderContext,
): AndroidProfileFile {
  if (!eap || !ca) {
    return { type: 'wifi', ...network, password };
  }
  return {
    type: 'wifi',
    ...network,
    eap: {
      method: eap.method,
      ca_certificate: ca.content.toString('base64'),
      // Android has no wildcard: a suffix matches the name and all names under it.
      domain_suffixes: eap.server_names.map(name => name.replace(/^\*\./, '')),
      identity: identity && buildAndroidIdentity(identity),
    },
  };
}

export const WIFI_SECTION: PolicySection<WifiSettings> = {
  getSettings: policy => policy.wifi,
  findCertificateIds: ({ wifi }) =>
    wifi?.eap ? { path: 'wifi.eap', ids: wifi.eap } : null,
  render: (wifi, context) => ({
    subject: wifi.ssid,
    prompts: wifi.eap ? [EAP_METHODS[wifi.eap.method].prompt] : [],
    ios: buildApplePayload(wifi, context),
    android: buildAndroidProfile(wifi, context),
    isSupportedOnAndroid: true,
  }),
};
