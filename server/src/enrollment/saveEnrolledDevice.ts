import type { EnrollRequest } from '@tabard/contract';
import { sql, type Selectable } from 'kysely';
import { createAlerts } from '../alerts/createAlerts';
import type { Session } from '../auth/Session';
import { getInventoryColumns } from '../checkin/inventoryColumns';
import { saveInventory } from '../checkin/saveInventory';
import type { DatabaseTransaction, Tables } from '../db/database';
import { recordDeviceEvent } from '../devices/recordDeviceEvents';
import { closeEnrollments } from './closeEnrollments';
import { setDeviceStatus } from './setDeviceStatus';

type DeviceRow = Selectable<Tables['devices']>;

export interface EnrollingMember extends Pick<Session, 'userId' | 'orgId'> {
  displayName: string;
}

async function recordAssignedUserChange(
  transaction: DatabaseTransaction,
  device: DeviceRow,
  member: EnrollingMember,
  now: Date,
): Promise<void> {
  const { display_name: previousName } = await transaction
    .selectFrom('members')
    .select('display_name')
    .where('user_id', '=', device.user_id)
    .executeTakeFirstOrThrow();
  await recordDeviceEvent(
    transaction,
    [device.id],
    {
      type: 'field_changed',
      field: 'assigned_user',
      old_value: previousName,
      new_value: member.displayName,
    },
    member.userId,
    now,
  );
  await createAlerts(
    transaction,
    [
      {
        org_id: device.org_id,
        device_id: device.id,
        type: 'assigned_user_changed',
        title: 'Assigned user changed',
        body: `${member.displayName} enrolled ${device.name}, which was assigned to ${previousName}.`,
      },
    ],
    now,
  );
}

async function resetDevice(
  transaction: DatabaseTransaction,
  member: EnrollingMember,
  { serial, serial_source, inventory }: EnrollRequest,
  now: Date,
): Promise<string> {
  const device = await transaction
    .selectFrom('devices')
    .selectAll()
    .where('org_id', '=', member.orgId)
    .where(sql<boolean>`upper(serial) = upper(${serial})`)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await closeEnrollments(transaction, [device.id], now);
  await setDeviceStatus(
    transaction,
    [device.id],
    'enrolled',
    member.userId,
    now,
  );
  await transaction
    .updateTable('devices')
    .set({
      user_id: member.userId,
      serial_source,
      location_permission: 'undetermined',
      last_checkin: now,
    })
    .where('id', '=', device.id)
    .execute();
  if (inventory) {
    await saveInventory(transaction, device, inventory, now);
  }
  if (device.user_id !== member.userId) {
    await recordAssignedUserChange(transaction, device, member, now);
  }
  return device.id;
}

/** Creates the device, or resets the one that has `request.serial`. Returns its id, with its row locked. */
export async function saveEnrolledDevice(
  transaction: DatabaseTransaction,
  member: EnrollingMember,
  request: EnrollRequest,
  now: Date,
): Promise<string> {
  // ON CONFLICT waits for a concurrent insert of the same serial, so resetDevice then finds that row.
  const newDevice = await transaction
    .insertInto('devices')
    .values({
      ...(request.inventory && getInventoryColumns(request.inventory)),
      org_id: member.orgId,
      user_id: member.userId,
      serial: request.serial,
      serial_source: request.serial_source,
      enrolled_at: now,
      last_checkin: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return newDevice?.id ?? resetDevice(transaction, member, request, now);
}
