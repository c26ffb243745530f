import * as z from 'zod';
import { idSchema } from './common';

export const groupReferenceSchema = z.object({
  id: idSchema,
  name: z.string(),
});
