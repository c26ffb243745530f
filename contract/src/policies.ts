import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from './common';
import {
  policyFieldsSchema,
  vpnTypeSchema,
  wifiSecuritySchema,
} from './policyInput';

/** A stored policy. Its secrets are write-only, so only their presence is returned. */
export const policySettingsSchema = policyFieldsSchema.extend({
  id: idSchema,
  org_id: idSchema,
  version: z.int(),
  wifi: z
    .object({
      ssid: z.string(),
      security: wifiSecuritySchema,
      has_password: z.boolean(),
    })
    .nullable(),
  vpn: z
    .object({
      server: z.string(),
      type: vpnTypeSchema,
      remote_identifier: z.string().nullable(),
      local_identifier: z.string().nullable(),
      has_shared_secret: z.boolean(),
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
