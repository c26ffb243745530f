import type { LocationTracker } from '@tabard/mobile/src/services/LocationTracker';
import { recordHandOff } from '../tablet/handOffs';
import { getSettings } from '../tablet/settings';

const LEEDS_POSITION = {
  latitude: 53.7946,
  longitude: -1.5474,
  accuracyMeters: 18,
};

let trackingTimer: number | undefined;

export const locationTracker: LocationTracker = {
  requestPermission: async () => getSettings().isLocationAllowed,
  getPermission: async () =>
    getSettings().isLocationAllowed ? 'granted' : 'denied',
  isLocationEnabled: async () => getSettings().isSystemLocationOn,
  openPermissionSettings: async () => recordHandOff("Open the app's settings"),
  openLocationSettings: async () => recordHandOff('Open location settings'),
  async startTracking(intervalMs, onPosition) {
    function reportPosition(): void {
      const { isLocationAllowed, isSystemLocationOn } = getSettings();
      if (isLocationAllowed && isSystemLocationOn) {
        onPosition({ ...LEEDS_POSITION, timestampMs: Date.now() });
      }
    }
    window.clearInterval(trackingTimer);
    trackingTimer = window.setInterval(reportPosition, intervalMs);
    reportPosition();
  },
  stopTracking: async () => window.clearInterval(trackingTimer),
};
