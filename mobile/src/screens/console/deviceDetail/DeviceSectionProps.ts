import type { DeviceDetail } from '@tabard/contract';

export type OverlayName =
  | 'menu'
  | 'requestInventory'
  | 'assignPolicies'
  | 'retire'
  | 'declineUnenrollment'
  | 'editAsset'
  | 'enterUsage'
  | 'enrollments';

export interface DeviceSectionProps {
  device: DeviceDetail;
  onOpenOverlay: (overlayName: OverlayName) => void;
}

export interface DeviceSheetProps {
  device: DeviceDetail;
  onClose: () => void;
}
