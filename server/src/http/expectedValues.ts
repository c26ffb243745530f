import type { ExpectedValues } from '@tabard/contract';
import { ApiError, createInvalidInputError } from './ApiError';

function describeConflict(storedValue: unknown): string {
  if (storedValue === null) {
    return 'Another administrator cleared this.';
  }
  if (typeof storedValue === 'boolean') {
    return `Another administrator turned this ${storedValue ? 'on' : 'off'}.`;
  }
  return `Another administrator changed this to "${String(storedValue)}".`;
}

/**
 * Throws 409 when a field of `storedRecord`, which must be locked, has neither the value that the
 * editor saw nor the one in `sentFields`.
 */
export function assertExpectedValues(
  storedRecord: object,
  sentFields: object,
  expectedValues: ExpectedValues = {},
): void {
  const storedValues = new Map(Object.entries(storedRecord));
  const sentValues = new Map(Object.entries(sentFields));
  const fieldErrors: Record<string, string> = {};
  for (const [field, expectedValue] of Object.entries(expectedValues)) {
    if (!storedValues.has(field)) {
      throw createInvalidInputError({
        [`expected_values.${field}`]: 'Unknown field',
      });
    }
    const storedValue: unknown = storedValues.get(field);
    if (
      storedValue !== expectedValue &&
      storedValue !== sentValues.get(field)
    ) {
      fieldErrors[field] = describeConflict(storedValue);
    }
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw new ApiError(
      'version_conflict',
      'Another administrator changed this while you were editing.',
      fieldErrors,
    );
  }
}
