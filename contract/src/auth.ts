import * as z from 'zod';
import { idSchema, rawTextSchema } from './common';
import {
  emailSchema,
  MAX_PASSWORD_LENGTH,
  memberSchema,
  newPasswordSchema,
} from './members';

const existingPasswordSchema = rawTextSchema
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
  enrollment_id: idSchema.nullish(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({
  refresh_token: rawTextSchema.max(200),
});

export const tokenPairSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.int(),
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const passwordChangeSchema = z.object({
  current_password: existingPasswordSchema,
  new_password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountSchema = memberSchema
  .pick({
    user_id: true,
    org_id: true,
    email: true,
    display_name: true,
    role: true,
  })
  .extend({
    enrollment_id: idSchema
      .nullable()
      .default(null)
      .describe('The enrollment that the token is bound to'),
    organisation: z.object({
      id: idSchema,
      name: z.string(),
      time_zone: z.string(),
    }),
  });
export type Account = z.infer<typeof accountSchema>;
