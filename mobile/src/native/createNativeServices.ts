import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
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
import { createSecureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { usageCounter } from './usageCounter';

export function createNativeServices(): Services {
  return {
    buildConfig: getBuildConfig(),
    secureStore: createSecureStore('session'),
    // The default instance is excluded from iCloud backups, which would copy the enrollment to another iPad.
    keyValueStore: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    linkListener,
    inventoryCollector,
    fileDownloader,
    filePicker,
    shareSheet,
    urlOpener: { openUrl: url => Linking.openURL(url) },
    payloadInstaller,
    notifier,
    locationTracker: createLocationTracker(),
    usageCounter,
    haptics,
    CodeScanner,
    LocationMap,
  };
}
