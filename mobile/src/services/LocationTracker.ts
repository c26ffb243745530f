import type { LocationPermission } from '@tabard/contract';

export interface Position {
  latitude: number;
  longitude: number;
  accuracyMeters: number;
  /** By the tablet's clock. */
  timestampMs: number;
}

export interface LocationTracker {
  /** Shows the system prompt and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Never prompts. iPadOS is `undetermined` before the first answer and after "Allow Once" has
   * expired. Android cannot tell that from `denied`.
   */
  getPermission(): Promise<LocationPermission>;
  openPermissionSettings(): Promise<void>;
  /** The system's switch for all apps. */
  isLocationEnabled(): Promise<boolean>;
  openLocationSettings(): Promise<void>;
  /**
   * Continues in the background, and replaces an earlier call. `onPosition` can be called more
   * often than `intervalMs`.
   */
  startTracking(
    intervalMs: number,
    onPosition: (position: Position) => void,
  ): Promise<void>;
  stopTracking(): Promise<void>;
}
