import type { EnrollRequest } from '@tabard/contract';
import { sql } from 'kysely';
import { createAlerts } from '../alerts/alerts';
import type { Session } from '../auth/Session';
import type { DatabaseTransaction } from '../db/database';
import { matchQueuedRetirement } from '../deviceFilter/matchDeviceFilter';
import { recordDeviceEvents } from '../deviceState/deviceEvents';
import type { DeviceRow } from '../deviceState/facts';
import {
  getVolatileColumns,
  saveTrackedInventory,
} from '../deviceState/inventory';
import { closeEnrollments, setDeviceStatus } from '../deviceState/lifecycle';
import { lockDevice } from '../deviceState/locks';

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
  const event = {
    device_id: device.id,
    type: 'field_changed',
    field: 'assigned_user',
    old_value: previousName,
    new_value: member.displayName,
    actor_user_id: member.userId,
  } as const;
  await recordDeviceEvents(transaction, [event], now);
  const alert = {
    org_id: device.org_id,
    device_id: device.id,
    type: 'assigned_user_changed',
    title: 'Assigned user changed',
    body: `${member.displayName} enrolled ${device.name}, which was assigned to ${previousName}.`,
  } as const;
  await createAlerts(transaction, [alert], now);
}

function alertCancelledRetirement(
  transaction: DatabaseTransaction,
  device: DeviceRow,
  member: EnrollingMember,
  now: Date,
): Promise<void> {
  const alert = {
    org_id: device.org_id,
    device_id: device.id,
    type: 'retirement_cancelled',
    title: 'Retirement cancelled',
    body: `${member.displayName} enrolled ${device.name} again before it was retired. It is still in use.`,
  } as const;
  return createAlerts(transaction, [alert], now);
}

async function resetDevice(
  transaction: DatabaseTransaction,
  member: EnrollingMember,
  { serial, serial_source, inventory }: EnrollRequest,
  now: Date,
): Promise<string> {
  const { id, isRetireQueued } = await transaction
    .selectFrom('devices')
    .select(['id', matchQueuedRetirement().as('isRetireQueued')])
    .where('org_id', '=', member.orgId)
    .where(sql<boolean>`upper(serial) = upper(${serial})`)
    .executeTakeFirstOrThrow();
  const device = await lockDevice(transaction, member.orgId, id);
  await closeEnrollments(
    transaction,
    [id],
    'The tablet was enrolled again',
    now,
  );
  await setDeviceStatus(
    transaction,
    [{ ...device, actorUserId: member.userId }],
    'enrolled',
    now,
  );
  await transaction
    .updateTable('devices')
    .set({
      user_id: member.userId,
      serial_source,
      location_permission: 'undetermined',
      last_checkin: now,
      // Without an inventory, the new user would see the previous user's network.
      connection_type: null,
      wifi_ssid: null,
      ip: null,
      ...(inventory && getVolatileColumns(inventory)),
    })
    .where('id', '=', id)
    .execute();
  if (inventory) {
    await saveTrackedInventory(transaction, [{ device, inventory }], now);
  }
  if (device.user_id !== member.userId) {
    await recordAssignedUserChange(transaction, device, member, now);
  }
  if (isRetireQueued) {
    await alertCancelledRetirement(transaction, device, member, now);
  }
  return id;
}

/** Creates the device, or resets the one that has `request.serial`. Returns its id, with its row locked. */
export async function saveEnrolledDevice(
  transaction: DatabaseTransaction,
  member: EnrollingMember,
  request: EnrollRequest,
  now: Date,
): Promise<string> {
  const { name, ...inventoryColumns } = request.inventory ?? {};
  // ON CONFLICT waits for a concurrent insert of the same serial, so resetDevice then finds that row.
  const newDevice = await transaction
    .insertInto('devices')
    .values({
      ...inventoryColumns,
      reported_name: name,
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
