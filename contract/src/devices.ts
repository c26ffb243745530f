import * as z from 'zod';
import { actionItemSchema } from './actions';
import {
  assetDeviceSchema,
  assetFieldsSchema,
  assetInputSchema,
  assetStateSchema,
} from './assets';
import {
  buildTextSchema,
  countSchema,
  expectedValuesSchema,
  idSchema,
  requestIdSchema,
  timestampSchema,
} from './common';
import {
  complianceReasonSchema,
  complianceSchema,
  deviceWarningSchema,
  warningCodeSchema,
} from './compliance';
import { deviceTargetSchema } from './deviceFilter';
import { deviceStatusSchema } from './deviceStatus';
import { groupReferenceSchema } from './groups';
import { inventorySchema } from './inventory';
import { locationPermissionSchema, locationSampleSchema } from './locations';
import { memberReferenceSchema } from './members';
import { payloadSchema } from './payloads';
import { assignedPolicySchema } from './policies';
import { serialSourceSchema } from './serial';
import { usageSchema } from './usage';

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
  group: groupReferenceSchema.nullable(),
  is_retire_queued: z.boolean(),
  warning_codes: z.array(warningCodeSchema),
  asset_id: idSchema,
  ...assetFieldsSchema.omit({ model: true }).shape,
});
export type DeviceListItem = z.infer<typeof deviceListItemSchema>;

export const deviceDetailSchema = deviceListItemSchema.extend({
  notes: z.string().nullable(),
  claimed_asset_tag: z
    .string()
    .nullable()
    .describe('A tag that was entered at enrollment and is not linked yet'),
  asset_devices: z
    .array(assetDeviceSchema)
    .describe("The asset's other devices, newest first"),
  downloaded_credentials: z
    .array(payloadSchema.pick({ type: true, subject: true }))
    .describe('Empty unless the asset is lost'),
  warnings: z.array(deviceWarningSchema),
  policies: z.array(assignedPolicySchema),
  action_items: z.array(actionItemSchema),
  usage: usageSchema,
  last_location: locationSampleSchema.nullable(),
});
export type DeviceDetail = z.infer<typeof deviceDetailSchema>;

export const MAX_DEVICE_NOTES_LENGTH = 2000;

/** Null or empty text clears a field. A cleared name reverts to the one that the tablet reports. */
export const deviceUpdateSchema = assetInputSchema
  .omit({ model: true })
  .extend({
    name: buildTextSchema(100).nullish(),
    notes: buildTextSchema(MAX_DEVICE_NOTES_LENGTH).nullish(),
    expected_values: expectedValuesSchema,
    request_id: requestIdSchema,
  });
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;

export const deviceCountSchema = z.object({ device_count: countSchema });
export type DeviceCount = z.infer<typeof deviceCountSchema>;

export const deviceIdsSchema = deviceCountSchema.extend({
  device_ids: z
    .array(idSchema)
    .nullable()
    .describe('Null above 10,000 devices'),
});
export type DeviceIds = z.infer<typeof deviceIdsSchema>;

export const targetPreviewSchema = deviceCountSchema.extend({
  device_names: z.array(z.string()).describe('The first few, by name'),
  retired_devices: z
    .array(deviceSchema.pick({ id: true, name: true }))
    .describe('Those of device_ids that are left out because they are retired'),
});
export type TargetPreview = z.infer<typeof targetPreviewSchema>;

export const assetStateChangeSchema = deviceTargetSchema.safeExtend({
  asset_state: assetStateSchema,
  request_id: requestIdSchema,
});
export type AssetStateChange = z.infer<typeof assetStateChangeSchema>;

export const assetStateResultSchema = deviceCountSchema.extend({
  changed_count: countSchema,
});
export type AssetStateResult = z.infer<typeof assetStateResultSchema>;
