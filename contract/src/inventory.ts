import * as z from 'zod';
import { buildTextSchema, rawTextSchema } from './common';

export const platformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof platformSchema>;

export const PLATFORM_LABELS: Record<DevicePlatform, string> = {
  ios: 'iPadOS',
  android: 'Android',
};

const textFieldSchema = buildTextSchema(100).min(1).nullable().catch(null);
const megabytesFieldSchema = z.int32().min(0).nullable().catch(null);
const booleanFieldSchema = z.boolean().nullable().catch(null);

/** A missing or invalid field becomes null, so that it cannot fail a check-in. */
export const inventorySchema = z.object({
  platform: platformSchema.nullable().catch(null),
  name: textFieldSchema,
  manufacturer: textFieldSchema,
  model: textFieldSchema,
  os_version: textFieldSchema,
  app_version: textFieldSchema,
  storage_total_mb: megabytesFieldSchema,
  storage_free_mb: megabytesFieldSchema,
  memory_total_mb: megabytesFieldSchema,
  battery_pct: z.int().min(0).max(100).nullable().catch(null),
  is_charging: booleanFieldSchema,
  is_passcode_set: booleanFieldSchema,
  connection_type: textFieldSchema,
  wifi_ssid: rawTextSchema.min(1).max(64).nullable().catch(null),
  ip: z.union([z.ipv4(), z.ipv6()]).nullable().catch(null),
  carrier: textFieldSchema,
});
export type Inventory = z.infer<typeof inventorySchema>;
