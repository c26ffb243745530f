import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { createSecureStore } from './secureStore';

// Never deleted, so that an iPad keeps its device record through retirement and reinstallation.
const idStore = createSecureStore('platform-id');

async function getOrStoreId(readId: () => Promise<string>): Promise<string> {
  const storedId = await idStore.readSecret();
  if (storedId !== null) {
    return storedId;
  }
  const id = await readId();
  await idStore.writeSecret(id);
  return id;
}

/**
 * On iPadOS, `getUniqueId` falls back to a copy in the user defaults, which a restored backup
 * clones. `syncUniqueId` reads the vendor identifier, a UUID that each iPad generates for itself.
 */
export function getPlatformId(): Promise<string> {
  return Platform.OS === 'ios'
    ? getOrStoreId(DeviceInfo.syncUniqueId)
    : DeviceInfo.getUniqueId();
}

/** An enrolled iPad without a stored id enrolled with version 1.0, which sent `getUniqueId`. */
export async function storeEnrolledPlatformId(): Promise<void> {
  if (Platform.OS === 'ios') {
    await getOrStoreId(DeviceInfo.getUniqueId);
  }
}
