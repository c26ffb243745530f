import type { DeviceTarget, RetirementPreview } from '@tabard/contract';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { matchDeviceTarget } from '../devices/matchDeviceTarget';

/** Includes cancelled items, because a file stays on the tablet when its policy is edited or removed. */
function listDownloadedCredentials(
  db: Database,
  deviceIds: readonly string[],
): Promise<RetirementPreview['downloaded_credentials']> {
  return db
    .selectFrom('action_items')
    .innerJoin('payloads', 'payloads.id', 'action_items.payload_id')
    .select(['type', 'subject'])
    .distinct()
    .where(matchAnyId('device_id', deviceIds))
    .where('downloaded_at', 'is not', null)
    .where('type', 'not in', ['passcode', 'mail'])
    .orderBy('type')
    .orderBy('subject')
    .execute();
}

export async function previewRetirement(
  { db, clock }: ServerContext,
  session: Session,
  target: DeviceTarget,
): Promise<RetirementPreview> {
  const conditions = await matchDeviceTarget(
    db,
    session.orgId,
    target,
    clock.now(),
  );
  const devices = await db
    .selectFrom('devices')
    .select('id')
    .where(eb => eb.and(conditions))
    .execute();
  const deviceIds = devices.map(device => device.id);
  return {
    device_count: deviceIds.length,
    includes_own_device: deviceIds.some(id => id === session.deviceId),
    downloaded_credentials: await listDownloadedCredentials(db, deviceIds),
  };
}
