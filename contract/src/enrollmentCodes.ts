import * as z from 'zod';
import {
  buildIntegerSchema,
  buildTextSchema,
  countSchema,
  idSchema,
  requestIdSchema,
  timestampInputSchema,
  timestampSchema,
} from './common';
import { groupReferenceSchema } from './groups';
import { policyIdsSchema } from './policyAssignments';

export const ENROLLMENT_CODE_LENGTH = 8;
const MAX_LIFETIME_MIN = 366 * 24 * 60;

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

export const enrollmentCodeFieldsSchema = z.object({
  max_uses: buildIntegerSchema(1, 1_000_000),
  policy_ids: policyIdsSchema,
  group_id: idSchema.nullish(),
});

export const newEnrollmentCodeSchema = enrollmentCodeFieldsSchema
  .extend({
    expires_at: timestampInputSchema.optional(),
    lifetime_min: buildIntegerSchema(1, MAX_LIFETIME_MIN)
      .optional()
      .describe("Minutes from now, by the server's clock"),
    request_id: requestIdSchema,
  })
  .refine(
    code =>
      (code.expires_at === undefined) !== (code.lifetime_min === undefined),
    { path: ['expires_at'], error: 'Send either expires_at or lifetime_min' },
  );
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
  group_id: idSchema.nullable(),
  group: groupReferenceSchema.nullable(),
  created_at: timestampSchema,
});
export type EnrollmentCode = z.infer<typeof enrollmentCodeSchema>;
