import { checkMultiple, requestMultiple } from 'react-native-permissions';
import {
  getLocationPermission,
  requestLocationPermission,
} from '../../src/native/locationPermission';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

afterEach(() => jest.clearAllMocks());

it.each([
  ['ios', { whenInUse: 'granted' }, 'granted'],
  ['ios', { whenInUse: 'blocked' }, 'denied'],
  ['ios', { whenInUse: 'denied' }, 'undetermined'],
  ['android', { fine: 'denied', coarse: 'granted' }, 'granted'],
  ['android', { fine: 'denied', coarse: 'denied' }, 'denied'],
])('on %s, reads %j as %s', async (platform, statuses, expected) => {
  setPlatform(platform);
  checkMultiple.mockResolvedValue(statuses);

  expect(await getLocationPermission()).toBe(expected);
});

it('does not prompt when reading an expired "Allow Once"', async () => {
  setPlatform('ios');
  checkMultiple.mockResolvedValue({ whenInUse: 'denied' });

  await getLocationPermission();

  expect(requestMultiple).not.toHaveBeenCalled();
});

it.each([
  [{ fine: 'denied', coarse: 'granted' }, true],
  [{ fine: 'blocked', coarse: 'blocked' }, false],
])('resolves a request answered with %j to %p', async (statuses, expected) => {
  requestMultiple.mockResolvedValue(statuses);

  expect(await requestLocationPermission()).toBe(expected);
});
