import { getBuildConfig } from '../../src/native/getBuildConfig';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('../../app.json', () => ({
  defaultServerUrl: 'https://mdm.example.com',
}));

afterEach(() => {
  global.__DEV__ = true;
});

it('reports the version of the installed app', () => {
  expect(getBuildConfig().appVersion).toBe('1.2.3');
});

it('uses the development server over HTTP in a debug build', () => {
  expect(getBuildConfig()).toMatchObject({
    defaultServerUrl: 'http://127.0.0.1:8080',
    isHttpAllowed: true,
  });
});

it('uses the configured server and requires HTTPS in a release build', () => {
  global.__DEV__ = false;

  expect(getBuildConfig()).toMatchObject({
    defaultServerUrl: 'https://mdm.example.com',
    isHttpAllowed: false,
  });
});
