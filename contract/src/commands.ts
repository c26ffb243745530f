import * as z from 'zod';
import {
  countSchema,
  idSchema,
  requestIdSchema,
  timestampSchema,
} from './common';
import { fieldChangeSchema } from './deviceEvents';
import { deviceTargetSchema } from './deviceFilter';
import { inventorySchema } from './inventory';
import { memberReferenceSchema } from './members';
import { pageQuerySchema } from './pagination';
import { payloadSchema } from './payloads';

const commandTypeSchema = z.enum(['inventory', 'checkin', 'retire', 'message']);
export type CommandType = z.infer<typeof commandTypeSchema>;

export const commandStateSchema = z.enum([
  'queued',
  'delivered',
  'done',
  'failed',
  'cancelled',
]);
export type CommandState = z.infer<typeof commandStateSchema>;

export const agentCommandSchema = z.object({
  id: idSchema,
  type: commandTypeSchema,
  created_at: timestampSchema,
});
export type AgentCommand = z.infer<typeof agentCommandSchema>;

export const inventoryChangeSchema = fieldChangeSchema.extend({
  field: inventorySchema.keyof().exclude(['battery_pct', 'is_charging']),
});
export type InventoryChange = z.infer<typeof inventoryChangeSchema>;

const commandResultSchema = z.object({
  changes: z
    .array(inventoryChangeSchema)
    .optional()
    .describe('What an inventory request found changed'),
  is_forced: z
    .boolean()
    .optional()
    .describe('The device was retired without checking in'),
});
export type CommandResult = z.infer<typeof commandResultSchema>;

export const commandSchema = agentCommandSchema.extend({
  device_id: idSchema,
  state: commandStateSchema,
  issued_by: memberReferenceSchema,
  delivered_at: timestampSchema.nullable(),
  done_at: timestampSchema
    .nullable()
    .describe('When it became done, failed or cancelled'),
  result: commandResultSchema.nullable(),
  failure_reason: z.string().nullable(),
  cancellation_reason: z.string().nullable(),
  message_title: z.string().nullable(),
});
export type Command = z.infer<typeof commandSchema>;

export const commandListQuerySchema = pageQuerySchema.extend({
  state: commandStateSchema.optional(),
});
export type CommandListQuery = z.infer<typeof commandListQuerySchema>;

export const newCommandSchema = deviceTargetSchema
  .safeExtend({
    type: commandTypeSchema.exclude(['message']),
    force: z.boolean().optional(),
    is_lost: z
      .boolean()
      .optional()
      .describe('With a forced retirement: marks the assets as lost'),
    request_id: requestIdSchema,
  })
  .refine(
    ({ type, force, is_lost }) => !is_lost || (type === 'retire' && force),
    { path: ['is_lost'], error: 'Send it with type retire and force' },
  );
export type NewCommand = z.infer<typeof newCommandSchema>;

export const commandCreationSchema = z.object({
  created_count: countSchema,
  retired_count: countSchema
    .optional()
    .describe(
      'For a retirement without force: the signed-out devices, which are retired at once',
    ),
});
export type CommandCreation = z.infer<typeof commandCreationSchema>;

export const retirementPreviewSchema = z.object({
  device_count: countSchema,
  device_names: z.array(z.string()).describe('The first few, by name'),
  signed_out_count: countSchema.describe(
    'Devices that cannot check in, and are retired at once',
  ),
  includes_own_device: z.boolean(),
  downloaded_credentials: z.array(
    payloadSchema.pick({ type: true, subject: true }),
  ),
});
export type RetirementPreview = z.infer<typeof retirementPreviewSchema>;

/** The optional body of a write that has no other input. */
export const repeatableRequestSchema = z
  .object({ request_id: requestIdSchema })
  .nullish();
