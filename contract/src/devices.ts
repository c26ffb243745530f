import * as z from 'zod';
import { actionItemSchema } from './actions';
import {
  buildTextSchema,
  countSchema,
  idSchema,
  timestampSchema,
} from './common';
import {
  complianceReasonSchema,
  complianceSchema,
  deviceWarningSchema,
} from './compliance';
import { inventorySchema } from './inventory';
import { locationPermissionSchema, locationSampleSchema } from './locations';
import { memberReferenceSchema } from './members';
import { assignedPolicySchema } from './policies';
import { serialSourceSchema } from './serial';
import { usageSchema } from './usage';

export const deviceStatusSchema = z.enum([
  'enrolled',
  'retire_requested',
  'retired',
]);
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

export const DEVICE_STATUS_LABELS: Record<DeviceStatus, string> = {
  enrolled: 'Enrolled',
  retire_requested: 'Unenroll requested',
  retired: 'Retired',
};

/** A device as its own employee sees it. */
export const deviceSchema = inventorySchema.extend({
  id: idSchema,
  org_id: idSchema,
  user_id: idSchema,
  name: z.string(),
  serial: z.string(),
  serial_source: serialSourceSchema,
  asset_tag: z.string().nullable(),
  status: deviceStatusSchema,
  compliance: complianceSchema,
  compliance_reasons: z.array(z.string()),
  compliance_details: z
    .array(complianceReasonSchema)
    .describe('Most severe first'),
  location_enabled: z.boolean(),
  location_permission: locationPermissionSchema,
  last_checkin: timestampSchema,
  enrolled_at: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListItemSchema = deviceSchema.extend({
  assigned_user: memberReferenceSchema.extend({ email: z.string() }),
});
export type DeviceListItem = z.infer<typeof deviceListItemSchema>;

export const deviceDetailSchema = deviceListItemSchema.extend({
  notes: z.string().nullable(),
  is_retire_queued: z.boolean(),
  warnings: z.array(deviceWarningSchema),
  policies: z.array(assignedPolicySchema),
  action_items: z.array(actionItemSchema),
  usage: usageSchema,
  last_location: locationSampleSchema.nullable(),
});
export type DeviceDetail = z.infer<typeof deviceDetailSchema>;

export const MAX_DEVICE_NOTES_LENGTH = 2000;

/** Null or empty text clears a field. A cleared name reverts to the one that the tablet reports. */
export const deviceUpdateSchema = z.object({
  name: buildTextSchema(100).nullish(),
  asset_tag: buildTextSchema(60).nullish(),
  notes: buildTextSchema(MAX_DEVICE_NOTES_LENGTH).nullish(),
});
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;

export const deviceCountSchema = z.object({ device_count: countSchema });
export type DeviceCount = z.infer<typeof deviceCountSchema>;
