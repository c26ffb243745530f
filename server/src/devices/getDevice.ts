import { inventorySchema, type Device } from '@tabard/contract';
import type { SelectQueryBuilder } from 'kysely';
import { selectOpenReasons } from '../compliance/openReasons';
import type { Database, Tables } from '../db/database';
import { hasLocationPolicy } from '../policies/locationPolicy';

export type DeviceRow = Omit<Device, 'compliance_reasons'>;

/** Selects what a device's own employee may see, which excludes the admins' notes. */
export function selectDevices(
  db: Database,
): SelectQueryBuilder<Tables, 'devices', DeviceRow> {
  return db
    .selectFrom('devices')
    .select([
      'devices.id',
      'devices.org_id',
      'devices.user_id',
      'serial',
      'serial_source',
      'asset_tag',
      ...inventorySchema.keyof().options,
      'status',
      'compliance',
      'location_permission',
      'last_checkin',
      'enrolled_at',
      selectOpenReasons().as('compliance_details'),
      hasLocationPolicy().as('location_enabled'),
    ]);
}

export function addReasonMessages<Row extends DeviceRow>(
  row: Row,
): Row & Device {
  return {
    ...row,
    compliance_reasons: row.compliance_details.map(reason => reason.message),
  };
}

export async function getDevice(
  db: Database,
  deviceId: string,
): Promise<Device> {
  const row = await selectDevices(db)
    .where('devices.id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return addReasonMessages(row);
}
