import type { LocationPermission } from '@tabard/contract';
import type {
  LocationTracker,
  Position,
} from '../../src/services/LocationTracker';

export class FakeLocationTracker implements LocationTracker {
  /** The answer to the prompt, and afterwards the value in system settings. */
  isPermissionGranted = true;
  /** iPadOS withdraws "Allow Once" when the user leaves the app. */
  isPermissionExpired = false;
  isSystemLocationOn = true;
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  locationSettingsOpenCount = 0;
  /** Null while not tracking. */
  intervalMs: number | null = null;
  private onPosition: ((position: Position) => void) | null = null;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    this.isPermissionExpired = false;
    return this.isPermissionGranted;
  }

  async getPermission(): Promise<LocationPermission> {
    if (this.isPermissionExpired) {
      return 'undetermined';
    }
    return this.isPermissionGranted ? 'granted' : 'denied';
  }

  async isLocationEnabled(): Promise<boolean> {
    return this.isSystemLocationOn;
  }

  async openLocationSettings(): Promise<void> {
    this.locationSettingsOpenCount += 1;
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
    if (
      this.isPermissionGranted &&
      !this.isPermissionExpired &&
      this.isSystemLocationOn
    ) {
      this.onPosition?.(position);
    }
  }
}
