import type { AxiosResponse } from 'axios';
import type * as z from 'zod';
import { createNetworkError } from './ApiError';

// A captive portal answers any request with 200 and HTML, so a success status alone proves nothing.

export function parseBody<Body>(
  schema: z.ZodType<Body>,
  response: AxiosResponse<unknown>,
): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw createNetworkError();
  }
  return result.data;
}

export function assertNoContent(response: AxiosResponse<unknown>): void {
  if (response.status !== 204) {
    throw createNetworkError();
  }
}
