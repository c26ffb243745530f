import * as Keychain from 'react-native-keychain';
import { createSecureStore } from '../../src/native/secureStore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: jest.fn(
      async (username, password, { service, storage }) => {
        entries.set(service, { username, password });
        return { service, storage };
      },
    ),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

const secureStore = createSecureStore('session');

it('reads the entry that version 1.0 wrote', async () => {
  await Keychain.setGenericPassword('session', 'earlier tokens', {
    service: 'com.tabard.agent.session',
  });

  expect(await secureStore.readSecret()).toBe('earlier tokens');
});

it('reads the secret that was written', async () => {
  await secureStore.writeSecret('tokens');

  expect(await secureStore.readSecret()).toBe('tokens');
});

it('reads null after the secret is deleted', async () => {
  await secureStore.writeSecret('tokens');

  await secureStore.deleteSecret();

  expect(await secureStore.readSecret()).toBeNull();
});

it('stores the secret for this device only', async () => {
  await secureStore.writeSecret('tokens');

  const [, , options] = Keychain.setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

it('rejects when the keychain reports that nothing was stored', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStore.writeSecret('tokens')).rejects.toThrow(
    'returned false',
  );
});
