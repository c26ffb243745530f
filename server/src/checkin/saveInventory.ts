import { TRACKED_INVENTORY_FIELDS, type Inventory } from '@tabard/contract';
import type { Selectable } from 'kysely';
import { reconcileActionItems } from '../actions/reconcileActionItems';
import { appendInventoryResult } from '../commands/appendInventoryResult';
import type { DatabaseTransaction, Tables } from '../db/database';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';
import {
  findFieldChanges,
  recordFieldChanges,
} from '../devices/recordDeviceEvents';
import { getInventoryColumns, VERSIONED_COLUMNS } from './inventoryColumns';

/** Stores `inventory` and `last_checkin` in the locked row `device`, and records what changed. */
export async function saveInventory(
  transaction: DatabaseTransaction,
  device: Selectable<Tables['devices']>,
  inventory: Inventory,
  now: Date,
): Promise<void> {
  const columns = getInventoryColumns({
    ...inventory,
    // Erasing a known platform would cancel the device's action items.
    platform: inventory.platform ?? device.platform,
  });
  await transaction
    .updateTable('devices')
    .set({ ...columns, last_checkin: now })
    .where('id', '=', device.id)
    .execute();
  if (VERSIONED_COLUMNS.every(column => columns[column] === device[column])) {
    return;
  }
  await incrementSyncVersion(transaction, [device.id]);
  const changes = findFieldChanges(TRACKED_INVENTORY_FIELDS, device, columns);
  await recordFieldChanges(
    transaction,
    changes.map(change => ({ ...change, device_id: device.id })),
    null,
    now,
  );
  await appendInventoryResult(transaction, device.id, changes);
  if (columns.platform !== device.platform) {
    await reconcileActionItems(transaction, [device.id], now);
  }
}
