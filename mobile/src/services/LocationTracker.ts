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
  /** Call only after `requestPermission` was answered once: iPadOS prompts otherwise. */
  hasPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Continues in the background. `onPosition` can be called more often than `intervalMs`. */
  startTracking(
    intervalMs: number,
    onPosition: (position: Position) => void,
  ): Promise<void>;
  stopTracking(): Promise<void>;
}
