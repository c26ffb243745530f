import { ApiError } from './ApiError';

export const MAX_PENDING_REQUESTS = 2000;

export function createUnavailableError(): ApiError {
  return new ApiError('unavailable', 'The server is busy. Try again.');
}

/**
 * Makes a hook or handler throw 503 while `MAX_PENDING_REQUESTS` of its calls are unsettled. Calls
 * are counted, not connections, because a request holds its memory after its client has gone.
 */
export function limitPendingRequests<Arguments extends unknown[]>(
  handleRequest: (...handlerArguments: Arguments) => unknown,
): (...handlerArguments: Arguments) => Promise<unknown> {
  let pendingCount = 0;
  return async (...handlerArguments) => {
    if (pendingCount >= MAX_PENDING_REQUESTS) {
      throw createUnavailableError();
    }
    pendingCount += 1;
    try {
      return await handleRequest(...handlerArguments);
    } finally {
      pendingCount -= 1;
    }
  };
}
