import * as z from 'zod';
import { idSchema, timestampSchema } from './common';
import { platformSchema } from './inventory';
import {
  eapMethodSchema,
  mailTypeSchema,
  vpnTypeSchema,
  wifiSecuritySchema,
} from './policyInput';

export const payloadTypeSchema = z.enum([
  'passcode',
  'wifi',
  'mail',
  'vpn',
  'ca_certificate',
  'leaf_certificate',
  'pkcs12',
]);
export type PayloadType = z.infer<typeof payloadTypeSchema>;

export const PAYLOAD_TYPE_LABELS: Record<PayloadType, string> = {
  passcode: 'Passcode profile',
  wifi: 'Wi-Fi profile',
  mail: 'Mail profile',
  vpn: 'VPN profile',
  ca_certificate: 'CA certificate',
  leaf_certificate: 'Certificate',
  pkcs12: 'Identity certificate',
};

const payloadPromptSchema = z.enum(['certificate_password', 'login', 'oauth']);
export type PayloadPrompt = z.infer<typeof payloadPromptSchema>;

export const payloadSchema = z.object({
  id: idSchema,
  kind: z.enum(['profile', 'certificate']),
  type: payloadTypeSchema,
  platform: platformSchema,
  name: z
    .string()
    .describe("The type and the subject: Wi-Fi profile 'Warehouse'"),
  subject: z
    .string()
    .describe('The SSID, server, certificate name or policy name'),
  file_name: z
    .string()
    .describe('ASCII, with the extension that the installer needs'),
  sha256: z.string(),
  expires_at: timestampSchema.nullable(),
  is_intermediate_ca: z.boolean().default(false),
  prompts: z
    .array(payloadPromptSchema)
    .catch([])
    .describe('What the user enters to install or first use it'),
});
export type Payload = z.infer<typeof payloadSchema>;

const caCertificateSchema = z.base64().describe('DER');

const identitySchema = z.object({
  name: z.string().describe('The name that the certificate was issued to'),
  pkcs12: z.base64().describe('The user enters its password'),
});

/**
 * The JSON file that an Android tablet receives for one policy section. Stored files are not
 * rendered again, so a key that was added later has a default.
 */
export const androidProfileSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('passcode'), min_passcode_len: z.int() }),
  z.object({
    type: z.literal('wifi'),
    ssid: z.string(),
    security: wifiSecuritySchema,
    is_hidden: z.boolean().default(false),
    password: z.string().nullable().default(null),
    eap: z
      .object({
        method: eapMethodSchema,
        ca_certificate: caCertificateSchema,
        domain_suffixes: z.array(z.string()),
        identity: identitySchema.nullable(),
      })
      .nullable()
      .default(null),
  }),
  z.object({
    type: z.literal('mail'),
    mail_type: mailTypeSchema.default('imap'),
    server: z.string(),
    port: z.int(),
    ssl: z.boolean(),
    outgoing_server: z.string().nullable().default(null),
    outgoing_port: z.int().nullable().default(null),
  }),
  z.object({
    type: z.literal('vpn'),
    vpn_type: vpnTypeSchema,
    server: z.string(),
    remote_identifier: z.string(),
    local_identifier: z
      .string()
      .describe('Empty, or equal to server: the tablet chooses its own'),
    shared_secret: z.string().nullable().default(null),
    ca_certificate: caCertificateSchema.nullable().default(null),
    identity: identitySchema.nullable().default(null),
  }),
]);
export type AndroidProfile = z.infer<typeof androidProfileSchema>;
export type AndroidProfileFile = z.input<typeof androidProfileSchema>;

export const downloadUrlSchema = z.object({
  url: z.string(),
  expires_at: timestampSchema,
});
export type DownloadUrl = z.infer<typeof downloadUrlSchema>;
