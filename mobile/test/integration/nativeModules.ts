import { DeviceEventEmitter } from 'react-native';
import { fetchFile } from '../fakes/standIn/transports';
import type { StandInServer } from '../fakes/StandInServer';
import { computeSha256 } from '../support/payloads';

/** The operating system's state, which outlasts the app's process. Tests read and assign it. */
export function createSystem(platform: 'ios' | 'android') {
  return {
    platform,
    keychain: new Map(),
    asyncStorage: new Map(),
    /** Content by path. A directory's is null. */
    files: new Map(),
    openedPaths: [],
    notifications: new Map(),
    scheduledNotifications: new Map(),
    isForegroundServiceRunning: false,
    isObservingLocation: false,
    /** In the library's terms: `denied` can still be requested, and the user then grants it. */
    locationPermission: 'denied',
    locationPromptCount: 0,
    cameraPromptAnswer: 'granted',
    launchUrl: null,
    launchNotification: null,
    hasAppExited: false,
  };
}

export type System = ReturnType<typeof createSystem>;

const DISPLAYED_NOTIFICATION_TYPE = 1;
const EVENT_SOURCE = { addListener() {}, removeListeners() {} };

function createStorageModules({ keychain, asyncStorage }: System) {
  return {
    RNKeychainManager: {
      getConstants: () => ({}),
      getGenericPasswordForOptions: async ({ service }) =>
        keychain.get(service) ?? false,
      setGenericPasswordForOptions: async ({ service }, username, password) =>
        keychain.set(service, { username, password }),
      resetGenericPasswordForOptions: async ({ service }) =>
        keychain.delete(service),
    },
    RNAsyncStorage: {
      legacy_multiGet: async keys =>
        keys.map(key => [key, asyncStorage.get(key) ?? null]),
      legacy_multiSet: async pairs =>
        pairs.forEach(([key, value]) => asyncStorage.set(key, value)),
      legacy_multiRemove: async keys =>
        keys.forEach(key => asyncStorage.delete(key)),
    },
  };
}

function createFileModules(
  { files, openedPaths }: System,
  server: StandInServer,
) {
  return {
    RNFSManager: {
      ...EVENT_SOURCE,
      RNFSCachesDirectoryPath: '/cache',
      mkdir: async path => files.set(path, null),
      exists: async path => files.has(path),
      hash: async path => computeSha256(files.get(path)),
      readFile: async path => Buffer.from(files.get(path)).toString('base64'),
      async unlink(deletedPath) {
        [...files.keys()]
          .filter(path => `${path}/`.startsWith(`${deletedPath}/`))
          .forEach(path => files.delete(path));
      },
      async downloadFile({ jobId, fromUrl: url, toFile, headers }) {
        const { statusCode, contentType, content } = await fetchFile(server, {
          url,
          headers,
        });
        if (statusCode === 200) {
          DeviceEventEmitter.emit('DownloadBegin', {
            jobId,
            headers: { 'Content-Type': contentType },
          });
          files.set(toFile, content);
        }
        return { jobId, statusCode };
      },
    },
    RNFileViewer: {
      ...EVENT_SOURCE,
      open(path, id) {
        openedPaths.push(path);
        DeviceEventEmitter.emit('RNFileViewerDidOpen', { id });
      },
    },
  };
}

function createNotifeeModule(system: System) {
  const { notifications, scheduledNotifications } = system;
  const getSettings = async () => ({
    authorizationStatus: 1,
    android: {},
    ios: {},
  });

  async function cancelDisplayedNotification(id) {
    notifications.delete(id);
  }

  async function cancelNotification(id) {
    notifications.delete(id);
    scheduledNotifications.delete(id);
  }

  return {
    ...EVENT_SOURCE,
    ANDROID_API_LEVEL: 34,
    requestPermission: getSettings,
    getNotificationSettings: getSettings,
    async createChannel() {},
    async displayNotification(notification) {
      if (notification.android?.asForegroundService) {
        system.isForegroundServiceRunning = true;
      } else {
        notifications.set(notification.id, notification);
      }
    },
    async stopForegroundService() {
      system.isForegroundServiceRunning = false;
    },
    createTriggerNotification: async notification =>
      scheduledNotifications.set(notification.id, notification),
    cancelNotification,
    cancelDisplayedNotification,
    cancelAllNotificationsWithIds: async (ids, type) =>
      ids.forEach(
        type === DISPLAYED_NOTIFICATION_TYPE
          ? cancelDisplayedNotification
          : cancelNotification,
      ),
    async cancelAllNotifications() {
      notifications.clear();
      scheduledNotifications.clear();
    },
    // Android's answer comes from the activity's intent, so reading it does not consume it.
    getInitialNotification: async () =>
      system.launchNotification && { notification: system.launchNotification },
  };
}

function createSensorModules(system: System) {
  const checkMultiple = async permissions =>
    Object.fromEntries(
      permissions.map(name => [name, system.locationPermission]),
    );

  async function showLocationPrompt() {
    system.locationPromptCount += 1;
    system.locationPermission = 'granted';
    return system.locationPermission;
  }

  return {
    RNPermissions: {
      check: async () => system.locationPermission,
      checkMultiple,
      request: showLocationPrompt,
      requestMultiple: permissions =>
        showLocationPrompt().then(() => checkMultiple(permissions)),
    },
    RNFusedLocation: {
      ...EVENT_SOURCE,
      startObserving: () => (system.isObservingLocation = true),
      stopObserving: () => (system.isObservingLocation = false),
    },
    CameraDevices: {
      ...EVENT_SOURCE,
      getConstants: () => ({
        availableCameraDevices: [
          { id: '0', position: 'back', physicalDevices: [] },
        ],
      }),
    },
    CameraView: {
      getCameraPermissionStatus: () => 'not-determined',
      requestCameraPermission: async () => system.cameraPromptAnswer,
    },
  };
}

const DEVICE_INFO_MODULE = {
  ...EVENT_SOURCE,
  appVersion: '1.1.0',
  model: 'Test tablet',
  systemVersion: '18.2',
  getUniqueId: async () => 'cached-id',
  syncUniqueId: async () => 'vendor-id',
  getSerialNumber: async () => 'unknown',
  getDeviceName: async () => 'Bay 2',
  getSystemManufacturer: async () => 'Example',
  getSecurityPatch: async () => '2026-09-05',
  getTotalDiskCapacity: async () => 64e9,
  getFreeDiskStorage: async () => 41e9,
  getTotalMemory: async () => 6e9,
  getBatteryLevel: async () => 0.8,
  isBatteryCharging: async () => false,
  isPinOrFingerprintSet: async () => true,
  isLocationEnabled: async () => true,
  getCarrier: async () => '--',
};

/** The native half of each library, by the name under which its JavaScript looks it up. */
export function createNativeModules(system: System, server: StandInServer) {
  return {
    ...createStorageModules(system),
    ...createFileModules(system, server),
    ...createSensorModules(system),
    NotifeeApiModule: createNotifeeModule(system),
    RNDeviceInfo: DEVICE_INFO_MODULE,
    RNCNetInfo: {
      ...EVENT_SOURCE,
      configure() {},
      getCurrentState: async () => ({
        type: 'wifi',
        isConnected: true,
        details: { ssid: 'Warehouse' },
      }),
    },
    DeviceEventManager: {
      invokeDefaultBackPressHandler: () => (system.hasAppExited = true),
    },
    RNHapticFeedback: { trigger() {} },
    RNDocumentPicker: {},
    RNMapsAirModule: {},
  };
}
