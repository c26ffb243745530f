import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';

export async function checkHealth({
  pool,
  logger,
}: ServerContext): Promise<{ status: 'ok' }> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    logger.error({ err: error }, 'Health check failed');
    throw new ApiError('unavailable', 'The database is not answering');
  }
  return { status: 'ok' };
}
