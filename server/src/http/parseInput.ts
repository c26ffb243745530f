import type { ZodError, ZodType } from 'zod';
import { createInvalidInputError, type ApiError } from './ApiError';

export const MAX_FIELD_ERRORS = 50;

export function convertZodError({ issues }: ZodError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_FIELD_ERRORS)) {
    fieldErrors[issue.path.join('.') || 'request'] ??= issue.message;
  }
  return createInvalidInputError(fieldErrors);
}

/** Throws the API's 422 error when `input` does not match `schema`. */
export function parseInput<Output>(
  schema: ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw convertZodError(result.error);
  }
  return result.data;
}
