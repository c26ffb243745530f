import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { createQuietLoggerFactory } from '../logger';

const HEALTH_TIMEOUT_MS = 3000;

// pg's own query_timeout does not cover connecting or waiting for the pool.
async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(HEALTH_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The database did not answer within ${HEALTH_TIMEOUT_MS} ms`);
}

async function checkHealth({
  healthPool,
  logger,
}: ServerContext): Promise<{ status: 'ok' }> {
  try {
    await Promise.race([healthPool.query('SELECT 1'), rejectAfterTimeout()]);
  } catch (error) {
    logger.error({ err: error }, 'Health check failed');
    throw new ApiError('unavailable', 'The database is not answering');
  }
  return { status: 'ok' };
}

export function registerHealthRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      childLoggerFactory: createQuietLoggerFactory(app.log),
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(context),
  );
}
