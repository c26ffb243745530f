import axios from 'axios';
import { FakeCodeScanner } from '../fakes/FakeCodeScanner';
import { FakeFileDownloader } from '../fakes/FakeFileDownloader';
import { FakeFilePicker } from '../fakes/FakeFilePicker';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeInventoryCollector } from '../fakes/FakeInventoryCollector';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { FakeLinkListener } from '../fakes/FakeLinkListener';
import { FakeLocationMap } from '../fakes/FakeLocationMap';
import { FakeLocationTracker } from '../fakes/FakeLocationTracker';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakePayloadInstaller } from '../fakes/FakePayloadInstaller';
import { FakeSecureStore } from '../fakes/FakeSecureStore';
import { FakeShareSheet } from '../fakes/FakeShareSheet';
import { FakeUrlOpener } from '../fakes/FakeUrlOpener';
import { FakeUsageCounter } from '../fakes/FakeUsageCounter';
import { createAxiosAdapter, fetchFile } from '../fakes/standIn/transports';
import type { StandInServer } from '../fakes/StandInServer';
import { computeSha256 } from './payloads';

/** Also routes every axios client created afterwards to `server`. */
export function createFakeServices(server: StandInServer) {
  axios.defaults.adapter = createAxiosAdapter(server);
  return {
    buildConfig: {
      appVersion: '1.0.0',
      defaultServerUrl: server.url,
      isHttpAllowed: false,
      requestTimeoutMs: 200,
    },
    secureStore: new FakeSecureStore(),
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: new FakeNetworkMonitor(),
    linkListener: new FakeLinkListener(),
    inventoryCollector: new FakeInventoryCollector(),
    fileDownloader: new FakeFileDownloader({
      fetchFile: request => fetchFile(server, request),
      computeSha256,
    }),
    filePicker: new FakeFilePicker(),
    shareSheet: new FakeShareSheet(),
    urlOpener: new FakeUrlOpener(),
    payloadInstaller: new FakePayloadInstaller(),
    notifier: new FakeNotifier(),
    locationTracker: new FakeLocationTracker(),
    usageCounter: new FakeUsageCounter(),
    haptics: new FakeHaptics(),
    CodeScanner: FakeCodeScanner,
    LocationMap: FakeLocationMap,
  };
}
