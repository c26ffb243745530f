import * as z from 'zod';
import {
  buildIntegerSchema,
  dateSchema,
  requestIdSchema,
  timestampSchema,
} from './common';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const USAGE_WARNING_PERCENT = 80;

export const usedMegabytesSchema = buildIntegerSchema(0, 1_000_000_000);

export const usageTotalsSchema = z.object({
  home_mb: usedMegabytesSchema,
  roaming_mb: usedMegabytesSchema,
});
export type UsageTotals = z.infer<typeof usageTotalsSchema>;

export const usageEntrySchema = usageTotalsSchema.extend({
  request_id: requestIdSchema,
});
export type UsageEntry = z.infer<typeof usageEntrySchema>;

export const usageReportSchema = usageTotalsSchema.extend({
  period_start: dateSchema,
});
export type UsageReport = z.infer<typeof usageReportSchema>;

const usageSourceSchema = z.enum(['device', 'admin', 'import']);
export type UsageSource = z.infer<typeof usageSourceSchema>;

/** The current period. Null totals are unknown; a null limit is unlimited. */
export const usageSchema = z.object({
  period_start: dateSchema,
  period_starts_at: timestampSchema.describe(
    "Midnight in the organisation's time zone",
  ),
  period_ends_at: timestampSchema.describe('When the next period starts'),
  home_mb: z.int().nullable(),
  roaming_mb: z.int().nullable(),
  home_limit_mb: z.int().nullable(),
  roaming_limit_mb: z.int().nullable(),
  source: usageSourceSchema.nullable(),
  recorded_at: timestampSchema.nullable(),
});
export type Usage = z.infer<typeof usageSchema>;

export type UsageLevel = 'normal' | 'warning' | 'limit_reached';

export function getUsageLevel(
  usedMb: number | null,
  limitMb: number | null,
): UsageLevel {
  if (usedMb === null || usedMb === 0 || limitMb === null) {
    return 'normal';
  }
  if (usedMb >= limitMb) {
    return 'limit_reached';
  }
  return usedMb * 100 >= limitMb * USAGE_WARNING_PERCENT ? 'warning' : 'normal';
}
