import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';
import { createInvalidInputError, type ApiError } from './ApiError';

export const MAX_FIELD_ERRORS = 50;

function convertZodError({ issues }: z.ZodError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_FIELD_ERRORS)) {
    fieldErrors[issue.path.join('.') || 'request'] ??= issue.message;
  }
  return createInvalidInputError(fieldErrors);
}

/** Throws the API's 422 error when `input` does not match `schema`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw convertZodError(result.error);
  }
  return result.data;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({
  schema,
}) => {
  const compiledSchema = z.compile(schema);
  return input => {
    const { data, error } = compiledSchema.safeParse(input);
    return error ? { error: convertZodError(error) } : { value: data };
  };
};

/** Parsing removes the fields that `schema` does not declare, and throws for an invalid response. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  const compiledSchema = z.compile(schema);
  return body => JSON.stringify(compiledSchema.parse(body));
};
