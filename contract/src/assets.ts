import * as z from 'zod';
import {
  buildTextSchema,
  countSchema,
  dateSchema,
  expectedValuesSchema,
  idSchema,
  requestIdSchema,
  timestampSchema,
} from './common';
import { deviceStatusSchema } from './deviceStatus';
import { memberReferenceSchema } from './members';
import { pageQuerySchema } from './pagination';

export const WARRANTY_WARNING_DAYS = 60;
export const MAX_BULK_ASSET_IDS = 10_000;
const MAX_ASSET_TAG_LENGTH = 60;

const PHONE_NUMBER_PATTERN = /^\(?\+?(?:[\s()./-]*\d){5,20}$/;

export const assetStateSchema = z.enum(
  ['in_use', 'in_stock', 'in_repair', 'lost'],
  'Choose in_use, in_stock, in_repair or lost',
);
export type AssetState = z.infer<typeof assetStateSchema>;

export const ASSET_STATE_LABELS: Record<AssetState, string> = {
  in_use: 'In use',
  in_stock: 'In stock',
  in_repair: 'In repair',
  lost: 'Lost',
};

/** What the company knows about a physical tablet. */
export const assetFieldsSchema = z.object({
  asset_tag: z.string().nullable(),
  hardware_serial: z.string().nullable(),
  model: z.string().nullable(),
  purchase_date: dateSchema.nullable(),
  warranty_end_date: dateSchema.nullable(),
  cost_centre: z.string().nullable(),
  phone_number: z.string().nullable(),
  asset_state: assetStateSchema,
});
export type AssetFields = z.infer<typeof assetFieldsSchema>;

export const ASSET_FIELD_LABELS: Record<keyof AssetFields, string> = {
  asset_tag: 'Asset tag',
  hardware_serial: 'Hardware serial',
  model: 'Model',
  purchase_date: 'Purchase date',
  warranty_end_date: 'Warranty end date',
  cost_centre: 'Cost centre',
  phone_number: 'Phone number',
  asset_state: 'Asset state',
};

export const assetDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: deviceStatusSchema,
  enrolled_at: timestampSchema,
  assigned_user: memberReferenceSchema,
});
export type AssetDevice = z.infer<typeof assetDeviceSchema>;

export const assetSchema = assetFieldsSchema.extend({
  id: idSchema,
  name: z.string().describe('The tag, or else the hardware serial'),
  model: z.string().nullable().describe("As entered, or else the device's"),
  device: assetDeviceSchema
    .nullable()
    .describe('The active device, or else the latest. Null if none enrolled'),
});
export type Asset = z.infer<typeof assetSchema>;

export const assetTagSchema = buildTextSchema(MAX_ASSET_TAG_LENGTH);

const optionalDateSchema = z.union(
  [dateSchema, z.literal('')],
  'Enter a date as YYYY-MM-DD',
);

/** Null or empty text clears a field. */
export const assetInputSchema = z.object({
  asset_tag: assetTagSchema.nullish(),
  hardware_serial: buildTextSchema(100).nullish(),
  model: buildTextSchema(100).nullish(),
  purchase_date: optionalDateSchema.nullish(),
  warranty_end_date: optionalDateSchema.nullish(),
  cost_centre: buildTextSchema(100).nullish(),
  phone_number: buildTextSchema(40)
    .refine(
      text => text === '' || PHONE_NUMBER_PATTERN.test(text),
      'Enter a phone number, such as +44 7700 900123',
    )
    .nullish(),
  asset_state: assetStateSchema.optional(),
});
export type AssetInput = z.infer<typeof assetInputSchema>;

export const UNIDENTIFIED_ASSET_MESSAGE =
  'Enter an asset tag or a hardware serial';

/** Without `asset_state`, a new asset is in stock. */
export const newAssetSchema = assetInputSchema
  .extend({ request_id: requestIdSchema })
  .refine(asset => asset.asset_tag || asset.hardware_serial, {
    path: ['asset_tag'],
    error: UNIDENTIFIED_ASSET_MESSAGE,
  });
export type NewAsset = z.infer<typeof newAssetSchema>;

export const assetUpdateSchema = assetInputSchema.extend({
  expected_values: expectedValuesSchema,
  request_id: requestIdSchema,
});
export type AssetUpdate = z.infer<typeof assetUpdateSchema>;

export const TOO_MANY_ASSETS_MESSAGE =
  'Choose at most 10,000 assets, or import a spreadsheet with their states';

export const bulkAssetUpdateSchema = z.object({
  asset_ids: z
    .array(idSchema)
    .min(1, 'Choose at least one asset')
    .max(MAX_BULK_ASSET_IDS, TOO_MANY_ASSETS_MESSAGE),
  asset_state: assetStateSchema,
  request_id: requestIdSchema,
});
export type BulkAssetUpdate = z.infer<typeof bulkAssetUpdateSchema>;

export const bulkAssetResultSchema = z.object({ changed_count: countSchema });
export type BulkAssetResult = z.infer<typeof bulkAssetResultSchema>;

const assetFilterSchema = z
  .strictObject({
    search: buildTextSchema(200),
    asset_tag: assetTagSchema.describe('The whole tag, in any case'),
    is_enrolled: z
      .stringbool('Use true or false')
      .describe('False: it never had a device'),
    asset_state: assetStateSchema,
    is_warranty_expiring: z.stringbool('Use true or false'),
  })
  .partial();
export type AssetFilter = z.infer<typeof assetFilterSchema>;

export const assetListQuerySchema = assetFilterSchema.extend(
  pageQuerySchema.shape,
);
export type AssetListQuery = z.infer<typeof assetListQuerySchema>;

/** Each count equals the length of the asset list with the matching filter. */
export const assetSummarySchema = z.object({
  total: countSchema,
  never_enrolled: countSchema,
  warranty_expiring: countSchema,
  by_state: z.record(assetStateSchema, countSchema),
});
export type AssetSummary = z.infer<typeof assetSummarySchema>;

export const assetLinkSchema = z.object({
  asset_id: idSchema,
  retire_device_id: idSchema
    .nullish()
    .describe("The asset's active device, if it has one. It is retired"),
  request_id: requestIdSchema,
});
export type AssetLink = z.infer<typeof assetLinkSchema>;
