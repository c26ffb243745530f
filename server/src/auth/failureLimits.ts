import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rethrowDriverError } from '../db/errors';
import { ApiError } from '../http/ApiError';
import { MINUTE_MS } from '../time';

const WINDOW_SECONDS = 15 * 60;

/** At most `maxFailures` failed attempts per `key` in 15 minutes. Successes are not counted. */
export interface FailureLimit {
  key: string;
  maxFailures: number;
}

export interface FailureLimiter {
  assertBelowLimits(limits: FailureLimit[]): Promise<void>;
  recordFailure(limits: FailureLimit[]): Promise<void>;
}

// Keys hold what people typed into the e-mail field, so only their hashes are stored.
function getStorageKey(limit: FailureLimit): string {
  return hash('sha256', limit.key);
}

export function createFailureLimiter(pool: Pool): FailureLimiter {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    points: 0,
    duration: WINDOW_SECONDS,
  });
  return {
    async assertBelowLimits(limits) {
      for (const limit of limits) {
        const counter = await counters
          .get(getStorageKey(limit))
          .catch(rethrowDriverError);
        if (counter && counter.consumedPoints >= limit.maxFailures) {
          const remainingMinutes = Math.ceil(counter.msBeforeNext / MINUTE_MS);
          throw new ApiError(
            'rate_limited',
            `Too many failed attempts. Try again in ${remainingMinutes} min.`,
          );
        }
      }
    },
    async recordFailure(limits) {
      await Promise.all(
        limits.map(limit => counters.penalty(getStorageKey(limit))),
      ).catch(rethrowDriverError);
    },
  };
}
