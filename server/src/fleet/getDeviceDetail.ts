import type { DeviceDetail } from '@tabard/contract';
import type { Session } from '../auth/Session';
import { OPEN_COMMAND_TYPES } from '../commands/commandQueue';
import type { ServerContext } from '../context';
import { assertDevicesExist } from '../deviceFilter/deviceTarget';
import { listDeviceWarnings } from '../deviceFilter/warnings';
import { getDeviceView } from '../deviceState/deviceView';
import { reconcileStaleDevices } from '../deviceState/reconciliationQueue';
import { getLastLocation } from '../locations/locations';
import { selectAssignedUser } from './listDevices';

export async function getDeviceDetail(
  context: ServerContext,
  session: Session,
  deviceId: string,
): Promise<DeviceDetail> {
  const { db, clock } = context;
  await assertDevicesExist(db, session.orgId, [deviceId]);
  await reconcileStaleDevices(context, [deviceId]);
  const { device, policies, action_items, usage } = await getDeviceView(
    db,
    deviceId,
  );
  const { open_command_types, ...adminFields } = await db
    .selectFrom('devices')
    .select([
      'notes',
      selectAssignedUser().as('assigned_user'),
      OPEN_COMMAND_TYPES.as('open_command_types'),
    ])
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return {
    ...device,
    ...adminFields,
    policies,
    action_items,
    usage,
    is_retire_queued: open_command_types.includes('retire'),
    warnings: await listDeviceWarnings(db, deviceId, clock.now()),
    last_location: device.location_enabled
      ? await getLastLocation(db, deviceId)
      : null,
  };
}
