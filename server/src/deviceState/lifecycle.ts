import type { DeviceStatus } from '@tabard/contract';
import { sql } from 'kysely';
import { closeAlerts } from '../alerts/alerts';
import { updateRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { recordDeviceEvents } from './deviceEvents';

// The devices must be locked, and reconciled afterwards.

interface StatusChange {
  id: string;
  /** The status before the change. */
  status: DeviceStatus;
  actorUserId: string;
}

/** Closes the alert of each unenroll request that the change ends. */
export async function setDeviceStatus(
  transaction: DatabaseTransaction,
  devices: readonly StatusChange[],
  status: DeviceStatus,
  now: Date,
): Promise<void> {
  const changedDevices = devices.filter(device => device.status !== status);
  await updateRows(
    transaction,
    'devices',
    ['id'],
    changedDevices.map(({ id }) => ({ id, status })),
  );
  await recordDeviceEvents(
    transaction,
    changedDevices.map(device => ({
      device_id: device.id,
      type: 'field_changed',
      field: 'status',
      old_value: device.status,
      new_value: status,
      actor_user_id: device.actorUserId,
    })),
    now,
  );
  await closeAlerts(
    transaction,
    'unenroll_requested',
    changedDevices
      .filter(device => device.status === 'retire_requested')
      .map(device => device.id),
    now,
  );
}

/** Ends each device's open enrollment, with the commands and action items that were meant for it. */
export async function closeEnrollments(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  cancellationReason: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('enrollments')
    .set({ ended_at: now })
    .where(matchAnyId('device_id', deviceIds))
    .where('ended_at', 'is', null)
    .execute();
  await transaction
    .updateTable('devices')
    .set({ enrollment_id: null, passcode_confirmation: null })
    .where(matchAnyId('id', deviceIds))
    .execute();
  await transaction
    .updateTable('commands')
    .set({
      state: 'cancelled',
      done_at: now,
      cancellation_reason: cancellationReason,
    })
    .where(matchAnyId('device_id', deviceIds))
    .where('done_at', 'is', null)
    .execute();
  await transaction
    .updateTable('action_items')
    .set({ state: 'cancelled', updated_at: now })
    .where(matchAnyId('device_id', deviceIds))
    .where('state', '<>', sql.lit('cancelled'))
    .execute();
}

/** Retires the devices whose retire command has been delivered, or is forced and needs no delivery. */
export async function completeRetirements(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  const { rows: devices } = await sql<StatusChange>`
    UPDATE commands SET state = 'done', done_at = ${now}, result = coalesce(result, '{"is_forced": false}')
    FROM devices
    WHERE ${matchAnyId('device_id', deviceIds)} AND type = 'retire' AND done_at IS NULL
      AND (state = 'delivered' OR (result -> 'is_forced')::boolean)
      AND devices.id = device_id AND devices.enrollment_id = commands.enrollment_id
    RETURNING devices.id, devices.status, issued_by AS "actorUserId"
  `.execute(transaction);
  if (devices.length > 0) {
    const retiredIds = devices.map(device => device.id);
    await closeEnrollments(
      transaction,
      retiredIds,
      'The device was retired',
      now,
    );
    await setDeviceStatus(transaction, devices, 'retired', now);
  }
}
