import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services/Services';
import { CodeScanner } from './CodeScanner';
import { createLocationTracker } from './createLocationTracker';
import { createNetworkMonitor } from './createNetworkMonitor';
import { fileDownloader } from './fileDownloader';
import { filePicker } from './filePicker';
import { getBuildConfig } from './getBuildConfig';
import { haptics } from './haptics';
import { inventoryCollector } from './inventoryCollector';
import { linkListener } from './linkListener';
import { LocationMap } from './map/LocationMap';
import { notifier } from './notifier';
import { payloadInstaller } from './payloadInstaller';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { usageCounter } from './usageCounter';

export function createNativeServices(): Services {
  return {
    buildConfig: getBuildConfig(),
    secureStore,
    // The default instance is excluded from iCloud backups, which would copy the enrollment to another iPad.
    keyValueStore: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    linkListener,
    inventoryCollector,
    fileDownloader,
    filePicker,
    shareSheet,
    payloadInstaller,
    notifier,
    locationTracker: createLocationTracker(),
    usageCounter,
    haptics,
    CodeScanner,
    LocationMap,
  };
}
