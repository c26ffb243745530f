import * as z from 'zod';
import {
  buildTextSchema,
  countSchema,
  idSchema,
  rawTextSchema,
  timestampSchema,
} from './common';
import { payloadTypeSchema } from './payloads';
import { profileTextCheck } from './policyInput';

export const newCertificateSchema = z.object({
  name: buildTextSchema(60).min(1, 'Enter a name').check(profileTextCheck),
  content_base64: z
    .base64('The file must be sent as base64')
    .min(1, 'Paste the certificate')
    .max(200_000, 'A certificate file holds at most 150 kB'),
  password: rawTextSchema.max(256).nullish(),
});
export type NewCertificate = z.infer<typeof newCertificateSchema>;

export const certificateSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: payloadTypeSchema.extract([
    'ca_certificate',
    'leaf_certificate',
    'pkcs12',
  ]),
  subject: z.string(),
  issuer: z.string(),
  fingerprint: z.string().describe('SHA-256'),
  expires_at: timestampSchema,
  validity: z.enum(['valid', 'expiring', 'expired']),
  policy_count: countSchema,
  created_at: timestampSchema,
});
export type Certificate = z.infer<typeof certificateSchema>;
