import * as z from 'zod';
import { buildTextSchema, countSchema, dateSchema, idSchema } from './common';
import { assetStateSchema } from './assets';
import {
  complianceSchema,
  reasonCodeSchema,
  warningCodeSchema,
} from './compliance';
import { deviceStatusSchema } from './deviceStatus';
import { platformSchema } from './inventory';
import { pageQuerySchema } from './pagination';

export const MAX_TARGET_DEVICE_IDS = 10_000;

export const lastSeenSchema = z.enum(['24h', '7d', 'over_7d', 'over_30d']);
export type LastSeen = z.infer<typeof lastSeenSchema>;

// Strict, because a misspelt key would otherwise widen a bulk action to the whole fleet.
export const deviceFilterSchema = z
  .strictObject({
    search: buildTextSchema(200),
    compliance: complianceSchema.describe('Lost devices are left out'),
    reason_code: reasonCodeSchema,
    warning_code: warningCodeSchema,
    status: deviceStatusSchema.describe(
      'Without it, retired devices are left out',
    ),
    last_seen: lastSeenSchema,
    platform: platformSchema,
    model: buildTextSchema(100),
    os_version: buildTextSchema(100),
    policy_id: idSchema,
    rollout_state: z
      .enum(['installed', 'pending', 'failed'])
      .describe('Needs policy_id'),
    os_version_below: buildTextSchema(100)
      .regex(/^\d{1,9}(\.\d{1,9})*$/, 'Enter a version, such as 17.4')
      .describe('Needs platform'),
    user_id: idSchema,
    group_id: idSchema,
    unread_message_id: idSchema.describe('Recipients who have not read it'),
    asset_state: assetStateSchema,
    is_retire_queued: z.union(
      [z.boolean(), z.stringbool()],
      'Use true or false',
    ),
  })
  .partial()
  .refine(filter => !filter.rollout_state || filter.policy_id, {
    path: ['policy_id'],
    error: 'Choose a policy for rollout_state',
  })
  .refine(filter => !filter.os_version_below || filter.platform, {
    path: ['platform'],
    error: 'Choose a platform for os_version_below',
  });
export type DeviceFilter = z.infer<typeof deviceFilterSchema>;

export const deviceListQuerySchema = deviceFilterSchema.safeExtend({
  ...pageQuerySchema.shape,
  sort: z.enum(['name', 'last_checkin']).default('name'),
});
export type DeviceListQuery = z.infer<typeof deviceListQuerySchema>;

export const deviceExportQuerySchema = deviceFilterSchema.safeExtend({
  sort: deviceListQuerySchema.shape.sort,
  as_of: dateSchema.optional(),
});
export type DeviceExportQuery = z.infer<typeof deviceExportQuerySchema>;

/** The devices that a bulk action applies to. Retired devices are never included. */
export const deviceTargetSchema = z
  .object({
    device_ids: z
      .array(idSchema)
      .min(1, 'Choose at least one device')
      .max(
        MAX_TARGET_DEVICE_IDS,
        'Choose at most 10,000 devices, or use a filter',
      )
      .optional(),
    filter: deviceFilterSchema.optional(),
    expected_device_count: countSchema
      .optional()
      .describe('Another number of devices is 409 target_changed'),
    excluded_device_ids: z
      .array(idSchema)
      .max(MAX_TARGET_DEVICE_IDS)
      .optional(),
  })
  .refine(
    target =>
      (target.device_ids === undefined) !== (target.filter === undefined),
    {
      path: ['device_ids'],
      error: 'Send either device_ids or filter',
    },
  );
export type DeviceTarget = z.infer<typeof deviceTargetSchema>;
