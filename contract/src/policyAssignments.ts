import * as z from 'zod';
import { countSchema, idSchema } from './common';
import { deviceTargetSchema } from './deviceFilter';

export const policyIdsSchema = z
  .array(idSchema)
  .max(100, 'Choose at most 100 policies')
  .default([]);

export const assignmentChangeSchema = deviceTargetSchema
  .safeExtend({
    add_policy_ids: policyIdsSchema,
    remove_policy_ids: policyIdsSchema,
  })
  .refine(
    change =>
      !change.add_policy_ids.some(id => change.remove_policy_ids.includes(id)),
    {
      path: ['remove_policy_ids'],
      error: 'A policy cannot be both assigned and removed',
    },
  );
export type AssignmentChange = z.infer<typeof assignmentChangeSchema>;

export const assignmentResultSchema = z.object({
  device_count: countSchema,
  added_count: countSchema,
  removed_count: countSchema,
});
export type AssignmentResult = z.infer<typeof assignmentResultSchema>;
