import * as z from 'zod';
import { certificateSchema, type Certificate } from './certificates';
import { countSchema, idSchema, timestampSchema } from './common';
import { groupReferenceSchema } from './groups';
import {
  eapMethodSchema,
  mailTypeSchema,
  policyFieldsSchema,
  vpnTypeSchema,
  wifiSecuritySchema,
} from './policyInput';

/**
 * A stored policy. Its secrets are write-only, so only their presence is returned. The sections
 * repeat no input rule, because a stored value can be older than the rule.
 */
export const policySettingsSchema = policyFieldsSchema.extend({
  id: idSchema,
  org_id: idSchema,
  version: z.int(),
  wifi: z
    .object({
      ssid: z.string(),
      security: wifiSecuritySchema,
      has_password: z.boolean(),
      is_hidden: z.boolean().default(false),
      eap: z
        .object({
          method: eapMethodSchema,
          ca_cert_id: idSchema,
          server_names: z.array(z.string()),
          identity_cert_id: idSchema.nullable(),
        })
        .nullable()
        .default(null),
    })
    .nullable(),
  mail: z
    .object({
      type: mailTypeSchema.default('imap'),
      server: z.string(),
      port: z.int(),
      ssl: z.boolean(),
      outgoing_server: z.string().nullable(),
      outgoing_port: z.int().nullable(),
    })
    .nullable(),
  vpn: z
    .object({
      server: z.string(),
      type: vpnTypeSchema,
      remote_identifier: z.string().nullable(),
      local_identifier: z.string().nullable(),
      has_shared_secret: z.boolean(),
      ca_cert_id: idSchema.nullable().default(null),
      identity_cert_id: idSchema.nullable().default(null),
    })
    .nullable(),
});
export type PolicySettings = z.infer<typeof policySettingsSchema>;

export const assignedPolicySchema = policySettingsSchema.extend({
  assigned_at: timestampSchema,
  source: z
    .enum(['device', 'group', 'all_devices'])
    .default('device')
    .describe('Why the device has the policy. The first that applies'),
});
export type AssignedPolicy = z.infer<typeof assignedPolicySchema>;

export const policySchema = policySettingsSchema.extend({
  updated_at: timestampSchema,
  includes_all_devices: z.boolean(),
  group_ids: z.array(idSchema),
  groups: z.array(groupReferenceSchema),
  certificates: z
    .array(
      certificateSchema.pick({
        id: true,
        name: true,
        validity: true,
        valid_from: true,
        expires_at: true,
      }),
    )
    .describe('Those of cert_ids, wifi and vpn, by expiry'),
  device_count: countSchema,
  queued_device_count: countSchema.describe(
    'Devices that the latest change has not reached yet',
  ),
  rollout: z
    .object({
      installed: countSchema,
      pending: countSchema,
      failed: countSchema,
    })
    .describe('Device counts, which add up to device_count'),
});
export type Policy = z.infer<typeof policySchema>;

const requeueCountsSchema = z.object({
  install_count: countSchema,
  device_count: countSchema.describe('Devices with at least one install'),
  payload_names: z.array(z.string()),
});

/** What saving an edit would queue, for each value of `requeue`. */
export const policyEditPreviewSchema = z.object({
  is_changed: z.boolean(),
  all: requeueCountsSchema,
  changed: requeueCountsSchema,
});
export type PolicyEditPreview = z.infer<typeof policyEditPreviewSchema>;

// The server queues no payload that has a limit, and the policy editor shows the limit before saving.

export function getAndroidCertificateLimit({
  type,
}: Pick<Certificate, 'type'>): string | null {
  return type === 'leaf_certificate'
    ? 'Android cannot install a certificate that is not a CA and has no private key. Only iPads get it.'
    : null;
}

export function getAndroidVpnLimit(
  vpnType: z.infer<typeof vpnTypeSchema>,
  identity: Pick<Certificate, 'key_type'> | null,
): string | null {
  if (vpnType === 'IPSec') {
    return 'Android cannot use IPSec, only IKEv2. Only iPads get this VPN.';
  }
  if (identity && identity.key_type !== 'RSA') {
    return 'Android needs an identity certificate with an RSA key. Only iPads get this VPN.';
  }
  return null;
}
