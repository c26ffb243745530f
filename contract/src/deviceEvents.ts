import * as z from 'zod';
import { assetFieldsSchema } from './assets';
import { idSchema, timestampSchema } from './common';
import { memberReferenceSchema } from './members';

/** Inventory fields whose changes are kept in history. The others are current values only. */
export const TRACKED_INVENTORY_FIELDS = [
  'platform',
  'manufacturer',
  'model',
  'os_version',
  'security_patch_date',
  'app_version',
  'storage_total_mb',
  'memory_total_mb',
  'is_passcode_set',
  'carrier',
] as const;

const trackedFieldSchema = z.enum([
  ...TRACKED_INVENTORY_FIELDS,
  'name',
  ...assetFieldsSchema.keyof().exclude(['model']).options,
  'group',
  'notes',
  'assigned_user',
  'status',
]);
export type TrackedField = z.infer<typeof trackedFieldSchema>;

/** Numbers and booleans are stored as their text: `64000`, `true`. */
export const fieldChangeSchema = z.object({
  field: trackedFieldSchema,
  old_value: z.string().nullable(),
  new_value: z.string().nullable(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/**
 * | type                               | subject      | new_value            |
 * | ---------------------------------- | ------------ | -------------------- |
 * | enrolled                           | member name  |                      |
 * | asset_linked                       | asset name   |                      |
 * | field_changed                      |              | the value of `field` |
 * | policy_assigned, policy_unassigned | policy name  |                      |
 * | payload_installed                  | payload name | ConfirmationSource   |
 * | payload_failed                     | payload name | FailureReason        |
 *
 * The subject of a change of `group` is the old group's id, because a group can be renamed.
 */
export const deviceEventSchema = fieldChangeSchema.extend({
  id: z.int(),
  type: z.enum([
    'enrolled',
    'asset_linked',
    'field_changed',
    'policy_assigned',
    'policy_unassigned',
    'payload_installed',
    'payload_failed',
  ]),
  field: trackedFieldSchema.nullable(),
  subject: z.string().nullable(),
  actor: memberReferenceSchema
    .nullable()
    .describe('Null when the tablet reported the change'),
  created_at: timestampSchema,
});
export type DeviceEvent = z.infer<typeof deviceEventSchema>;

export const deviceEnrollmentSchema = z.object({
  id: idSchema,
  member: memberReferenceSchema,
  started_at: timestampSchema,
  ended_at: timestampSchema.nullable(),
});
export type DeviceEnrollment = z.infer<typeof deviceEnrollmentSchema>;
