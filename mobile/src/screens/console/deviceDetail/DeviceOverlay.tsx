import type { ReactNode } from 'react';
import { RequestInventoryDialog } from '../deviceActions/RequestInventoryDialog';
import { RetireDialog } from '../deviceActions/RetireDialog';
import type { DeviceSectionProps, OverlayName } from './DeviceSectionProps';
import { DeclineUnenrollmentDialog } from './header/DeclineUnenrollmentDialog';
import { DeviceMenu } from './header/DeviceMenu';
import { DevicePoliciesSheet } from './header/DevicePoliciesSheet';
import { EnrollmentsSheet } from './history/EnrollmentsSheet';
import { AssetSheet } from './inventory/AssetSheet';
import { UsageSheet } from './overview/UsageSheet';

interface DeviceOverlayProps extends DeviceSectionProps {
  name: OverlayName;
  onClose: () => void;
}

export function DeviceOverlay({
  name,
  device,
  onOpenOverlay,
  onClose,
}: DeviceOverlayProps): ReactNode {
  const actionProps = {
    target: { device_ids: [device.id] },
    deviceCount: 1,
    deviceName: device.name,
    onClose,
  };
  switch (name) {
    case 'menu':
      return (
        <DeviceMenu
          device={device}
          onOpenOverlay={onOpenOverlay}
          onClose={onClose}
        />
      );
    case 'requestInventory':
      return <RequestInventoryDialog {...actionProps} />;
    case 'assignPolicies':
      return <DevicePoliciesSheet device={device} onClose={onClose} />;
    case 'retire':
      return (
        <RetireDialog
          {...actionProps}
          isInitiallyForced={device.is_retire_queued}
        />
      );
    case 'declineUnenrollment':
      return <DeclineUnenrollmentDialog device={device} onClose={onClose} />;
    case 'editAsset':
      return <AssetSheet device={device} onClose={onClose} />;
    case 'enrollments':
      return <EnrollmentsSheet device={device} onClose={onClose} />;
    case 'enterUsage':
      return <UsageSheet device={device} onClose={onClose} />;
  }
}
