import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import {
  MenuSheet,
  type MenuAction,
} from '../../../../components/overlays/MenuSheet';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { getFloatingStyle, useStyles, type Palette } from '../../../../theme';
import { formatCount } from '../../../../utils/formatNumber';
import { AssignPoliciesSheet } from '../../deviceActions/AssignPoliciesSheet';
import type { DeviceActionProps } from '../../deviceActions/DeviceActionProps';
import { RequestInventoryDialog } from '../../deviceActions/RequestInventoryDialog';
import { RetireDialog } from '../../deviceActions/RetireDialog';
import type { DeviceSelection } from './useDeviceSelection';
import { useHardwareBack } from './useHardwareBack';

type OverlayName = 'menu' | 'inventory' | 'policies' | 'retire';

/** The floating button of selection mode, with its menu and dialogs. */
export function BulkActions({
  selection: { target, selectedCount, endSelection },
}: {
  selection: DeviceSelection;
}): ReactNode {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  useHardwareBack(endSelection);

  const actionProps: DeviceActionProps = {
    target,
    deviceCount: selectedCount,
    onDone: endSelection,
    onClose: () => setOverlayName(null),
  };
  const menuActions: MenuAction[] = [
    {
      icon: 'mail-outline',
      label: 'Send message',
      onPress: () => navigation.push('Compose', { target }),
    },
    {
      icon: 'hardware-chip-outline',
      label: 'Request inventory',
      onPress: () => setOverlayName('inventory'),
    },
    {
      icon: 'shield-checkmark-outline',
      label: 'Assign or remove policies',
      onPress: () => setOverlayName('policies'),
    },
    {
      icon: 'archive-outline',
      label: `Retire ${formatCount(selectedCount, 'device')}`,
      isDestructive: true,
      onPress: () => setOverlayName('retire'),
    },
  ];
  return (
    <View style={styles.pill}>
      <Button
        label="Manage"
        isCompact
        isDisabled={selectedCount === 0}
        onPress={() => setOverlayName('menu')}
      />
      {overlayName === 'menu' && (
        <MenuSheet
          title={`Manage ${formatCount(selectedCount, 'device')}`}
          actions={menuActions}
          onClose={actionProps.onClose}
        />
      )}
      {overlayName === 'inventory' && (
        <RequestInventoryDialog {...actionProps} />
      )}
      {overlayName === 'policies' && <AssignPoliciesSheet {...actionProps} />}
      {overlayName === 'retire' && <RetireDialog {...actionProps} />}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    // Opaque, so that rows do not show through the disabled button.
    pill: { ...getFloatingStyle(palette), flexDirection: 'row' },
  });
}
