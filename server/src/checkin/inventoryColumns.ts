import { TRACKED_INVENTORY_FIELDS, type Inventory } from '@tabard/contract';

type InventoryColumns = Omit<Inventory, 'name'> & {
  reported_name: Inventory['name'];
};

/** A change in one of these columns increments `sync_version`. */
export const VERSIONED_COLUMNS: readonly (keyof InventoryColumns)[] = [
  ...TRACKED_INVENTORY_FIELDS,
  'reported_name',
];

/** These change at almost every check-in, and the tablet already knows them. */
export const VOLATILE_COLUMNS: readonly (keyof InventoryColumns)[] = [
  'storage_free_mb',
  'battery_pct',
  'is_charging',
  'connection_type',
  'wifi_ssid',
  'ip',
];

export function getInventoryColumns({
  name,
  ...otherFields
}: Inventory): InventoryColumns {
  // A property after a leading spread would make V8 allocate a hidden class for every check-in.
  return { reported_name: name, ...otherFields };
}
