import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from './common';
import { buildPageSchema } from './pagination';

/** An organisation's admins share one list, so an alert that one admin read is read for all. */
export const alertSchema = z.object({
  id: idSchema,
  type: z.enum([
    'limit_reached',
    'unenroll_requested',
    'assigned_user_changed',
    'certificate_expiring',
    'retirement_cancelled',
    'asset_tag_unlinked',
    'lost_device_enrollment',
  ]),
  title: z.string(),
  body: z.string(),
  device_id: idSchema.nullable(),
  certificate_id: idSchema.nullable(),
  created_at: timestampSchema,
  read_at: timestampSchema.nullable(),
});
export type AdminAlert = z.infer<typeof alertSchema>;

export const alertPageSchema = buildPageSchema(alertSchema).extend({
  unread_count: countSchema,
});
export type AlertPage = z.infer<typeof alertPageSchema>;
