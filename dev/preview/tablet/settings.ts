import { createStore } from 'zustand';
import type { TabletSettings } from './TabletControls';

const STORAGE_KEY = 'tablet-settings';

const DEFAULT_SETTINGS: TabletSettings = {
  platform: 'ios',
  platformId: crypto.randomUUID().toUpperCase(),
  defaultServerUrl: import.meta.env.SERVER_URL || null,
  isAirplaneMode: false,
  isPasscodeSet: true,
  isSystemLocationOn: true,
  deviceName: '',
  osVersion: '',
  wifiSsid: 'Alderway Staff',
  freeStorageMb: 74_000,
  isInventoryUnreadable: false,
  isDownloadCorrupted: false,
  isCameraAllowed: true,
  isLocationAllowed: true,
  areNotificationsAllowed: true,
  isUsageAccessAllowed: false,
  homeUsageMb: 1840,
  roamingUsageMb: 120,
  usageAgeDays: 0,
  dialogResult: 'installed',
  isPatternLock: false,
  isCertificatePasswordWrong: false,
  trustedCaHashes: [],
  vpnServer: null,
};

export const settingsStore = createStore(() => DEFAULT_SETTINGS);

export function getSettings(): TabletSettings {
  return settingsStore.getState();
}

export function updateSettings(changes: Partial<TabletSettings>): void {
  const settings = { ...getSettings(), ...changes };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  settingsStore.setState(settings);
}

/** sessionStorage belongs to one tab and survives a reload, which makes each tab one tablet. */
export function restoreSettings(): void {
  updateSettings({
    ...window.initialTabletSettings,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  });
}
