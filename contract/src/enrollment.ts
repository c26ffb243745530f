import * as z from 'zod';
import { assetTagSchema } from './assets';
import { idSchema, requestIdSchema } from './common';
import { deviceSchema } from './devices';
import { codeRequestSchema } from './enrollmentCodes';
import { inventorySchema } from './inventory';
import { serialSchema, serialSourceSchema } from './serial';

export const enrollRequestSchema = codeRequestSchema.extend({
  serial: serialSchema,
  serial_source: serialSourceSchema.default('hardware'),
  asset_tag: assetTagSchema
    .nullish()
    .describe(
      'A tag that cannot be linked alerts the admins, and does not fail the enrollment',
    ),
  request_id: requestIdSchema,
  inventory: inventorySchema.optional(),
});
export type EnrollRequest = z.infer<typeof enrollRequestSchema>;

export const enrollResponseSchema = z.object({
  enrollment_id: idSchema,
  device: deviceSchema,
});
export type EnrollResponse = z.infer<typeof enrollResponseSchema>;
