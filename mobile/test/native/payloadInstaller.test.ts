import { Linking } from 'react-native';
import { payloadInstaller } from '../../src/native/payloadInstaller';

jest.mock('../../specs/NativeDeviceSetup', () => ({
  __esModule: true,
  default: null,
}));

const spec = jest.requireMock('../../specs/NativeDeviceSetup');
const NETWORK = {
  ssid: 'R&D <Süd>',
  security: 'WPA3',
  password: 'a&b&amp;"c<9>',
};
const VPN = { server: 'vpn.example.com', localIdentifier: 'tablets' };

afterEach(() => jest.clearAllMocks());

describe('on iPadOS', () => {
  beforeEach(() => {
    spec.default = null;
  });

  it('opens a profile URL in the browser', async () => {
    await payloadInstaller.openProfileUrl('https://mdm.example.com/download');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://mdm.example.com/download',
    );
  });

  it('has no VPN to delete', async () => {
    await expect(payloadInstaller.deleteVpn()).resolves.toBeUndefined();
  });

  it('rejects a method that needs Android', async () => {
    await expect(payloadInstaller.addWifiNetwork(NETWORK)).rejects.toThrow(
      'only on Android',
    );
  });
});

describe('on Android', () => {
  it.each([
    ['openPasscodeSettings', ['medium']],
    ['hasPasscodeComplexity', ['high']],
    ['hasCaCertificate', ['ab12']],
    ['canOpenPkcs12', ['UEtDUw==', 'password']],
    ['addWifiNetwork', [NETWORK]],
    ['provisionVpn', [VPN]],
    ['connectVpn', []],
    ['disconnectVpn', []],
    ['deleteVpn', []],
  ])(
    'passes %s and its result through unchanged',
    async (method, parameters) => {
      spec.default = { [method]: jest.fn(async () => 'result') };

      expect(await payloadInstaller[method](...parameters)).toBe('result');
      expect(spec.default[method]).toHaveBeenCalledWith(...parameters);
    },
  );

  it('saves a certificate to Downloads', async () => {
    spec.default = { saveToDownloads: jest.fn() };

    await payloadInstaller.saveCertificateToDownloads(
      '/cache/ca.crt',
      'ca.crt',
    );

    expect(spec.default.saveToDownloads).toHaveBeenCalledWith(
      '/cache/ca.crt',
      'ca.crt',
    );
  });

  it('opens the security settings', async () => {
    await payloadInstaller.openSecuritySettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.SECURITY_SETTINGS',
    );
  });
});
