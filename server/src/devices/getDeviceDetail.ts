import type { DeviceDetail } from '@tabard/contract';
import { sql } from 'kysely';
import { listActionItems } from '../actions/listActionItems';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/ApiError';
import { getLastLocation } from '../locations/getLastLocation';
import { listAssignedPolicies } from '../policies/listAssignedPolicies';
import { getUsage } from '../usage/getUsage';
import { addReasonMessages, selectDevices } from './getDevice';
import { selectAssignedUser } from './listDevices';
import { listDeviceWarnings } from './listDeviceWarnings';

const IS_RETIRE_QUEUED = sql<boolean>`EXISTS (
  SELECT FROM commands WHERE device_id = devices.id AND type = 'retire' AND done_at IS NULL
)`;

export async function getDeviceDetail(
  { db, clock }: ServerContext,
  session: Session,
  deviceId: string,
): Promise<DeviceDetail> {
  const now = clock.now();
  const row = await selectDevices(db)
    .select([
      'notes',
      selectAssignedUser().as('assigned_user'),
      IS_RETIRE_QUEUED.as('is_retire_queued'),
    ])
    .where('id', '=', deviceId)
    .where('org_id', '=', session.orgId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Device'));
  const policies = await listAssignedPolicies(db, [deviceId]);
  return {
    ...addReasonMessages(row),
    policies,
    warnings: await listDeviceWarnings(db, deviceId, now),
    action_items: await listActionItems(db, deviceId, now),
    usage: await getUsage(db, deviceId, policies, session.timeZone, now),
    last_location: row.location_enabled
      ? await getLastLocation(db, deviceId)
      : null,
  };
}
