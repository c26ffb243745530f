import type { Inventory } from '@tabard/contract';

export interface DeviceIdentifiers {
  /** As the platform reports it, which is usually a placeholder such as `unknown`. */
  hardwareSerial: string;
  /** A backup that is restored on another tablet does not carry it. */
  platformId: string;
}

export interface InventoryCollector {
  getIdentifiers(): Promise<DeviceIdentifiers>;
  /** Call at launch on an enrolled tablet, so that its next enrollment sends the same `platformId`. */
  storeEnrolledPlatformId(): Promise<void>;
  /** An unreadable field is null. */
  collectInventory(): Promise<Inventory>;
}
