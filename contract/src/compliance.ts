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
  'os_outdated',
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

/** `superseded`: another reason about the same subject took over, as when a pending item fails. */
const resolutionSchema = z.enum([
  'fixed',
  'not_required',
  'retired',
  'superseded',
]);
export type ReasonResolution = z.infer<typeof resolutionSchema>;

export const complianceHistoryEntrySchema = complianceReasonSchema.extend({
  id: z.int(),
  resolved_at: timestampSchema.nullable(),
  resolution: resolutionSchema
    .nullable()
    .describe(
      'How the reason ended. Null while it is open, or where that was not recorded',
    ),
});
export type ComplianceHistoryEntry = z.infer<
  typeof complianceHistoryEntrySchema
>;

export const warningCodeSchema = z.enum([
  'certificate_expiring',
  'certificate_expired',
  'storage_low',
  'no_policy_assigned',
  'limit_reached',
  'policy_conflict',
  'payload_unsupported',
  'warranty_expiring',
  'user_deactivated',
]);
export type WarningCode = z.infer<typeof warningCodeSchema>;

export const deviceWarningSchema = z.object({
  code: warningCodeSchema,
  message: z.string(),
  remediation: z.string(),
});
export type DeviceWarning = z.infer<typeof deviceWarningSchema>;
