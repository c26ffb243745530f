import * as z from 'zod';
import { countSchema, idSchema, requestIdSchema } from './common';
import { deviceTargetSchema } from './deviceFilter';

export const policyIdsSchema = z
  .array(idSchema)
  .max(100, 'Choose at most 100 policies')
  .default([]);

export const assignmentChangeSchema = deviceTargetSchema
  .safeExtend({
    add_policy_ids: policyIdsSchema,
    remove_policy_ids: policyIdsSchema,
    request_id: requestIdSchema,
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
  changed_device_count: countSchema,
  added_count: countSchema,
  removed_count: countSchema,
});
export type AssignmentResult = z.infer<typeof assignmentResultSchema>;

export const policyScopeSchema = z.object({
  includes_all_devices: z.boolean().default(false),
  group_ids: z
    .array(idSchema)
    .max(1000, 'Choose at most 1,000 groups')
    .default([]),
  request_id: requestIdSchema,
});
export type PolicyScope = z.infer<typeof policyScopeSchema>;

export const groupAssignmentSchema = deviceTargetSchema.safeExtend({
  group_id: idSchema.nullable().describe('Null removes the group'),
  request_id: requestIdSchema,
});
export type GroupAssignment = z.infer<typeof groupAssignmentSchema>;

export const groupAssignmentResultSchema = z.object({
  device_count: countSchema,
  changed_device_count: countSchema,
});
export type GroupAssignmentResult = z.infer<typeof groupAssignmentResultSchema>;
