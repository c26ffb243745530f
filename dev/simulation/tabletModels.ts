import type { DevicePlatform, Inventory } from '@tabard/contract';
import mobilePackage from '@tabard/mobile/package.json' with { type: 'json' };

export const APP_VERSION = mobilePackage.version;

export interface TabletModel {
  platform: DevicePlatform;
  manufacturer: string;
  model: string;
  os_version: string;
  storage_total_mb: number;
  memory_total_mb: number;
}

const APPLE = { platform: 'ios', manufacturer: 'Apple' } as const;
const SAMSUNG = { platform: 'android', manufacturer: 'Samsung' } as const;

export const TABLET_MODELS = {
  ipad9: {
    ...APPLE,
    model: 'iPad (9th generation)',
    os_version: '17.7.2',
    storage_total_mb: 64_000,
    memory_total_mb: 3000,
  },
  ipad10: {
    ...APPLE,
    model: 'iPad (10th generation)',
    os_version: '18.6.2',
    storage_total_mb: 64_000,
    memory_total_mb: 4000,
  },
  ipadAir: {
    ...APPLE,
    model: 'iPad Air 11-inch (M2)',
    os_version: '18.6.2',
    storage_total_mb: 128_000,
    memory_total_mb: 8000,
  },
  ipadMini: {
    ...APPLE,
    model: 'iPad mini (A17 Pro)',
    os_version: '18.6.2',
    storage_total_mb: 128_000,
    memory_total_mb: 8000,
  },
  galaxyTabActive5: {
    ...SAMSUNG,
    model: 'Galaxy Tab Active5',
    os_version: '14',
    storage_total_mb: 128_000,
    memory_total_mb: 6000,
  },
  galaxyTabS9: {
    ...SAMSUNG,
    model: 'Galaxy Tab S9 FE',
    os_version: '14',
    storage_total_mb: 128_000,
    memory_total_mb: 6000,
  },
  zebraEt40: {
    platform: 'android',
    manufacturer: 'Zebra Technologies',
    model: 'ET40',
    os_version: '13',
    storage_total_mb: 64_000,
    memory_total_mb: 4000,
  },
} satisfies Record<string, TabletModel>;

export const DEFAULT_MODELS: Record<DevicePlatform, TabletModel> = {
  ios: TABLET_MODELS.ipadAir,
  android: TABLET_MODELS.galaxyTabActive5,
};

export function createInventory(model: TabletModel): Inventory {
  return {
    ...model,
    name: model.model,
    app_version: APP_VERSION,
    security_patch_date: null,
    storage_free_mb: Math.round(model.storage_total_mb * 0.58),
    battery_pct: 82,
    is_charging: false,
    is_passcode_set: true,
    connection_type: 'wifi',
    wifi_ssid: 'Alderway Staff',
    ip: '10.20.4.117',
    // iPadOS does not tell apps the carrier.
    carrier: model.platform === 'android' ? 'Vodafone' : null,
  };
}
