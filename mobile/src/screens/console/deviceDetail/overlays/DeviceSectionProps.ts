import type { Asset, DeviceDetail, Group } from '@tabard/contract';

export type OverlayName =
  | 'menu'
  | 'requestInventory'
  | 'assignPolicies'
  | 'retire'
  | 'declineUnenrollment'
  | 'editAsset'
  | 'changeAssetState'
  | 'markFound'
  | 'enterUsage'
  | 'chooseAsset'
  | 'chooseGroup';

export type OverlayRequest =
  | { name: OverlayName }
  | { name: 'linkAsset'; asset: Asset }
  | { name: 'moveToGroup'; group: Group | null };

export interface DeviceSectionProps {
  device: DeviceDetail;
  onOpenOverlay: (overlay: OverlayRequest) => void;
}

export interface DeviceSheetProps {
  device: DeviceDetail;
  onClose: () => void;
}
