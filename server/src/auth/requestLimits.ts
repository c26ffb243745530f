import { ApiError } from '../http/ApiError';
import { MINUTE_MS, type Clock } from '../time';
import type { Session } from './Session';

export const MAX_REQUESTS_PER_MINUTE = 300;

/** Counts one request of the session's enrollment, and throws 429 past `MAX_REQUESTS_PER_MINUTE`. */
export type RequestLimiter = (session: Pick<Session, 'enrollmentId'>) => void;

export function createTooManyRequestsError(): ApiError {
  return new ApiError(
    'rate_limited',
    'Too many requests. Try again in a minute.',
  );
}

/** All enrollments share one window, because a timer or an object for each is too large for a whole fleet. */
export function createRequestLimiter(clock: Clock): RequestLimiter {
  const requestCounts = new Map<string, number>();
  let windowStartMs = 0;
  return ({ enrollmentId }) => {
    if (enrollmentId === null) {
      return;
    }
    const nowMs = clock.now().getTime();
    if (Math.abs(nowMs - windowStartMs) >= MINUTE_MS) {
      windowStartMs = nowMs;
      requestCounts.clear();
    }
    const requestCount = requestCounts.get(enrollmentId) ?? 0;
    if (requestCount >= MAX_REQUESTS_PER_MINUTE) {
      throw createTooManyRequestsError();
    }
    requestCounts.set(enrollmentId, requestCount + 1);
  };
}
