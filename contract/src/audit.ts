import * as z from 'zod';
import {
  buildTextSchema,
  countSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from './common';
import { memberReferenceSchema } from './members';
import { pageQuerySchema } from './pagination';

export const auditKindSchema = z.enum([
  'policy',
  'group',
  'certificate',
  'device',
  'asset',
  'command',
  'message',
  'usage',
  'enrollment_code',
  'member',
  'alert',
  'organisation',
]);
export type AuditKind = z.infer<typeof auditKindSchema>;

/** Every admin write, named by its kind and a verb. */
export const AUDIT_ACTION_LABELS = {
  'policy.create': 'Created a policy',
  'policy.update': 'Edited a policy',
  'policy.delete': 'Deleted a policy',
  'policy.set_scope': 'Changed who gets a policy',
  'policy.assign': 'Changed assigned policies',
  'group.create': 'Created a group',
  'group.update': 'Renamed a group',
  'group.delete': 'Deleted a group',
  'group.assign': 'Changed the group of devices',
  'certificate.create': 'Added a certificate',
  'certificate.replace': 'Replaced a certificate',
  'certificate.delete': 'Deleted a certificate',
  'device.update': 'Edited a device',
  'device.decline_unenroll': 'Declined an unenroll request',
  'asset.create': 'Added an asset',
  'asset.update': 'Edited an asset',
  'asset.delete': 'Deleted an asset',
  'asset.link': 'Linked an asset to a device',
  'asset.set_state': 'Changed the asset state',
  'asset.import': 'Imported assets',
  'command.checkin': 'Requested a check-in',
  'command.inventory': 'Requested inventory',
  'command.retire': 'Ordered a retirement',
  'command.cancel': 'Cancelled a command',
  'command.resend': 'Sent a command again',
  'message.send': 'Sent a message',
  'usage.update': 'Entered data use',
  'usage.import': 'Imported data use',
  'enrollment_code.create': 'Created an enrollment code',
  'enrollment_code.revoke': 'Revoked an enrollment code',
  'member.create': 'Added a member',
  'member.update': 'Edited a member',
  'member.erase': "Erased a member's personal data",
  'member.import': 'Imported members',
  'alert.read': 'Marked an alert as read',
  'alert.read_all': 'Marked all alerts as read',
  'organisation.create': 'Created the organisation',
} satisfies Record<`${AuditKind}.${string}`, string>;
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;

const auditActionSchema = z.enum(
  Object.keys(AUDIT_ACTION_LABELS) as AuditAction[],
);

const auditSubjectSchema = z.object({
  type: auditKindSchema.exclude(['command', 'usage']),
  id: z.string().nullable().describe('Null for several records'),
  name: z.string().describe('At the time of the event'),
});
export type AuditSubject = z.infer<typeof auditSubjectSchema>;

/** The `new_value` of a secret that was set, replaced or removed. Its `old_value` is null. */
export const CHANGED_SECRET_VALUE = 'changed';

const auditChangeSchema = z.object({
  field: z.string().describe('A path such as wifi.ssid'),
  old_value: z.string().nullable(),
  new_value: z.string().nullable(),
});
export type AuditChange = z.infer<typeof auditChangeSchema>;

const commandCountsSchema = z.object({
  queued: countSchema,
  delivered: countSchema,
  done: countSchema,
  failed: countSchema,
  cancelled: countSchema,
});
export type CommandCounts = z.infer<typeof commandCountsSchema>;

export const auditEventSchema = z.object({
  id: z.int(),
  actor: memberReferenceSchema.nullable().describe('Null for the command line'),
  action: auditActionSchema,
  kind: auditKindSchema,
  subject: auditSubjectSchema,
  changes: z.array(auditChangeSchema),
  command_counts: commandCountsSchema
    .nullable()
    .describe('The commands that the write issued, by their current state'),
  created_at: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditFilterSchema = z
  .strictObject({
    actor_id: idSchema,
    kind: auditKindSchema,
    subject_id: buildTextSchema(100).min(1),
    from: dateSchema.describe("The first day, in the organisation's time zone"),
    to: dateSchema.describe('The last day'),
  })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditListQuerySchema = auditFilterSchema.extend(
  pageQuerySchema.shape,
);
export type AuditListQuery = z.infer<typeof auditListQuerySchema>;
