import type { Services } from '@tabard/mobile/src/services/Services';
import { FakeHaptics } from '@tabard/mobile/test/fakes/FakeHaptics';
import { APP_VERSION } from '../../simulation/tabletModels';
import { recordHandOff } from '../tablet/handOffs';
import { getSettings } from '../tablet/settings';
import { CodeScanner } from './CodeScanner';
import { fileDownloader } from './fileDownloader';
import { filePicker } from './filePicker';
import { inventoryCollector } from './inventoryCollector';
import { linkListener } from './linkListener';
import { LocationMap } from './LocationMap';
import { locationTracker } from './locationTracker';
import { createNetworkMonitor } from './network';
import { notifier } from './notifier';
import { payloadInstaller } from './payloadInstaller';
import { keyValueStore, secureStore } from './storage';
import { usageCounter } from './usageCounter';

export function createPreviewServices(): Services {
  return {
    buildConfig: {
      appVersion: APP_VERSION,
      defaultServerUrl: getSettings().defaultServerUrl,
      isHttpAllowed: true,
      requestTimeoutMs: 15_000,
    },
    secureStore,
    keyValueStore,
    networkMonitor: createNetworkMonitor(),
    linkListener,
    inventoryCollector,
    fileDownloader,
    filePicker,
    shareSheet: {
      shareText: async ({ text }) => recordHandOff('Share text', text),
      shareLink: async ({ url }) => recordHandOff('Share link', url),
    },
    urlOpener: { openUrl: async url => recordHandOff('Open link', url) },
    payloadInstaller,
    notifier,
    locationTracker,
    usageCounter,
    haptics: new FakeHaptics(),
    CodeScanner,
    LocationMap,
  };
}
