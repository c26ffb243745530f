import type { DeviceDetail } from '@tabard/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TileRow } from '../../../../components/cards/TileRow';
import {
  formatInventoryValue,
  INVENTORY_FIELD_LABELS,
  type InventoryField,
} from '../../../../components/device/inventoryFields';
import { AppText } from '../../../../components/text/AppText';

const KEY_FIELDS: InventoryField[] = [
  'storage_free_mb',
  'battery_pct',
  'is_passcode_set',
  'connection_type',
];

/** The values that an admin looks up most often, in one line. */
export function KeyInventory({ device }: { device: DeviceDetail }): ReactNode {
  const cells = [
    { label: 'Asset tag', value: device.asset_tag ?? 'None' },
    ...KEY_FIELDS.map(field => ({
      label: INVENTORY_FIELD_LABELS[field],
      value: formatInventoryValue(field, device[field]) ?? 'Not reported',
    })),
  ];
  return (
    <TileRow minTileWidth={104}>
      {cells.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="button" numberOfLines={1}>
            {value}
          </AppText>
        </View>
      ))}
    </TileRow>
  );
}
