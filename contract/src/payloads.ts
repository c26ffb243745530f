import * as z from 'zod';
import { idSchema, timestampSchema } from './common';
import { platformSchema } from './inventory';
import { vpnTypeSchema, wifiSecuritySchema } from './policyInput';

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
});
export type Payload = z.infer<typeof payloadSchema>;

/** The JSON file that an Android tablet receives for one policy section. */
export const androidProfileSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('passcode'), min_passcode_len: z.int() }),
  z.object({
    type: z.literal('wifi'),
    ssid: z.string(),
    security: wifiSecuritySchema,
    password: z.string().nullable(),
  }),
  z.object({
    type: z.literal('mail'),
    server: z.string(),
    port: z.int(),
    ssl: z.boolean(),
    outgoing_server: z.string(),
    outgoing_port: z.int(),
  }),
  z.object({
    type: z.literal('vpn'),
    vpn_type: vpnTypeSchema,
    server: z.string(),
    remote_identifier: z.string(),
    local_identifier: z.string(),
    shared_secret: z.string().nullable(),
  }),
]);
export type AndroidProfile = z.infer<typeof androidProfileSchema>;

export const downloadUrlSchema = z.object({
  url: z.string(),
  expires_at: timestampSchema,
});
export type DownloadUrl = z.infer<typeof downloadUrlSchema>;
