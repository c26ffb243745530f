import type { DevicePlatform } from '@tabard/contract';
import type { DialogResult } from '@tabard/mobile/src/services/PayloadInstaller';

export interface TabletSettings {
  platform: DevicePlatform;
  /** The app enrolls with it as the serial. */
  platformId: string;
  /** The build default that prefills the server field. */
  defaultServerUrl: string | null;
  isAirplaneMode: boolean;
  isPasscodeSet: boolean;
  isSystemLocationOn: boolean;
  /** Empty selects a default, as for `osVersion`. */
  deviceName: string;
  osVersion: string;
  wifiSsid: string;
  freeStorageMb: number;
  isInventoryUnreadable: boolean;
  isDownloadCorrupted: boolean;
  isCameraAllowed: boolean;
  isLocationAllowed: boolean;
  areNotificationsAllowed: boolean;
  isUsageAccessAllowed: boolean;
  homeUsageMb: number;
  roamingUsageMb: number;
  /** How long ago that data was used. A period that started since does not count it. */
  usageAgeDays: number;
  dialogResult: DialogResult;
  /** Counts as a passcode, but has too low a complexity for any policy. */
  isPatternLock: boolean;
  isCertificatePasswordWrong: boolean;
  trustedCaHashes: string[];
  /** The server of the app's one VPN profile. */
  vpnServer: string | null;
}

/** A request that the app passed to the operating system. */
export interface HandOff {
  title: string;
  detail?: string;
}

/** The browser tests' interface to the simulated tablet. */
interface TabletControls {
  updateSettings(changes: Partial<TabletSettings>): void;
  listHandOffs(): HandOff[];
}

declare global {
  interface Window {
    tabletControls: TabletControls;
    /** A browser test sets it before the page loads. It applies to a tab's first start only. */
    initialTabletSettings?: Partial<TabletSettings>;
  }
}
