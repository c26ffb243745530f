import type { DeviceTarget } from '@tabard/contract';

/** An overlay that acts on one device or on a selection. */
export interface DeviceActionProps {
  target: DeviceTarget;
  deviceCount: number;
  /** Called once the server has accepted the action, before `onClose`. */
  onDone?: () => void;
  onClose: () => void;
}

export interface DeviceDialogProps extends DeviceActionProps {
  /** Replaces the count in the title when the target is one device. */
  deviceName?: string;
}
