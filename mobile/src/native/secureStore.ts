import * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../services/SecureStore';

/** The entry is never copied to another tablet, neither by a backup nor by Quick Start. */
export function createSecureStore(entryName: string): SecureStore {
  const service = `com.tabard.agent.${entryName}`;
  return {
    async readSecret() {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async writeSecret(secret) {
      const result = await Keychain.setGenericPassword(entryName, secret, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for ${service}`);
      }
    },

    async deleteSecret() {
      await Keychain.resetGenericPassword({ service });
    },
  };
}
