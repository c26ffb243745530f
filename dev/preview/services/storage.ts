import type { KeyValueStore } from '@tabard/mobile/src/services/KeyValueStore';
import type { SecureStore } from '@tabard/mobile/src/services/SecureStore';

const SECRET_KEY = 'keychain';

export const keyValueStore: KeyValueStore = {
  getItem: async key => sessionStorage.getItem(`app:${key}`),
  setItem: async (key, value) => sessionStorage.setItem(`app:${key}`, value),
  removeItem: async key => sessionStorage.removeItem(`app:${key}`),
};

export const secureStore: SecureStore = {
  readSecret: async () => sessionStorage.getItem(SECRET_KEY),
  writeSecret: async secret => sessionStorage.setItem(SECRET_KEY, secret),
  deleteSecret: async () => sessionStorage.removeItem(SECRET_KEY),
};
