import type { LocationSample } from '@tabard/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { selectRows } from '../db/bulkWrites';
import type { Database, DatabaseTransaction } from '../db/database';
import type { ScheduledJob } from '../jobs/startJobs';
import { addMilliseconds, DAY_MS } from '../time';

const LOCATION_RETENTION_MS = 30 * DAY_MS;
// The app corrects sample times by its offset to server_time, which is off by the request's latency.
const CLOCK_TOLERANCE = sql`interval '2 minutes'`;

/** Samples recorded before this time are not kept. */
function getRetentionCutoff(now: Date): Date {
  return addMilliseconds(now, -LOCATION_RETENTION_MS);
}

/**
 * Stores at most one sample per enrollment and minute. Ignores those with an implausible time, and
 * all of them unless a policy enables location. The devices must be locked.
 */
export async function saveLocations(
  transaction: DatabaseTransaction,
  samples: readonly (LocationSample & { enrollment_id: string })[],
  now: Date,
): Promise<void> {
  if (samples.length === 0) {
    return;
  }
  // PostgreSQL refuses a UTC offset of 16 hours or more, which ISO 8601 allows.
  const utcSamples = samples.map(sample => ({
    ...sample,
    recorded_at: new Date(sample.recorded_at).toISOString(),
  }));
  await sql`
    INSERT INTO location_samples (enrollment_id, recorded_at, lat, lng, accuracy_m)
    SELECT DISTINCT ON (enrollment_id, minute) enrollment_id, recorded_at, lat, lng, accuracy_m
    FROM ${selectRows('location_samples', utcSamples)} AS samples, date_trunc('minute', recorded_at) AS minute
    WHERE recorded_at BETWEEN ${getRetentionCutoff(now)} AND ${now}::timestamptz + ${CLOCK_TOLERANCE}
      AND recorded_at >= (
        SELECT started_at - ${CLOCK_TOLERANCE} FROM enrollments
        WHERE id = samples.enrollment_id AND (SELECT location_enabled FROM devices WHERE id = device_id)
      )
      AND NOT EXISTS (
        SELECT FROM location_samples AS stored
        WHERE stored.enrollment_id = samples.enrollment_id
          AND stored.recorded_at >= minute AND stored.recorded_at < minute + interval '1 minute'
        OFFSET 0
      )
    ORDER BY enrollment_id, minute, recorded_at DESC
  `.execute(transaction);
}

/** The newest sample of the device's latest enrollment. */
export async function getLastLocation(
  db: Database,
  deviceId: string,
): Promise<LocationSample | null> {
  const latestEnrollmentId = db
    .selectFrom('enrollments')
    .select('id')
    .where('device_id', '=', deviceId)
    .orderBy('sequence_number', 'desc')
    .limit(1);
  const sample = await db
    .selectFrom('location_samples')
    .select(['lat', 'lng', 'accuracy_m', 'recorded_at'])
    .where('enrollment_id', '=', latestEnrollmentId)
    .orderBy('recorded_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return sample ?? null;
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

export const LOCATION_RETENTION_JOB: ScheduledJob = {
  name: 'delete-expired-locations',
  cron: '*/15 * * * *',
  run: deleteExpiredLocations,
};
