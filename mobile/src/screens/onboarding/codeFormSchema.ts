import { codeRequestSchema, ENROLLMENT_CODE_LENGTH } from '@tabard/contract';
import * as z from 'zod';

/** Refuses an incomplete code on the tablet, because the server counts it as a failed guess. */
export const codeFormSchema = z.object({
  code: codeRequestSchema.shape.code.length(
    ENROLLMENT_CODE_LENGTH,
    `Enter all ${ENROLLMENT_CODE_LENGTH} letters and digits`,
  ),
});
