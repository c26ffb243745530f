import type { ReactNode } from 'react';
import { createCommands } from '../../../../api/commands';
import {
  MenuSheet,
  type MenuAction,
} from '../../../../components/overlays/MenuSheet';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useCommandAction } from '../commands/useCommandAction';
import type {
  DeviceSectionProps,
  DeviceSheetProps,
} from '../DeviceSectionProps';

export function DeviceMenu({
  device,
  onOpenOverlay,
  onClose,
}: DeviceSectionProps & DeviceSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { runAction: requestCheckin } = useCommandAction(
    api => createCommands(api, { type: 'checkin', device_ids: [device.id] }),
    'Check-in requested',
  );

  const { user_id, display_name } = device.assigned_user;
  const enrolledActions: MenuAction[] = [
    {
      icon: 'sync-outline',
      label: 'Request check-in',
      subtitle: 'Follow it under Commands',
      onPress: requestCheckin,
    },
    {
      icon: 'cellular-outline',
      label: 'Enter data use',
      subtitle: 'Totals for the current period',
      onPress: () => onOpenOverlay('enterUsage'),
    },
  ];
  const assetActions: MenuAction[] = [
    {
      icon: 'create-outline',
      label: 'Edit asset details',
      subtitle: 'Name, asset tag and notes',
      onPress: () => onOpenOverlay('editAsset'),
    },
    {
      icon: 'person-outline',
      label: "Show this user's devices",
      subtitle: display_name,
      onPress: () =>
        navigation.push('DeviceList', {
          filter: { user_id },
          title: display_name,
        }),
    },
  ];
  return (
    <MenuSheet
      title={device.name}
      actions={
        device.status === 'retired'
          ? assetActions
          : [...enrolledActions, ...assetActions]
      }
      onClose={onClose}
    />
  );
}
