import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../../../components/buttons/ActionTile';
import { TileRow } from '../../../../components/cards/TileRow';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { spacing } from '../../../../theme';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';

const MIN_PAIR_WIDTH = 160;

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
    <TileRow minTileWidth={MIN_PAIR_WIDTH}>
      <TilePair>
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
      </TilePair>
      <TilePair>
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
      </TilePair>
    </TileRow>
  );
}

function TilePair({ children }: PropsWithChildren): ReactNode {
  const { isWide } = useWindowLayout();
  return (
    <View style={[styles.pair, isWide && styles.widePair]}>
      {Children.map(children, tile => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  widePair: { gap: spacing.cardGap },
  cell: { flex: 1 },
});
