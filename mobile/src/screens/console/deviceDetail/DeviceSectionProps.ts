import type { DeviceDetail } from '@tabard/contract';
import type { ReactNode } from 'react';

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

/** A segment that is a virtualized list, and so scrolls the screen's header itself. */
export interface ListSegmentProps extends DeviceSectionProps {
  header: ReactNode;
  onRefreshHeader: () => Promise<unknown>;
}

export interface DeviceSheetProps {
  device: DeviceDetail;
  onClose: () => void;
}
