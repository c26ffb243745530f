import * as z from 'zod';
import {
  buildIntegerSchema,
  buildTextSchema,
  countSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from './common';
import { policyIdsSchema } from './policyAssignments';

export const ENROLLMENT_CODE_LENGTH = 8;

// A code of the wrong length is answered as invalid, like any other unknown code.
export const codeRequestSchema = z.object({
  code: buildTextSchema(100).toUpperCase(),
});

export const codeValidationRequestSchema = codeRequestSchema.extend({
  serial: buildTextSchema(100)
    .optional()
    .describe('Includes the policies that this tablet keeps in a hand-over'),
});
export type CodeValidationRequest = z.infer<typeof codeValidationRequestSchema>;

export const codeValidationSchema = z.object({
  organisation_name: z.string(),
  location_enabled: z.boolean(),
});
export type CodeValidation = z.infer<typeof codeValidationSchema>;

export const newEnrollmentCodeSchema = z.object({
  expires_at: timestampInputSchema,
  max_uses: buildIntegerSchema(1, 1_000_000),
  policy_ids: policyIdsSchema,
});
export type NewEnrollmentCode = z.infer<typeof newEnrollmentCodeSchema>;

export const enrollmentCodeSchema = z.object({
  code: z.string(),
  org_id: idSchema,
  expires_at: timestampSchema,
  max_uses: countSchema,
  used: countSchema,
  revoked: z.boolean(),
  state: z.enum(['active', 'expired', 'used_up', 'revoked']),
  enrollment_url: z.string(),
  policy_ids: z.array(idSchema),
  policy_names: z.array(z.string()),
  created_at: timestampSchema,
});
export type EnrollmentCode = z.infer<typeof enrollmentCodeSchema>;
