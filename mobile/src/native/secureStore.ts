import * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../services/SecureStore';

const KEYCHAIN_SERVICE = 'com.tabard.agent.session';
const KEYCHAIN_ACCOUNT = 'session';

export const secureStore: SecureStore = {
  async readSecret() {
    const credentials = await Keychain.getGenericPassword({
      service: KEYCHAIN_SERVICE,
    });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await Keychain.setGenericPassword(KEYCHAIN_ACCOUNT, secret, {
      service: KEYCHAIN_SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(
        `setGenericPassword returned false for ${KEYCHAIN_SERVICE}`,
      );
    }
  },

  async deleteSecret() {
    await Keychain.resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
