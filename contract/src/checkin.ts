import * as z from 'zod';
import { actionItemSchema } from './actions';
import { agentCommandSchema } from './commands';
import {
  buildLenientSchema,
  buildTextSchema,
  idSchema,
  timestampSchema,
} from './common';
import { deviceSchema } from './devices';
import { inventorySchema } from './inventory';
import { locationPermissionSchema, locationSampleSchema } from './locations';
import { inboxMessageSchema } from './messages';
import { assignedPolicySchema } from './policies';
import { usageReportSchema, usageSchema } from './usage';

export const MAX_CHECKIN_BATCH_SIZE = 1000;
const MAX_COMMAND_FAILURE_LENGTH = 500;

/** Invalid entries are dropped one by one, so that they cannot block the valid ones. */
function buildBatchSchema<Entry>(
  entrySchema: z.ZodType<Entry>,
): z.ZodType<Entry[]> {
  return z
    .array(entrySchema.nullable().catch(null))
    .max(MAX_CHECKIN_BATCH_SIZE)
    .default([])
    .transform(entries => entries.filter(entry => entry !== null));
}

const failedCommandSchema = z.object({
  id: idSchema,
  reason: buildTextSchema(MAX_COMMAND_FAILURE_LENGTH),
});

export const checkinRequestSchema = z.object({
  inventory: inventorySchema,
  sync_version: z.int().nullish(),
  inbox_cursor: buildLenientSchema(idSchema).describe(
    'From the previous response. With it, `messages` holds only what the tablet lacks',
  ),
  acked_command_ids: buildBatchSchema(idSchema),
  failed_commands: buildBatchSchema(failedCommandSchema),
  usage: buildLenientSchema(usageReportSchema),
  location_permission: buildLenientSchema(locationPermissionSchema),
  locations: buildBatchSchema(locationSampleSchema),
});
export type CheckinRequest = z.infer<typeof checkinRequestSchema>;

/** Everything that the server holds for one tablet. `sync_version` identifies its revision. */
export const deviceViewSchema = z.object({
  device: deviceSchema,
  messages: z.array(inboxMessageSchema).describe('Newest first, at most 1,000'),
  action_items: z.array(actionItemSchema),
  policies: z
    .array(assignedPolicySchema)
    .describe('In assignment order, oldest first'),
  usage: usageSchema,
});
export type DeviceView = z.infer<typeof deviceViewSchema>;

const checkinReceiptSchema = z.object({
  server_time: timestampSchema,
  sync_version: z.int(),
});

export const checkinResponseSchema = z.discriminatedUnion('is_unchanged', [
  checkinReceiptSchema.extend({
    is_unchanged: z.literal(true),
    inbox_cursor: z
      .string()
      .optional()
      .describe("The request's, if it had one"),
  }),
  checkinReceiptSchema.extend({
    is_unchanged: z.literal(false),
    inbox_cursor: z.string(),
    commands: z.array(agentCommandSchema),
    ...deviceViewSchema.shape,
  }),
]);
export type CheckinResponse = z.infer<typeof checkinResponseSchema>;
