import { TRACKED_INVENTORY_FIELDS, type Inventory } from '@tabard/contract';
import { updateRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import {
  findFieldChanges,
  recordDeviceEvents,
  type NewDeviceEvent,
} from './deviceEvents';
import type { DeviceRow } from './facts';

/** A change in one of these changes the tablet's view, and is kept in history. */
export const TRACKED_COLUMNS = [
  ...TRACKED_INVENTORY_FIELDS,
  'reported_name',
] as const;

type TrackedColumns = Pick<DeviceRow, (typeof TRACKED_COLUMNS)[number]>;
type VolatileColumns = Omit<Inventory, keyof TrackedColumns | 'name'>;

export interface InventoryReport {
  /** The locked row. */
  device: TrackedColumns &
    Pick<DeviceRow, 'id' | 'custom_name' | 'last_readable_inventory'>;
  inventory: Inventory;
}

/** These change at almost every check-in, and the tablet already knows them. */
export function getVolatileColumns(inventory: Inventory): VolatileColumns {
  const {
    storage_free_mb,
    battery_pct,
    is_charging,
    connection_type,
    wifi_ssid,
    ip,
  } = inventory;
  return {
    storage_free_mb,
    battery_pct,
    is_charging,
    connection_type,
    wifi_ssid,
    ip,
  };
}

function getReportedValue(
  { device, inventory }: InventoryReport,
  column: keyof TrackedColumns,
): TrackedColumns[typeof column] {
  switch (column) {
    case 'reported_name':
      return inventory.name;
    // Erasing a known platform would cancel the device's action items.
    case 'platform':
      return inventory.platform ?? device.platform;
    default:
      return inventory[column];
  }
}

function mapTrackedColumns(
  getValue: (column: keyof TrackedColumns) => unknown,
): TrackedColumns {
  return Object.fromEntries(
    TRACKED_COLUMNS.map(column => [column, getValue(column) ?? null]),
  ) as TrackedColumns;
}

export function hasTrackedChange(report: InventoryReport): boolean {
  return TRACKED_COLUMNS.some(
    column => getReportedValue(report, column) !== report.device[column],
  );
}

/** History compares readable values only, so a value that becomes unreadable and returns writes none. */
function compareReport(report: InventoryReport): {
  row: Partial<DeviceRow>;
  events: NewDeviceEvent[];
} {
  const { device } = report;
  const reported = mapTrackedColumns(column =>
    getReportedValue(report, column),
  );
  const oldReadable = mapTrackedColumns(
    column => device[column] ?? device.last_readable_inventory?.[column],
  );
  const newReadable = mapTrackedColumns(
    column => reported[column] ?? oldReadable[column],
  );
  const isAnyUnreadable = TRACKED_COLUMNS.some(
    column => reported[column] !== newReadable[column],
  );
  const events = findFieldChanges(TRACKED_COLUMNS, oldReadable, newReadable)
    // The name that an admin gave hides the reported one.
    .filter(
      ({ field }) => field !== 'reported_name' || device.custom_name === null,
    )
    .map(({ field, ...values }): NewDeviceEvent => ({
      device_id: device.id,
      type: 'field_changed',
      field: field === 'reported_name' ? 'name' : field,
      actor_user_id: null,
      ...values,
    }));
  return {
    row: {
      id: device.id,
      last_readable_inventory: isAnyUnreadable ? newReadable : null,
      ...reported,
    },
    events,
  };
}

/** Stores the tracked fields of `reports`, and records their changes. */
export async function saveTrackedInventory(
  transaction: DatabaseTransaction,
  reports: readonly InventoryReport[],
  now: Date,
): Promise<void> {
  const comparisons = reports.filter(hasTrackedChange).map(compareReport);
  await updateRows(
    transaction,
    'devices',
    ['id'],
    comparisons.map(({ row }) => row),
  );
  await recordDeviceEvents(
    transaction,
    comparisons.flatMap(({ events }) => events),
    now,
  );
}
