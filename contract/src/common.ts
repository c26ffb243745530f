import * as z from 'zod';

// With the `u` flag the range matches unpaired surrogates only. PostgreSQL stores neither those nor NUL.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.guid('Not a valid id').toLowerCase();
export const timestampSchema = z.iso.datetime();
export const countSchema = z.int().min(0);

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1970' && isoText < '9999';
}

export const dateSchema = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD', abort: true })
  .refine(isSupportedYear, 'Enter a year from 1970 to 9998');

/** A timestamp in a request, which may carry any UTC offset. */
export const timestampInputSchema = z.iso
  .datetime({
    offset: true,
    error: 'Enter an ISO 8601 date and time',
    abort: true,
  })
  .refine(isSupportedYear, 'Enter a year from 1970 to 9998');

/** Untrimmed text that PostgreSQL can store. Every string in a request derives from it. */
export const rawTextSchema = z
  .string('Enter a value')
  .refine(
    text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    'Remove the unreadable character',
  );

export function buildTextSchema(maxLength: number): z.ZodString {
  return rawTextSchema
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** The client chooses it. A request that repeats it gets the first result. */
export const requestIdSchema = buildTextSchema(100).min(1).optional();

export const expectedValuesSchema = z
  .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
  .optional()
  .describe(
    'Field values as the editor last saw them. A field that has changed since then gives 409',
  );
export type ExpectedValues = z.infer<typeof expectedValuesSchema>;

export function buildIntegerSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}`;
  return z.int(message).min(min, message).max(max, message);
}

/** A missing or invalid value becomes null, so that it cannot fail the request that holds it. */
export function buildLenientSchema<Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value | null, Value | null | undefined> {
  return schema.nullable().catch(null).default(null);
}

export const idParamsSchema = z.object({ id: idSchema });
