/** An error whose `message` is written for users. */
export class UserFacingError extends Error {}

/** Returns text for users. Other errors' messages are written for programmers. */
export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Try again.';
}
