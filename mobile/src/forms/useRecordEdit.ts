import type { ExpectedValues } from '@tabard/contract';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ApiError } from '../api/ApiError';

/** The changed fields of a record, and the values that the admin saw in them. */
export type RecordEdit<Changes> = Changes & { expected_values: ExpectedValues };

export function filterFields(
  values: object,
  isKept: (field: string) => boolean,
): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => isKept(field)),
  );
}

function explainConflict({ code, message, fieldErrors }: ApiError): ApiError {
  const entries = Object.entries(fieldErrors).map(([field, text]) => [
    field,
    `${text} Save again to replace it.`,
  ]);
  return new ApiError(code, message, {
    fieldErrors: Object.fromEntries(entries),
  });
}

/**
 * Returns a function that saves changes to the top-level fields of `record`. It rejects once for
 * a field that someone else has changed since the caller mounted, and the next call replaces that value.
 */
export function useRecordEdit<Changes extends object>(
  record: object,
  saveEdit: (edit: RecordEdit<Changes>) => Promise<unknown>,
): (changes: Changes) => Promise<void> {
  // A refetched `record` holds values that the admin has not seen.
  const seenValuesRef = useRef(record);
  return async changes => {
    try {
      await saveEdit({
        ...changes,
        expected_values: filterFields(
          seenValuesRef.current,
          field => field in changes,
        ),
      });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'version_conflict') {
        seenValuesRef.current = filterFields(
          seenValuesRef.current,
          field => !(field in error.fieldErrors),
        );
        throw explainConflict(error);
      }
      throw error;
    }
  };
}
