import { PermissionsAndroid } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  hasLocationPermission,
  requestLocationPermission,
} from '../../src/native/locationPermission';
import { setPlatform } from './setPlatform';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
}));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
  PermissionsAndroid.PERMISSIONS;

afterEach(() => jest.clearAllMocks());

describe('on iPadOS', () => {
  beforeEach(() => setPlatform('ios'));

  describe.each([
    ['granted', true],
    ['denied', false],
    ['restricted', false],
    ['disabled', false],
  ])('with status %s', (status, expected) => {
    beforeEach(() => {
      Geolocation.requestAuthorization.mockResolvedValue(status);
    });

    it(`resolves a request to ${expected}`, async () => {
      expect(await requestLocationPermission()).toBe(expected);
    });

    it(`resolves a check to ${expected}`, async () => {
      expect(await hasLocationPermission()).toBe(expected);
    });
  });

  it('shares one native call between a request and a check during its prompt', async () => {
    Geolocation.requestAuthorization.mockResolvedValue('granted');

    await Promise.all([requestLocationPermission(), hasLocationPermission()]);

    expect(Geolocation.requestAuthorization.mock.calls).toEqual([
      ['whenInUse'],
    ]);
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it.each([
    ['granted', 'granted', true],
    ['denied', 'granted', true],
    ['denied', 'denied', false],
    ['never_ask_again', 'never_ask_again', false],
  ])(
    'resolves a request with fine %s and coarse %s to %p',
    async (fineResult, coarseResult, expected) => {
      jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
        [ACCESS_FINE_LOCATION]: fineResult,
        [ACCESS_COARSE_LOCATION]: coarseResult,
      });

      expect(await requestLocationPermission()).toBe(expected);
    },
  );

  it.each([
    [[ACCESS_COARSE_LOCATION], true],
    [[], false],
  ])(
    'resolves a check with %j granted to %p',
    async (grantedPermissions, expected) => {
      jest
        .spyOn(PermissionsAndroid, 'check')
        .mockImplementation(async permission =>
          grantedPermissions.includes(permission),
        );

      expect(await hasLocationPermission()).toBe(expected);
    },
  );
});
