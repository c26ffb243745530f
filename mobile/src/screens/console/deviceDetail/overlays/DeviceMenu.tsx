import type { ReactNode } from 'react';
import {
  MenuSheet,
  type MenuAction,
} from '../../../../components/overlays/MenuSheet';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import type {
  DeviceSectionProps,
  DeviceSheetProps,
} from './DeviceSectionProps';

interface DeviceMenuProps extends DeviceSectionProps, DeviceSheetProps {
  onRequestCheckin: () => void;
}

export function DeviceMenu({
  device,
  onOpenOverlay,
  onRequestCheckin,
  onClose,
}: DeviceMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const { user_id, display_name } = device.assigned_user;
  const enrolledActions: MenuAction[] = [
    {
      icon: 'sync-outline',
      label: 'Request check-in',
      onPress: onRequestCheckin,
    },
    {
      icon: 'cellular-outline',
      label: 'Enter data use',
      onPress: () => onOpenOverlay({ name: 'enterUsage' }),
    },
    {
      icon: 'business-outline',
      label: 'Move to a group',
      onPress: () => onOpenOverlay({ name: 'chooseGroup' }),
    },
    {
      icon: 'link-outline',
      label: 'Link to an asset',
      subtitle: 'Such as after a factory reset',
      onPress: () => onOpenOverlay({ name: 'chooseAsset' }),
    },
  ];
  const assetActions: MenuAction[] = [
    {
      icon: 'create-outline',
      label: 'Edit asset details',
      onPress: () => onOpenOverlay({ name: 'editAsset' }),
    },
    {
      icon: 'cube-outline',
      label: 'Change asset state',
      onPress: () => onOpenOverlay({ name: 'changeAssetState' }),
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
    {
      icon: 'time-outline',
      label: 'Show activity',
      onPress: () =>
        navigation.push('Activity', {
          subject: { id: device.id, name: device.name },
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
