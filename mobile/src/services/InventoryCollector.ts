import type { Inventory } from '@tabard/contract';

export interface DeviceIdentifiers {
  /** As the platform reports it, which is usually a placeholder such as `unknown`. */
  hardwareSerial: string;
  platformId: string;
}

export interface InventoryCollector {
  getIdentifiers(): Promise<DeviceIdentifiers>;
  /** An unreadable field is null. */
  collectInventory(): Promise<Inventory>;
}
