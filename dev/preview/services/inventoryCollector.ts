import type { InventoryCollector } from '@tabard/mobile/src/services/InventoryCollector';
import { createInventory, DEFAULT_MODELS } from '../../simulation/tabletModels';
import { getSettings } from '../tablet/settings';

const NAME_PREFIXES = { ios: 'iPad', android: 'Galaxy Tab' };
const OFFLINE_FIELDS = { connection_type: 'none', wifi_ssid: null, ip: null };

export const inventoryCollector: InventoryCollector = {
  async getIdentifiers() {
    return { hardwareSerial: 'unknown', platformId: getSettings().platformId };
  },
  async collectInventory() {
    const { platform, platformId, isPasscodeSet, isAirplaneMode } =
      getSettings();
    return {
      ...createInventory(DEFAULT_MODELS[platform]),
      name: `${NAME_PREFIXES[platform]} ${platformId.slice(0, 4)}`,
      is_passcode_set: isPasscodeSet,
      ...(isAirplaneMode && OFFLINE_FIELDS),
    };
  },
};
