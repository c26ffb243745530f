import { useState, type ReactNode } from 'react';
import { ActionTile } from '../../../../components/buttons/ActionTile';
import { TileRow } from '../../../../components/cards/TileRow';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { AssignPoliciesSheet } from '../../deviceActions/AssignPoliciesSheet';
import { RequestInventoryDialog } from '../../deviceActions/RequestInventoryDialog';
import { RetireDialog } from '../../deviceActions/RetireDialog';
import type { DeviceSelection } from './useDeviceSelection';
import { useHardwareBack } from './useHardwareBack';

const OVERLAYS = {
  inventory: RequestInventoryDialog,
  policies: AssignPoliciesSheet,
  retire: RetireDialog,
};

export function BulkActions({
  selection,
}: {
  selection: DeviceSelection;
}): ReactNode {
  const navigation = useAppNavigation();
  const [overlayName, setOverlayName] = useState<keyof typeof OVERLAYS | null>(
    null,
  );
  const { target, selectedCount, endSelection } = selection;
  const Overlay = overlayName && OVERLAYS[overlayName];
  const isDisabled = selectedCount === 0;
  useHardwareBack(endSelection);
  return (
    <>
      <TileRow minTileWidth={64}>
        <ActionTile
          icon="mail-outline"
          label="Send message"
          isDisabled={isDisabled}
          onPress={() => navigation.push('Compose', { target })}
        />
        <ActionTile
          icon="refresh-outline"
          label="Request inventory"
          isDisabled={isDisabled}
          onPress={() => setOverlayName('inventory')}
        />
        <ActionTile
          icon="shield-checkmark-outline"
          label="Change policies"
          isDisabled={isDisabled}
          onPress={() => setOverlayName('policies')}
        />
        <ActionTile
          icon="archive-outline"
          label="Retire devices"
          isDestructive
          isDisabled={isDisabled}
          onPress={() => setOverlayName('retire')}
        />
      </TileRow>
      {Overlay && (
        <Overlay
          target={target}
          deviceCount={selectedCount}
          onDone={endSelection}
          onClose={() => setOverlayName(null)}
        />
      )}
    </>
  );
}
