import type { ComponentType } from 'react';
import type { CodeScannerProps } from './CodeScanner';
import type { FileDownloader } from './FileDownloader';
import type { FilePicker } from './FilePicker';
import type { Haptics } from './Haptics';
import type { InventoryCollector } from './InventoryCollector';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkListener } from './LinkListener';
import type { LocationMapProps } from './LocationMap';
import type { LocationTracker } from './LocationTracker';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PayloadInstaller } from './PayloadInstaller';
import type { SecureStore } from './SecureStore';
import type { ShareSheet } from './ShareSheet';
import type { UrlOpener } from './UrlOpener';
import type { UsageCounter } from './UsageCounter';

export interface BuildConfig {
  appVersion: string;
  /** Prefills the server field on Welcome. */
  defaultServerUrl: string | null;
  /** False in release builds, which require HTTPS. */
  isHttpAllowed: boolean;
  requestTimeoutMs: number;
}

/** Everything that the app needs from the tablet. The entry point passes it to `App`. */
export interface Services {
  buildConfig: BuildConfig;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  linkListener: LinkListener;
  inventoryCollector: InventoryCollector;
  fileDownloader: FileDownloader;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  urlOpener: UrlOpener;
  payloadInstaller: PayloadInstaller;
  notifier: Notifier;
  locationTracker: LocationTracker;
  usageCounter: UsageCounter;
  haptics: Haptics;
  CodeScanner: ComponentType<CodeScannerProps>;
  LocationMap: ComponentType<LocationMapProps>;
}
