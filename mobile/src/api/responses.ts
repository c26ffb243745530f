import type { AxiosResponse } from 'axios';
import type * as z from 'zod';
import { logError } from '../utils/logError';
import { ApiError, createNetworkError } from './ApiError';
import { parseServerData } from './parseServerData';

const MAX_LOGGED_ISSUES = 5;

// A captive portal answers any request with 200 and HTML, so a success status alone proves nothing.

export function parseBody<Body>(
  schema: z.ZodType<Body>,
  { data, config }: AxiosResponse<unknown>,
): Body {
  if (typeof data !== 'object') {
    throw createNetworkError();
  }
  const result = parseServerData(schema, data);
  if (!result.success) {
    // Paths and messages only: a value can be a token.
    const issues = result.error.issues
      .slice(0, MAX_LOGGED_ISSUES)
      .map(({ path, message }) => `${path.join('.')}: ${message}`);
    logError(`Invalid response body from ${config.url}. ${issues.join('; ')}`);
    throw new ApiError(
      'invalid_response',
      "Tabard cannot read the server's answer. Update Tabard, or tell your IT administrator.",
    );
  }
  return result.data;
}

export function assertNoContent(response: AxiosResponse<unknown>): void {
  if (response.status !== 204) {
    throw createNetworkError();
  }
}
