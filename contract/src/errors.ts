import * as z from 'zod';

const errorCodeSchema = z.enum([
  'invalid_input',
  'invalid',
  'invalid_credentials',
  'unauthorized',
  'forbidden',
  'not_enrolled',
  'not_found',
  'conflict',
  'version_conflict',
  'target_changed',
  'policy_in_use',
  'certificate_in_use',
  'invalid_transition',
  'last_admin',
  'enrollment_closed',
  'rate_limited',
  'internal_error',
  'unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  field_errors: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
