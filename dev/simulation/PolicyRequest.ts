import type { policyFieldsSchema } from '@tabard/contract';
import type * as z from 'zod';

/** The body of `POST /policies`, in which only `name` is required. */
export type PolicyRequest = z.input<typeof policyFieldsSchema>;
