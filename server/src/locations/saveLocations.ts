import type { LocationSample } from '@tabard/contract';
import type { AgentSession } from '../auth/Session';
import type { DatabaseTransaction } from '../db/database';
import { hasLocationPolicy } from '../policies/locationPolicy';
import { addMilliseconds, MINUTE_MS } from '../time';
import { getRetentionCutoff } from './retention';

// The app corrects sample times by its offset to server_time, which is off by the request's latency.
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

function isAcceptedTime(
  recordedAt: Date,
  enrolledAt: Date,
  now: Date,
): boolean {
  return (
    recordedAt >= getRetentionCutoff(now) &&
    recordedAt >= addMilliseconds(enrolledAt, -CLOCK_TOLERANCE_MS) &&
    recordedAt <= addMilliseconds(now, CLOCK_TOLERANCE_MS)
  );
}

/** Ignores repeats and samples with an implausible time, and all samples unless a policy enables location. */
export async function saveLocations(
  transaction: DatabaseTransaction,
  session: AgentSession,
  samples: readonly LocationSample[],
  now: Date,
): Promise<void> {
  const enrollment = await transaction
    .selectFrom('enrollments')
    .innerJoin('devices', 'devices.id', 'enrollments.device_id')
    .select(['started_at', hasLocationPolicy().as('has_location_policy')])
    .where('enrollments.id', '=', session.enrollmentId)
    .executeTakeFirstOrThrow();
  const enrolledAt = new Date(enrollment.started_at);
  const rows = samples
    .map(sample => ({
      ...sample,
      enrollment_id: session.enrollmentId,
      recorded_at: new Date(sample.recorded_at),
    }))
    .filter(row => isAcceptedTime(row.recorded_at, enrolledAt, now));
  if (enrollment.has_location_policy && rows.length > 0) {
    await transaction
      .insertInto('location_samples')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
