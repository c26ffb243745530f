import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { BYTES_PER_MEGABYTE, inventorySchema } from '@tabard/contract';
import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import type { InventoryCollector } from '../services/InventoryCollector';
import { logError } from '../utils/logError';
import { getPlatformId, storeEnrolledPlatformId } from './platformId';

// What the libraries return for a text value that they cannot read.
const TEXT_SENTINELS = new Set(['unknown', '--', '0.0.0.0']);

async function readOrNull<Value>(
  reading: Promise<Value>,
): Promise<Value | null> {
  try {
    return await reading;
  } catch (error) {
    logError(error);
    return null;
  }
}

function omitSentinel(text: string | null | undefined): string | null {
  return !text || TEXT_SENTINELS.has(text) ? null : text;
}

/** `bytes` is -1 when the reading failed. */
function convertToMegabytes(bytes: number | null): number | null {
  return bytes === null || bytes < 0
    ? null
    : Math.round(bytes / BYTES_PER_MEGABYTE);
}

/** Without a reading, `level` is -1 on iPadOS and 0 on Android. */
function convertToBatteryPercent(level: number | null): number | null {
  return level === null || level <= 0 ? null : Math.round(level * 100);
}

function getIpAddress(network: NetInfoState | null): string | null {
  return network?.type === 'wifi' || network?.type === 'ethernet'
    ? omitSentinel(network.details.ipAddress)
    : null;
}

export const inventoryCollector: InventoryCollector = {
  async getIdentifiers() {
    return {
      hardwareSerial: await DeviceInfo.getSerialNumber(),
      platformId: await getPlatformId(),
    };
  },

  storeEnrolledPlatformId,

  async collectInventory() {
    // `fetch` returns a cached state, which lacks the SSID if location was granted since.
    const network = await readOrNull(NetInfo.refresh());
    return inventorySchema.parse({
      platform: Platform.OS,
      name: omitSentinel(await readOrNull(DeviceInfo.getDeviceName())),
      manufacturer: omitSentinel(
        await readOrNull(DeviceInfo.getManufacturer()),
      ),
      model: omitSentinel(DeviceInfo.getModel()),
      os_version: omitSentinel(DeviceInfo.getSystemVersion()),
      security_patch_date: omitSentinel(
        await readOrNull(DeviceInfo.getSecurityPatch()),
      ),
      app_version: omitSentinel(DeviceInfo.getVersion()),
      storage_total_mb: convertToMegabytes(
        await readOrNull(DeviceInfo.getTotalDiskCapacity()),
      ),
      storage_free_mb: convertToMegabytes(
        await readOrNull(DeviceInfo.getFreeDiskStorage()),
      ),
      memory_total_mb: convertToMegabytes(
        await readOrNull(DeviceInfo.getTotalMemory()),
      ),
      battery_pct: convertToBatteryPercent(
        await readOrNull(DeviceInfo.getBatteryLevel()),
      ),
      is_charging: await readOrNull(DeviceInfo.isBatteryCharging()),
      is_passcode_set: await readOrNull(DeviceInfo.isPinOrFingerprintSet()),
      connection_type: omitSentinel(network?.type),
      wifi_ssid: network?.type === 'wifi' ? network.details.ssid : null,
      ip: getIpAddress(network),
      carrier: omitSentinel(await readOrNull(DeviceInfo.getCarrier())),
    });
  },
};
