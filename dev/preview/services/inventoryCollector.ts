import { inventorySchema } from '@tabard/contract';
import type { InventoryCollector } from '@tabard/mobile/src/services/InventoryCollector';
import { createInventory, DEFAULT_MODELS } from '../../simulation/tabletModels';
import { getSettings } from '../tablet/settings';

const NAME_PREFIXES = { ios: 'iPad', android: 'Galaxy Tab' };
const OFFLINE_FIELDS = { connection_type: 'none', wifi_ssid: null, ip: null };

export const inventoryCollector: InventoryCollector = {
  async getIdentifiers() {
    return { hardwareSerial: 'unknown', platformId: getSettings().platformId };
  },
  storeEnrolledPlatformId: () => Promise.resolve(),
  async collectInventory() {
    const { platform, platformId, ...settings } = getSettings();
    if (settings.isInventoryUnreadable) {
      return inventorySchema.parse({ platform });
    }
    const model = DEFAULT_MODELS[platform];
    return {
      ...createInventory(model),
      name:
        settings.deviceName ||
        `${NAME_PREFIXES[platform]} ${platformId.slice(0, 4)}`,
      os_version: settings.osVersion || model.os_version,
      storage_free_mb: settings.freeStorageMb,
      wifi_ssid: settings.wifiSsid || null,
      is_passcode_set: settings.isPasscodeSet,
      ...(settings.isAirplaneMode && OFFLINE_FIELDS),
    };
  },
};
