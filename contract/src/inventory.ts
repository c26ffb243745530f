import * as z from 'zod';
import {
  buildLenientSchema,
  buildTextSchema,
  dateSchema,
  rawTextSchema,
} from './common';

export const platformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof platformSchema>;

export const PLATFORM_LABELS: Record<DevicePlatform, string> = {
  ios: 'iPadOS',
  android: 'Android',
};

const textFieldSchema = buildLenientSchema(buildTextSchema(100).min(1));
const megabytesFieldSchema = buildLenientSchema(z.int32().min(0));
const booleanFieldSchema = buildLenientSchema(z.boolean());

export const inventorySchema = z.object({
  platform: buildLenientSchema(platformSchema),
  name: textFieldSchema,
  manufacturer: textFieldSchema,
  model: textFieldSchema,
  os_version: textFieldSchema,
  security_patch_date: buildLenientSchema(dateSchema),
  app_version: textFieldSchema,
  storage_total_mb: megabytesFieldSchema,
  storage_free_mb: megabytesFieldSchema,
  memory_total_mb: megabytesFieldSchema,
  battery_pct: buildLenientSchema(z.int().min(0).max(100)),
  is_charging: booleanFieldSchema,
  is_passcode_set: booleanFieldSchema,
  connection_type: textFieldSchema,
  wifi_ssid: buildLenientSchema(rawTextSchema.min(1).max(64)),
  ip: buildLenientSchema(z.union([z.ipv4(), z.ipv6()])),
  carrier: textFieldSchema,
});
export type Inventory = z.infer<typeof inventorySchema>;
