import { ApiError } from '../api/ApiError';
import { StorageError } from '../storage/StorageError';

/** Returns text for users. Other errors' messages are written for programmers. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof StorageError
    ? error.message
    : 'Something went wrong. Try again.';
}
