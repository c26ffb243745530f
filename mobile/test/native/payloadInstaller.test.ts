import { Linking } from 'react-native';
import { payloadInstaller } from '../../src/native/payloadInstaller';
import { silenceWarnings } from '../support/silenceWarnings';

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

silenceWarnings();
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

  it('rejects a method that needs Android', async () => {
    await expect(payloadInstaller.addWifiNetwork(NETWORK)).rejects.toThrow(
      'only on Android',
    );
  });
});

describe('on Android', () => {
  const deviceSetup = {
    addWifiNetwork: jest.fn(async () => 'installed'),
    provisionVpnWithSharedSecret: jest.fn(async () => 'installed'),
    provisionVpnWithPassword: jest.fn(async () => 'installed'),
    openPasscodeSettings: jest.fn(),
    connectVpn: jest.fn(),
    disconnectVpn: jest.fn(),
    saveToDownloads: jest.fn(),
  };

  beforeEach(() => {
    spec.default = deviceSetup;
  });

  it('passes the Wi-Fi settings unchanged', async () => {
    await payloadInstaller.addWifiNetwork(NETWORK);

    expect(deviceSetup.addWifiNetwork).toHaveBeenCalledWith(
      NETWORK.ssid,
      'WPA3',
      NETWORK.password,
    );
  });

  it.each(['installed', 'cancelled', 'failed'])(
    'returns the dialog result %p',
    async dialogResult => {
      deviceSetup.addWifiNetwork.mockResolvedValueOnce(dialogResult);

      expect(await payloadInstaller.addWifiNetwork(NETWORK)).toBe(dialogResult);
    },
  );

  it('fails a network that Android refuses', async () => {
    deviceSetup.addWifiNetwork.mockRejectedValueOnce(
      new Error('passphrase not ASCII encodable'),
    );

    expect(await payloadInstaller.addWifiNetwork(NETWORK)).toBe('failed');
  });

  it('provisions a VPN with a shared secret', async () => {
    await payloadInstaller.provisionVpn({
      ...VPN,
      credentials: { sharedSecret: 'secret' },
    });

    expect(deviceSetup.provisionVpnWithSharedSecret).toHaveBeenCalledWith(
      'vpn.example.com',
      'tablets',
      'secret',
    );
  });

  it('provisions a VPN with a user name and password', async () => {
    await payloadInstaller.provisionVpn({
      ...VPN,
      credentials: { username: 'ada', password: 'secret' },
    });

    expect(deviceSetup.provisionVpnWithPassword).toHaveBeenCalledWith(
      'vpn.example.com',
      'tablets',
      'ada',
      'secret',
    );
  });

  it('fails a VPN on a tablet without IPsec tunnels', async () => {
    deviceSetup.provisionVpnWithSharedSecret.mockRejectedValueOnce(
      new Error('FEATURE_IPSEC_TUNNELS is required'),
    );

    const result = await payloadInstaller.provisionVpn({
      ...VPN,
      credentials: { sharedSecret: 'secret' },
    });

    expect(result).toBe('failed');
  });

  it.each([
    ['openPasscodeSettings', 'openPasscodeSettings', ['medium']],
    ['connectVpn', 'connectVpn', []],
    ['disconnectVpn', 'disconnectVpn', []],
    [
      'saveCertificateToDownloads',
      'saveToDownloads',
      ['/cache/ca.crt', 'ca.crt'],
    ],
  ])('%s calls DeviceSetup.%s', async (method, nativeMethod, parameters) => {
    await payloadInstaller[method](...parameters);

    expect(deviceSetup[nativeMethod]).toHaveBeenCalledWith(...parameters);
  });

  it.each([
    ['openSecuritySettings', 'android.settings.SECURITY_SETTINGS'],
    ['openVpnSettings', 'android.settings.VPN_SETTINGS'],
  ])('%s sends %s', async (method, action) => {
    await payloadInstaller[method]();

    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });
});
