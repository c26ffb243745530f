import DeviceInfo from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import {
  getPlatformId,
  storeEnrolledPlatformId,
} from '../../src/native/platformId';
import { setPlatform } from './setPlatform';

jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'cached-id',
  syncUniqueId: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  setPlatform('ios');
  DeviceInfo.syncUniqueId.mockResolvedValue('vendor-id');
  Keychain.getGenericPassword.mockResolvedValue(false);
  Keychain.setGenericPassword.mockImplementation(async (_name, password) =>
    Keychain.getGenericPassword.mockResolvedValue({ password }),
  );
});

it('ignores the id that a restored backup brought to an iPad', async () => {
  expect(await getPlatformId()).toBe('vendor-id');
});

it('keeps the id when a reinstall changes the vendor identifier', async () => {
  await getPlatformId();
  DeviceInfo.syncUniqueId.mockResolvedValue('second-vendor-id');

  expect(await getPlatformId()).toBe('vendor-id');
});

it('keeps the id of an iPad that enrolled with version 1.0', async () => {
  await storeEnrolledPlatformId();

  expect(await getPlatformId()).toBe('cached-id');
});

it('does not replace a stored id at the launch of an enrolled iPad', async () => {
  await getPlatformId();

  await storeEnrolledPlatformId();

  expect(await getPlatformId()).toBe('vendor-id');
});

it('generates no id while the keychain is unreadable', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('Locked'));

  await expect(getPlatformId()).rejects.toThrow('Locked');
});

it("returns the library's id on Android", async () => {
  setPlatform('android');

  expect(await getPlatformId()).toBe('cached-id');
});
