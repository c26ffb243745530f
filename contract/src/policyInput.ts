import * as z from 'zod';
import {
  buildIntegerSchema,
  buildTextSchema,
  idSchema,
  rawTextSchema,
  requestIdSchema,
} from './common';

export const MAX_POLICY_NAME_LENGTH = 60;
export const EXCHANGE_PORT = 443;
const MAX_SSID_BYTES = 32;
export const WIFI_PASSWORD_MESSAGE = 'Use 8 to 63 characters';
export const VPN_SECRET_MESSAGE =
  'Remove the shared secret to use a certificate';

export const policyReferenceSchema = z.object({
  id: idSchema,
  name: z.string(),
});

export const wifiSecuritySchema = z.enum(['WPA2', 'WPA3', 'open']);
export const eapMethodSchema = z.enum(['peap', 'tls']);
export const mailTypeSchema = z.enum(['imap', 'exchange']);
export const vpnTypeSchema = z.enum(['IKEv2', 'IPSec']);

/** For text that is written into a profile: XML cannot hold these characters. */
export const profileTextCheck = z.regex(
  /^[^\p{Cc}\uFFFE\uFFFF]*$/u,
  'Remove the unreadable character',
);

const portSchema = buildIntegerSchema(1, 65_535);
const limitSchema = buildIntegerSchema(0, 1_000_000).nullable().default(null);
const vpnIdentifierSchema = buildTextSchema(253)
  .min(1, 'Enter an identifier')
  .check(profileTextCheck)
  .nullable()
  .default(null);
export const certificateIdSchema = z.guid('Choose a certificate').toLowerCase();
const optionalCertificateIdSchema = certificateIdSchema
  .nullable()
  .default(null);
const osVersionSchema = buildTextSchema(20)
  .regex(/^\d{1,3}(\.\d{1,3}){0,2}$/, 'Enter a version such as 17 or 17.5.1')
  .nullable()
  .default(null);

/** A name whose last label is a number is a mistyped IPv4 address. */
function isHostName(text: string): boolean {
  return z.regexes.hostname.test(text) && !/(^|\.)\d+\.?$/.test(text);
}

const hostSchema = buildTextSchema(253).refine(
  host =>
    isHostName(host) || z.regexes.ipv4.test(host) || z.regexes.ipv6.test(host),
  'Enter a host name or an IP address',
);

// A wildcard needs two labels after it, so that it cannot cover a whole top-level domain.
const serverNameSchema = buildTextSchema(253).refine(
  name => isHostName(name.replace(/^\*\.(?=.+\..)/, '')),
  'Enter a name such as radius.example.com or *.example.com',
);

const eapInputSchema = z
  .object({
    method: eapMethodSchema,
    ca_cert_id: z.guid('Choose a CA certificate').toLowerCase(),
    server_names: z
      .array(serverNameSchema, "Enter the server's name")
      .min(1, "Enter the server's name")
      .max(10, 'Enter at most 10 names'),
    identity_cert_id: optionalCertificateIdSchema,
  })
  .refine(eap => eap.method !== 'tls' || eap.identity_cert_id, {
    path: ['identity_cert_id'],
    error: 'Choose an identity certificate',
  })
  .refine(eap => eap.method !== 'peap' || !eap.identity_cert_id, {
    path: ['identity_cert_id'],
    error: 'PEAP uses a name and password, not an identity certificate',
  });

const wifiInputSchema = z
  .object({
    ssid: rawTextSchema
      .regex(/\S/, 'Enter the network name')
      .check(profileTextCheck)
      .refine(
        ssid => new TextEncoder().encode(ssid).length <= MAX_SSID_BYTES,
        `A network name holds at most ${MAX_SSID_BYTES} bytes`,
      ),
    security: wifiSecuritySchema,
    password: rawTextSchema
      .max(63, WIFI_PASSWORD_MESSAGE)
      .check(profileTextCheck)
      .regex(
        /^[ -~]*$/,
        'Android cannot use a password with accents or signs such as £',
      )
      .nullish(),
    is_hidden: z.boolean().default(false),
    eap: eapInputSchema.nullable().default(null),
  })
  .refine(({ eap, password }) => !eap || !password, {
    path: ['password'],
    error: 'An enterprise network has no shared password',
  })
  .refine(({ eap, security }) => !eap || security !== 'open', {
    path: ['security'],
    error: 'An enterprise network uses WPA2 or WPA3',
  })
  .refine(
    wifi =>
      !needsWifiPassword(wifi) ||
      typeof wifi.password !== 'string' ||
      wifi.password.length >= 8,
    { path: ['password'], error: WIFI_PASSWORD_MESSAGE },
  );

export function needsWifiPassword(wifi: {
  security: z.infer<typeof wifiSecuritySchema>;
  eap: object | null;
}): boolean {
  return wifi.security !== 'open' && wifi.eap === null;
}

const mailInputSchema = z
  .object({
    type: mailTypeSchema.default('imap'),
    server: hostSchema,
    port: portSchema.optional().describe('Required for IMAP'),
    ssl: z.boolean().default(true),
    outgoing_server: hostSchema.nullable().default(null),
    outgoing_port: portSchema.nullable().default(null),
  })
  .refine(mail => mail.type !== 'imap' || mail.port !== undefined, {
    path: ['port'],
    error: 'Enter the port',
  })
  .refine(
    ({ type, port = EXCHANGE_PORT }) =>
      type !== 'exchange' || port === EXCHANGE_PORT,
    { path: ['port'], error: `Exchange uses port ${EXCHANGE_PORT}` },
  )
  .refine(mail => mail.type !== 'exchange' || mail.ssl, {
    path: ['ssl'],
    error: 'Exchange needs SSL',
  })
  .refine(
    mail =>
      mail.type !== 'exchange' || !(mail.outgoing_server || mail.outgoing_port),
    { path: ['outgoing_server'], error: 'Exchange has no outgoing server' },
  );

const vpnInputSchema = z
  .object({
    server: hostSchema,
    type: vpnTypeSchema,
    remote_identifier: vpnIdentifierSchema,
    local_identifier: vpnIdentifierSchema,
    shared_secret: rawTextSchema
      .min(1, 'Enter the shared secret')
      .max(256, 'Use at most 256 characters')
      .check(profileTextCheck)
      .nullish()
      .describe('Omitted keeps the stored secret, and null removes it'),
    ca_cert_id: optionalCertificateIdSchema,
    identity_cert_id: optionalCertificateIdSchema,
  })
  .refine(
    vpn => vpn.type === 'IKEv2' || !(vpn.ca_cert_id || vpn.identity_cert_id),
    { path: ['type'], error: 'Certificates need IKEv2' },
  )
  .refine(
    vpn => !vpn.shared_secret || !(vpn.ca_cert_id || vpn.identity_cert_id),
    { path: ['shared_secret'], error: VPN_SECRET_MESSAGE },
  );

export const policyFieldsSchema = z.object({
  name: buildTextSchema(MAX_POLICY_NAME_LENGTH)
    .min(1, 'Enter a name')
    .check(profileTextCheck),
  passcode_required: z.boolean().default(false),
  min_passcode_len: buildIntegerSchema(4, 16).default(6),
  wifi: wifiInputSchema.nullable().default(null),
  mail: mailInputSchema.nullable().default(null),
  vpn: vpnInputSchema.nullable().default(null),
  cert_ids: z
    .array(idSchema)
    .max(50, 'Choose at most 50 certificates')
    .default([]),
  home_limit_mb: limitSchema,
  roaming_limit_mb: limitSchema,
  period_start_day: buildIntegerSchema(1, 28).default(1),
  location_interval_min: buildIntegerSchema(5, 240).nullable().default(null),
  min_ios_version: osVersionSchema,
  min_android_version: osVersionSchema,
});
export type PolicyInput = z.infer<typeof policyFieldsSchema>;

/** An omitted Wi-Fi password means "unchanged", so it is required only where none is stored. */
export const newPolicySchema = policyFieldsSchema
  .extend({ request_id: requestIdSchema })
  .refine(({ wifi }) => !wifi || !needsWifiPassword(wifi) || wifi.password, {
    path: ['wifi', 'password'],
    error: WIFI_PASSWORD_MESSAGE,
  });
export type NewPolicy = z.infer<typeof newPolicySchema>;

export const policyUpdateSchema = policyFieldsSchema.extend({
  version: z.int32().min(1),
  requeue: z
    .enum(['all', 'changed'])
    .default('all')
    .describe('Which payloads the devices install again'),
  request_id: requestIdSchema,
});
export type PolicyUpdate = z.infer<typeof policyUpdateSchema>;
