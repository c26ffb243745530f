import * as z from 'zod';
import {
  buildIntegerSchema,
  buildTextSchema,
  idSchema,
  rawTextSchema,
} from './common';

export const MAX_POLICY_NAME_LENGTH = 60;
const MAX_SSID_BYTES = 32;
const WIFI_PASSWORD_MESSAGE = 'Use 8 to 63 characters';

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
const hostSchema = buildTextSchema(253).refine(
  host => z.regexes.hostname.test(host) || z.regexes.ipv6.test(host),
  'Enter a host name or an IP address',
);

const wifiInputSchema = z
  .object({
    ssid: rawTextSchema
      .min(1, 'Enter the network name')
      .check(profileTextCheck)
      .refine(
        ssid => new TextEncoder().encode(ssid).length <= MAX_SSID_BYTES,
        `A network name holds at most ${MAX_SSID_BYTES} bytes`,
      ),
    security: wifiSecuritySchema,
    password: rawTextSchema
      .max(63, WIFI_PASSWORD_MESSAGE)
      .check(profileTextCheck)
      .nullish(),
  })
  .refine(
    ({ security, password }) =>
      security === 'open' ||
      typeof password !== 'string' ||
      password.length >= 8,
    { path: ['password'], error: WIFI_PASSWORD_MESSAGE },
  );

const mailInputSchema = z.object({
  server: hostSchema,
  port: portSchema,
  ssl: z.boolean().default(true),
  outgoing_server: hostSchema.nullable().default(null),
  outgoing_port: portSchema.nullable().default(null),
});

const vpnInputSchema = z.object({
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
});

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
});
export type PolicyInput = z.infer<typeof policyFieldsSchema>;

/** An omitted Wi-Fi password means "unchanged", so it is required only where none is stored. */
export const newPolicySchema = policyFieldsSchema.refine(
  ({ wifi }) => !wifi || wifi.security === 'open' || wifi.password,
  { path: ['wifi', 'password'], error: WIFI_PASSWORD_MESSAGE },
);

export const policyUpdateSchema = policyFieldsSchema.extend({
  version: z.int32().min(1),
});
export type PolicyUpdate = z.infer<typeof policyUpdateSchema>;
