import * as z from 'zod';
import {
  buildTextSchema,
  countSchema,
  expectedValuesSchema,
  idSchema,
  rawTextSchema,
  requestIdSchema,
  timestampSchema,
} from './common';
import { pageQuerySchema } from './pagination';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;

export const roleSchema = z.enum(
  ['employee', 'admin'],
  'Choose employee or admin',
);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = buildTextSchema(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an e-mail address');

export const displayNameSchema = buildTextSchema(100).min(1, 'Enter a name');

export const newPasswordSchema = rawTextSchema
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const memberReferenceSchema = z.object({
  user_id: idSchema,
  display_name: z.string(),
});
export type MemberReference = z.infer<typeof memberReferenceSchema>;

export const memberSchema = memberReferenceSchema.extend({
  org_id: idSchema,
  email: z.string(),
  role: roleSchema,
  is_active: z.boolean(),
  is_erased: z.boolean().default(false),
  device_count: countSchema,
  created_at: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberListQuerySchema = pageQuerySchema.extend({
  search: buildTextSchema(200).optional(),
  role: roleSchema.optional(),
});
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;

export const newMemberSchema = z.object({
  email: emailSchema,
  display_name: displayNameSchema,
  role: roleSchema.default('employee'),
  password: newPasswordSchema,
  is_active: z.boolean().default(true),
  request_id: requestIdSchema,
});
export type NewMember = z.infer<typeof newMemberSchema>;

export const memberUpdateSchema = z
  .object({
    email: emailSchema,
    display_name: displayNameSchema,
    role: roleSchema,
    password: newPasswordSchema,
    is_active: z.boolean(),
    expected_values: expectedValuesSchema,
    request_id: requestIdSchema,
  })
  .partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;
