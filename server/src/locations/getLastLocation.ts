import type { LocationSample } from '@tabard/contract';
import type { Database } from '../db/database';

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
