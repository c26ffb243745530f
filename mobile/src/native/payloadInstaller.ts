import { Linking } from 'react-native';
import NativeDeviceSetup, { type Spec } from '../../specs/NativeDeviceSetup';
import type {
  DialogResult,
  PayloadInstaller,
} from '../services/PayloadInstaller';
import { logError } from '../utils/logError';

function getDeviceSetup(): Spec {
  if (!NativeDeviceSetup) {
    throw new Error('The DeviceSetup module exists only on Android');
  }
  return NativeDeviceSetup;
}

/** Android refuses some settings before any dialog, such as a non-ASCII Wi-Fi passphrase. */
function reportRefusal(error: unknown): DialogResult {
  logError(error);
  return 'failed';
}

export const payloadInstaller: PayloadInstaller = {
  // A browser can hand a profile to Settings. The file viewer's QuickLook cannot.
  openProfileUrl: url => Linking.openURL(url),

  addWifiNetwork: async ({ ssid, security, password }) =>
    getDeviceSetup()
      .addWifiNetwork(ssid, security, password)
      .catch(reportRefusal),

  openPasscodeSettings: async complexity =>
    getDeviceSetup().openPasscodeSettings(complexity),

  async provisionVpn({ server, localIdentifier, credentials }) {
    const dialogResult =
      'sharedSecret' in credentials
        ? getDeviceSetup().provisionVpnWithSharedSecret(
            server,
            localIdentifier,
            credentials.sharedSecret,
          )
        : getDeviceSetup().provisionVpnWithPassword(
            server,
            localIdentifier,
            credentials.username,
            credentials.password,
          );
    return dialogResult.catch(reportRefusal);
  },

  connectVpn: async () => getDeviceSetup().connectVpn(),

  disconnectVpn: async () => getDeviceSetup().disconnectVpn(),

  saveCertificateToDownloads: async (path, fileName) =>
    getDeviceSetup().saveToDownloads(path, fileName),

  openSecuritySettings: () =>
    Linking.sendIntent('android.settings.SECURITY_SETTINGS'),

  openVpnSettings: () => Linking.sendIntent('android.settings.VPN_SETTINGS'),
};
