import type {
  LocationTracker,
  Position,
} from '../../src/services/LocationTracker';

export class FakeLocationTracker implements LocationTracker {
  /** The answer to the prompt, and afterwards the value in system settings. */
  isPermissionGranted = true;
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  /** Null while not tracking. */
  intervalMs: number | null = null;
  private onPosition: ((position: Position) => void) | null = null;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openPermissionSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async startTracking(
    intervalMs: number,
    onPosition: (position: Position) => void,
  ): Promise<void> {
    this.intervalMs = intervalMs;
    this.onPosition = onPosition;
  }

  async stopTracking(): Promise<void> {
    this.intervalMs = null;
    this.onPosition = null;
  }

  emitPosition(position: Position): void {
    this.onPosition?.(position);
  }
}
