import { PLATFORM_LABELS, type Inventory } from '@tabard/contract';
import { formatMegabytes } from '../../utils/formatNumber';
import { formatDate } from '../../utils/formatTime';

export type InventoryField = keyof Inventory;

export const INVENTORY_FIELD_LABELS: Record<InventoryField, string> = {
  platform: 'Operating system',
  name: 'Name',
  manufacturer: 'Manufacturer',
  model: 'Model',
  os_version: 'OS version',
  security_patch_date: 'Security patch',
  app_version: 'App version',
  storage_total_mb: 'Storage',
  storage_free_mb: 'Free storage',
  memory_total_mb: 'Memory',
  battery_pct: 'Battery',
  is_charging: 'Power',
  is_passcode_set: 'Passcode',
  connection_type: 'Connection',
  wifi_ssid: 'Wi-Fi network',
  ip: 'IP address',
  carrier: 'Carrier',
};

const VALUE_LABELS: Partial<Record<InventoryField, Map<string, string>>> = {
  platform: new Map(Object.entries(PLATFORM_LABELS)),
  is_charging: new Map([
    ['true', 'Charging'],
    ['false', 'On battery'],
  ]),
  is_passcode_set: new Map([
    ['true', 'Set'],
    ['false', 'Not set'],
  ]),
  connection_type: new Map([
    ['wifi', 'Wi-Fi'],
    ['cellular', 'Mobile data'],
    ['ethernet', 'Ethernet'],
    ['bluetooth', 'Bluetooth'],
    ['wimax', 'WiMAX'],
    ['vpn', 'VPN'],
    ['other', 'Other'],
    ['none', 'Not connected'],
  ]),
};

/** `value` can also be the text that history stores, such as `64000` or `true`. */
export function formatInventoryValue(
  field: InventoryField,
  value: Inventory[InventoryField],
): string | null {
  if (value === null) {
    return null;
  }
  switch (field) {
    case 'storage_total_mb':
    case 'storage_free_mb':
    case 'memory_total_mb':
      return formatMegabytes(Number(value));
    case 'battery_pct':
      return `${value}%`;
    case 'security_patch_date':
      return formatDate(String(value));
    default:
      return VALUE_LABELS[field]?.get(String(value)) ?? String(value);
  }
}
