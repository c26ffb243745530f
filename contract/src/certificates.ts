import * as z from 'zod';
import {
  buildTextSchema,
  countSchema,
  idSchema,
  rawTextSchema,
  requestIdSchema,
  timestampSchema,
} from './common';
import { payloadTypeSchema } from './payloads';
import {
  certificateIdSchema,
  policyReferenceSchema,
  profileTextCheck,
} from './policyInput';

export const MAX_CERTIFICATE_NAME_LENGTH = 60;
export const MAX_CERTIFICATE_FILE_BYTES = 150_000;

export const newCertificateSchema = z.object({
  name: buildTextSchema(MAX_CERTIFICATE_NAME_LENGTH)
    .min(1, 'Enter a name')
    .check(profileTextCheck)
    .optional()
    .describe("The default is the certificate's common name"),
  content_base64: z
    .base64('The file must be sent as base64')
    .min(1, 'This file is empty')
    .max(
      (MAX_CERTIFICATE_FILE_BYTES * 4) / 3,
      'A certificate file holds at most 150 kB',
    ),
  password: rawTextSchema.max(256).nullish(),
  request_id: requestIdSchema,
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
  is_intermediate_ca: z.boolean(),
  key_type: z
    .enum(['RSA', 'ECDSA256', 'ECDSA384', 'ECDSA521'])
    .nullable()
    .describe('Set for an identity that Wi-Fi and VPN profiles can use'),
  alt_name: z
    .string()
    .nullable()
    .describe("An identity's first DNS, e-mail or IP subjectAltName"),
  valid_from: timestampSchema.nullable(),
  expires_at: timestampSchema,
  validity: z.enum(['not_yet_valid', 'valid', 'expiring', 'expired']),
  policy_count: countSchema,
  policies: z.array(policyReferenceSchema),
  created_at: timestampSchema,
});
export type Certificate = z.infer<typeof certificateSchema>;

/** The first of `certificates`, which lists the file's roots first. */
export const certificateUploadSchema = certificateSchema.extend({
  certificates: z.array(
    certificateSchema.extend({
      is_new: z.boolean().describe('False when it had been added before'),
    }),
  ),
});
export type CertificateUpload = z.infer<typeof certificateUploadSchema>;

export const certificateReplacementSchema = z.object({
  replacement_id: certificateIdSchema,
  request_id: requestIdSchema,
});
export type CertificateReplacement = z.infer<
  typeof certificateReplacementSchema
>;

export const replacementResultSchema = z.object({ policy_count: countSchema });
export type ReplacementResult = z.infer<typeof replacementResultSchema>;
