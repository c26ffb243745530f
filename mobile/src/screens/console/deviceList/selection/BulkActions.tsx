import type { Group } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import {
  MenuSheet,
  type MenuAction,
} from '../../../../components/overlays/MenuSheet';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { formatCount } from '../../../../utils/formatNumber';
import { BulkAssetStateSheet } from '../../deviceActions/AssetStateSheet';
import { AssignPoliciesSheet } from '../../deviceActions/AssignPoliciesSheet';
import type { DeviceActionProps } from '../../deviceActions/DeviceActionProps';
import { MoveToGroupDialog } from '../../deviceActions/MoveToGroupDialog';
import { RequestInventoryDialog } from '../../deviceActions/RequestInventoryDialog';
import { RetireDialog } from '../../deviceActions/RetireDialog';
import { GroupPickerSheet } from '../../groups/GroupPickerSheet';
import { FloatingButton } from '../../selection/FloatingButton';
import { useHardwareBack } from '../../selection/useHardwareBack';
import type { DeviceSelection } from './useDeviceSelection';

type OverlayName =
  | 'menu'
  | 'inventory'
  | 'policies'
  | 'chooseGroup'
  | 'moveToGroup'
  | 'assetState'
  | 'retire';

/** The floating button of selection mode, with its menu and dialogs. */
export function BulkActions({
  selection: { target, selectedCount, endSelection },
}: {
  selection: DeviceSelection;
}): ReactNode {
  const navigation = useAppNavigation();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  // Copied when the menu opens, so that a late "Select all" response cannot change what is confirmed.
  const [subject, setSubject] = useState({
    target,
    deviceCount: selectedCount,
  });
  const [group, setGroup] = useState<Group | null>(null);
  useHardwareBack(endSelection);

  function openMenu(): void {
    setSubject({ target, deviceCount: selectedCount });
    setOverlayName('menu');
  }

  const devices = formatCount(subject.deviceCount, 'device');
  const actionProps: DeviceActionProps = {
    ...subject,
    onDone: endSelection,
    onClose: () => setOverlayName(null),
  };
  const menuActions: MenuAction[] = [
    {
      icon: 'mail-outline',
      label: 'Send message',
      onPress: () => navigation.push('Compose', { target: subject.target }),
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
      icon: 'business-outline',
      label: 'Move to a group',
      onPress: () => setOverlayName('chooseGroup'),
    },
    {
      icon: 'cube-outline',
      label: 'Change asset state',
      onPress: () => setOverlayName('assetState'),
    },
    {
      icon: 'archive-outline',
      label: `Retire ${devices}`,
      isDestructive: true,
      onPress: () => setOverlayName('retire'),
    },
  ];
  return (
    <>
      <FloatingButton
        label="Manage"
        isDisabled={selectedCount === 0}
        onPress={openMenu}
      />
      {overlayName === 'menu' && (
        <MenuSheet
          title={`Manage ${devices}`}
          actions={menuActions}
          onClose={actionProps.onClose}
        />
      )}
      {overlayName === 'inventory' && (
        <RequestInventoryDialog {...actionProps} />
      )}
      {overlayName === 'policies' && <AssignPoliciesSheet {...actionProps} />}
      {overlayName === 'chooseGroup' && (
        <GroupPickerSheet
          title={`Move ${devices} to`}
          onSelect={selectedGroup => {
            setGroup(selectedGroup);
            setOverlayName('moveToGroup');
          }}
          onClose={actionProps.onClose}
        />
      )}
      {overlayName === 'moveToGroup' && (
        <MoveToGroupDialog {...actionProps} group={group} />
      )}
      {overlayName === 'assetState' && <BulkAssetStateSheet {...actionProps} />}
      {overlayName === 'retire' && <RetireDialog {...actionProps} />}
    </>
  );
}
