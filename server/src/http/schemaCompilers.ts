import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';
import { convertZodError } from './parseInput';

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
