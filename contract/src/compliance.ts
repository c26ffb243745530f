import * as z from 'zod';
import { idSchema, timestampSchema } from './common';

export const complianceSchema = z.enum([
  'compliant',
  'pending',
  'noncompliant',
]);
export type Compliance = z.infer<typeof complianceSchema>;

export const COMPLIANCE_LABELS: Record<Compliance, string> = {
  compliant: 'Compliant',
  pending: 'Pending',
  noncompliant: 'Non-compliant',
};

/** Most severe first. */
export const reasonCodeSchema = z.enum([
  'payload_failed',
  'checkin_overdue',
  'location_permission_denied',
  'action_pending',
]);
export type ReasonCode = z.infer<typeof reasonCodeSchema>;

export const complianceReasonSchema = z.object({
  code: reasonCodeSchema,
  message: z.string(),
  remediation: z.string(),
  started_at: timestampSchema,
  action_item_id: idSchema.nullable(),
});
export type ComplianceReason = z.infer<typeof complianceReasonSchema>;

export const complianceHistoryEntrySchema = complianceReasonSchema.extend({
  id: z.int(),
  resolved_at: timestampSchema.nullable(),
});
export type ComplianceHistoryEntry = z.infer<
  typeof complianceHistoryEntrySchema
>;

export const warningCodeSchema = z.enum([
  'certificate_expiring',
  'certificate_expired',
  'storage_low',
  'no_policy_assigned',
]);
export type WarningCode = z.infer<typeof warningCodeSchema>;

export const deviceWarningSchema = z.object({
  code: warningCodeSchema,
  message: z.string(),
  remediation: z.string(),
});
export type DeviceWarning = z.infer<typeof deviceWarningSchema>;
