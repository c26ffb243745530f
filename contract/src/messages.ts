import * as z from 'zod';
import {
  buildTextSchema,
  countSchema,
  idSchema,
  requestIdSchema,
  timestampSchema,
} from './common';
import { deviceTargetSchema } from './deviceFilter';
import { deviceStatusSchema } from './deviceStatus';
import { memberReferenceSchema } from './members';
import { pageQuerySchema } from './pagination';

export const MAX_MESSAGE_TITLE_LENGTH = 80;
export const MAX_MESSAGE_BODY_LENGTH = 2000;

const prioritySchema = z.enum(['normal', 'urgent']);
export type MessagePriority = z.infer<typeof prioritySchema>;

export const newMessageSchema = deviceTargetSchema.safeExtend({
  title: buildTextSchema(MAX_MESSAGE_TITLE_LENGTH).min(1, 'Enter a title'),
  body: buildTextSchema(MAX_MESSAGE_BODY_LENGTH).min(1, 'Write the message'),
  priority: prioritySchema.default('normal'),
  request_id: requestIdSchema,
});
export type NewMessage = z.infer<typeof newMessageSchema>;

const messageSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  priority: prioritySchema,
  sent_at: timestampSchema,
});

export const inboxMessageSchema = messageSchema.extend({
  read_at: timestampSchema.nullable(),
});
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

export const sentMessageSchema = messageSchema.extend({
  sent_by: memberReferenceSchema,
  recipient_count: countSchema,
  delivered_count: countSchema,
  read_count: countSchema,
});
export type SentMessage = z.infer<typeof sentMessageSchema>;

export const messageRecipientSchema = z.object({
  id: idSchema.describe('Equal to device_id'),
  device_id: idSchema,
  name: z.string(),
  status: deviceStatusSchema,
  member: memberReferenceSchema.describe(
    'Who had the device when the message was sent',
  ),
  delivered_at: timestampSchema.nullable(),
  read_at: timestampSchema.nullable(),
});
export type MessageRecipient = z.infer<typeof messageRecipientSchema>;

export const recipientListQuerySchema = pageQuerySchema.extend({
  is_read: z.stringbool('Use true or false').optional(),
});
export type RecipientListQuery = z.infer<typeof recipientListQuerySchema>;
