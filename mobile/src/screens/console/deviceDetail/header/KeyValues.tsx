import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../../components/buttons/Touchable';
import { TileRow } from '../../../../components/cards/TileRow';
import { describeAssetState } from '../../../../components/compliance/assetStates';
import {
  formatInventoryValue,
  INVENTORY_FIELD_LABELS,
  type InventoryField,
} from '../../../../components/device/inventoryFields';
import { Icon } from '../../../../components/icons/Icon';
import { AppText } from '../../../../components/text/AppText';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { sizes, spacing } from '../../../../theme';
import type {
  DeviceSectionProps,
  OverlayName,
} from '../overlays/DeviceSectionProps';

const KEY_INVENTORY_FIELDS: InventoryField[] = [
  'storage_free_mb',
  'battery_pct',
  'is_passcode_set',
];

interface KeyValue {
  label: string;
  value: string;
  /** The overlay that changes the value. */
  overlayName?: OverlayName;
}

/** The values that an admin looks up most often. A phone, or large text, has room only for the editable ones. */
export function KeyValues({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const { isWindowWide } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const inventoryFields =
    isWindowWide && !hasLargeText ? KEY_INVENTORY_FIELDS : [];
  const cells: KeyValue[] = [
    {
      label: 'Asset tag',
      value: device.asset_tag ?? 'None',
      overlayName: 'editAsset',
    },
    {
      label: 'Group',
      value: device.group?.name ?? 'None',
      overlayName: device.status === 'retired' ? undefined : 'chooseGroup',
    },
    {
      label: 'Asset state',
      value: describeAssetState(device.asset_state).label,
      overlayName: 'changeAssetState',
    },
    ...inventoryFields.map(field => ({
      label: INVENTORY_FIELD_LABELS[field],
      value: formatInventoryValue(field, device[field]) ?? 'Not reported',
    })),
  ];
  return (
    <TileRow minTileWidth={96}>
      {cells.map(({ label, value, overlayName }) => (
        <Touchable
          key={label}
          accessible
          role={overlayName ? 'button' : 'group'}
          aria-label={`${label}: ${value}`}
          onPress={overlayName && (() => onOpenOverlay({ name: overlayName }))}
          style={styles.cell}
        >
          <View style={styles.labelLine}>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            {overlayName && (
              <Icon name="chevron-forward" size={12} color="muted" />
            )}
          </View>
          <AppText variant="section" numberOfLines={2}>
            {value}
          </AppText>
        </Touchable>
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: sizes.touchTarget, paddingRight: spacing.xs },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
