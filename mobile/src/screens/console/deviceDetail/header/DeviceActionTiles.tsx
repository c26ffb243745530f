import type { ReactNode } from 'react';
import { ActionTile } from '../../../../components/buttons/ActionTile';
import { TileRow } from '../../../../components/cards/TileRow';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { spacing } from '../../../../theme';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';

const MIN_TILE_WIDTH = 76;

/** The tiles wrap in pairs, so that none is left alone on a line. */
export function DeviceActionTiles({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const navigation = useAppNavigation();
  if (device.status === 'retired') {
    return null;
  }
  return (
    <TileRow minTileWidth={2 * MIN_TILE_WIDTH + spacing.sm}>
      <TileRow minTileWidth={MIN_TILE_WIDTH}>
        <ActionTile
          icon="mail-outline"
          label="Send message"
          onPress={() =>
            navigation.push('Compose', { target: { device_ids: [device.id] } })
          }
        />
        <ActionTile
          icon="hardware-chip-outline"
          label="Request inventory"
          onPress={() => onOpenOverlay({ name: 'requestInventory' })}
        />
      </TileRow>
      <TileRow minTileWidth={MIN_TILE_WIDTH}>
        <ActionTile
          icon="shield-checkmark-outline"
          label="Assign policy"
          onPress={() => onOpenOverlay({ name: 'assignPolicies' })}
        />
        <ActionTile
          icon="archive-outline"
          label="Retire device"
          isDestructive
          isDisabled={device.is_retire_queued}
          onPress={() => onOpenOverlay({ name: 'retire' })}
        />
      </TileRow>
    </TileRow>
  );
}
