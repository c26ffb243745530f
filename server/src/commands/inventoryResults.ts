import {
  inventoryChangeSchema,
  type Inventory,
  type InventoryChange,
} from '@tabard/contract';
import { sql } from 'kysely';
import { updateRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { findFieldChanges } from '../deviceState/deviceEvents';

const RESULT_FIELDS = inventoryChangeSchema.shape.field.options;

interface OpenRequest {
  id: string;
  device_id: string;
  changes: InventoryChange[];
  stored_inventory: Inventory;
}

/** One change per field, from its first old value to its last new value. */
function mergeChanges(changes: InventoryChange[]): InventoryChange[] {
  const changesByField = new Map<string, InventoryChange>();
  for (const change of changes) {
    const firstChange = changesByField.get(change.field) ?? change;
    changesByField.set(change.field, {
      ...firstChange,
      new_value: change.new_value,
    });
  }
  return [...changesByField.values()].filter(
    change => change.old_value !== change.new_value,
  );
}

/**
 * An inventory request collects every change that is reported while it is open. Most arrive with
 * the check-in that delivers it. Call this before the reported inventories are stored.
 */
export async function collectInventoryChanges(
  transaction: DatabaseTransaction,
  inventoriesByDeviceId: ReadonlyMap<string, Inventory>,
): Promise<void> {
  if (inventoriesByDeviceId.size === 0) {
    return;
  }
  const { rows: requests } = await sql<OpenRequest>`
    SELECT commands.id, device_id, result -> 'changes' AS changes,
      to_jsonb(devices) || jsonb_build_object('name', reported_name) AS stored_inventory
    FROM commands JOIN devices ON devices.id = device_id
    WHERE ${matchAnyId('device_id', [...inventoriesByDeviceId.keys()])} AND type = 'inventory' AND done_at IS NULL
  `.execute(transaction);
  const changedRows = requests.flatMap(
    ({ id, device_id, changes, stored_inventory }) => {
      const reportedInventory =
        inventoriesByDeviceId.get(device_id) ?? stored_inventory;
      const newChanges = findFieldChanges(
        RESULT_FIELDS,
        stored_inventory,
        reportedInventory,
      );
      return newChanges.length > 0
        ? { id, result: { changes: mergeChanges([...changes, ...newChanges]) } }
        : [];
    },
  );
  await updateRows(transaction, 'commands', ['id'], changedRows);
}
