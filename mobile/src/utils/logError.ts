/** For failures that the user cannot act on. Logs the message only: an axios error object holds the token. */
export function logError(error: unknown): void {
  console.warn(error instanceof Error ? error.message : String(error));
}
