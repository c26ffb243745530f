import type * as z from 'zod';

/** True for a value of the right JSON type that only this version's contract rules out. */
function isContractExtension(issue: z.core.$ZodIssue): boolean {
  switch (issue.code) {
    case 'invalid_value':
      return typeof issue.input === 'string';
    case 'unrecognized_keys':
    case 'too_big':
    case 'too_small':
      return true;
    default:
      return false;
  }
}

/**
 * Like `schema.safeParse`, but accepts what a newer server adds: enum values, keys of a record
 * and wider limits. The type of `data` does not list those values, so a look-up by an enum
 * from the server needs a fallback.
 */
export function parseServerData<Data>(
  schema: z.ZodType<Data>,
  json: unknown,
): z.ZodSafeParseResult<Data> {
  const result = schema.safeParse(json, { reportInput: true });
  return result.error?.issues.every(isContractExtension)
    ? { success: true, data: json as Data }
    : result;
}
