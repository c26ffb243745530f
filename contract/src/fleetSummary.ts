import * as z from 'zod';
import { assetStateSchema } from './assets';
import { countSchema, dateSchema } from './common';
import {
  complianceSchema,
  reasonCodeSchema,
  warningCodeSchema,
} from './compliance';
import { lastSeenSchema } from './deviceFilter';
import { deviceStatusSchema } from './deviceStatus';
import { platformSchema } from './inventory';

/** Each count equals the length of the device list with the matching filter. */
export const fleetSummarySchema = z.object({
  total: countSchema.describe('Devices that are not retired'),
  by_compliance: z
    .record(complianceSchema, countSchema)
    .describe('Lost devices are left out'),
  by_status: z.record(deviceStatusSchema, countSchema),
  retire_queued_count: countSchema,
  by_asset_state: z.record(assetStateSchema, countSchema),
  by_reason: z.record(reasonCodeSchema, countSchema),
  by_warning: z.record(warningCodeSchema, countSchema),
  by_last_seen: z.record(lastSeenSchema, countSchema),
  by_os_version: z.array(
    z.object({
      platform: platformSchema,
      os_version: z.string(),
      count: countSchema,
    }),
  ),
  by_model: z.array(z.object({ model: z.string(), count: countSchema })),
  trend: z
    .array(
      z.object({
        date: dateSchema,
        compliant: countSchema,
        pending: countSchema,
        noncompliant: countSchema,
      }),
    )
    .describe('30 days, oldest first, ending today'),
});
export type FleetSummary = z.infer<typeof fleetSummarySchema>;
