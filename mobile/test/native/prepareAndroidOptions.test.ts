import notifee, { AndroidImportance } from '@notifee/react-native';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { prepareAndroidOptions } from '../../src/native/prepareAndroidOptions';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const DRAWABLE_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/res/drawable',
);

it.each([
  ['urgent', 'HIGH'],
  ['general', 'DEFAULT'],
  ['location', 'LOW'],
])('creates the %s channel with %s importance', async (id, importance) => {
  await prepareAndroidOptions(id);

  expect(notifee.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({ id, importance: AndroidImportance[importance] }),
  );
});

it('names an icon that the Android project contains', async () => {
  const { smallIcon } = await prepareAndroidOptions('general');

  expect(existsSync(path.join(DRAWABLE_DIRECTORY, `${smallIcon}.xml`))).toBe(
    true,
  );
});
