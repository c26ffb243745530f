import type { ServerContext } from '../context';
import { addMilliseconds, DAY_MS } from '../time';

const LOCATION_RETENTION_MS = 30 * DAY_MS;

/** Samples recorded before this time are not kept. */
export function getRetentionCutoff(now: Date): Date {
  return addMilliseconds(now, -LOCATION_RETENTION_MS);
}

export async function deleteExpiredLocations({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .deleteFrom('location_samples')
    .where('recorded_at', '<', getRetentionCutoff(clock.now()).toISOString())
    .execute();
}
