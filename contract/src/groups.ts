import * as z from 'zod';
import {
  buildTextSchema,
  countSchema,
  idSchema,
  requestIdSchema,
} from './common';
import { policyReferenceSchema } from './policyInput';

export const groupReferenceSchema = z.object({
  id: idSchema,
  name: z.string(),
});

export const groupInputSchema = z.object({
  name: buildTextSchema(60).min(1, 'Enter a name'),
  request_id: requestIdSchema,
});
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupSchema = groupReferenceSchema.extend({
  device_count: countSchema.describe('Without retired devices'),
  policies: z
    .array(policyReferenceSchema)
    .describe('Without those for all devices'),
});
export type Group = z.infer<typeof groupSchema>;
