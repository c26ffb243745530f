import { inventorySchema, type Inventory } from '@tabard/contract';
import type {
  DeviceIdentifiers,
  InventoryCollector,
} from '../../src/services/InventoryCollector';

export const IPAD_INVENTORY: Inventory = {
  platform: 'ios',
  name: 'Warehouse iPad',
  manufacturer: 'Apple',
  model: 'iPad Air',
  os_version: '18.2',
  security_patch_date: null,
  app_version: '1.0.0',
  storage_total_mb: 64_000,
  storage_free_mb: 41_200,
  memory_total_mb: 8_000,
  battery_pct: 80,
  is_charging: false,
  is_passcode_set: true,
  connection_type: 'wifi',
  wifi_ssid: 'Warehouse',
  ip: '192.0.2.10',
  carrier: null,
};

export class FakeInventoryCollector implements InventoryCollector {
  identifiers: DeviceIdentifiers = {
    hardwareSerial: 'unknown',
    platformId: 'FCDBD8EF-62FC-4ECB-B2F5-92C9E79AC7F9',
  };
  inventory: Inventory = { ...IPAD_INVENTORY };
  /** Every reading fails, so every field but `platform` is null. */
  isUnreadable = false;
  isPlatformIdStored = false;

  async getIdentifiers(): Promise<DeviceIdentifiers> {
    return this.identifiers;
  }

  async storeEnrolledPlatformId(): Promise<void> {
    this.isPlatformIdStored = true;
  }

  async collectInventory(): Promise<Inventory> {
    return this.isUnreadable
      ? inventorySchema.parse({ platform: this.inventory.platform })
      : { ...this.inventory };
  }
}
