import { Linking } from 'react-native';
import NativeDeviceSetup, { type Spec } from '../../specs/NativeDeviceSetup';
import type { PayloadInstaller } from '../services/PayloadInstaller';

function getDeviceSetup(): Spec {
  if (!NativeDeviceSetup) {
    throw new Error('The DeviceSetup module exists only on Android');
  }
  return NativeDeviceSetup;
}

export const payloadInstaller: PayloadInstaller = {
  // A browser can hand a profile to Settings. The file viewer's QuickLook cannot.
  openProfileUrl: url => Linking.openURL(url),
  openPasscodeSettings: async complexity =>
    getDeviceSetup().openPasscodeSettings(complexity),
  hasPasscodeComplexity: async complexity =>
    getDeviceSetup().hasPasscodeComplexity(complexity),
  saveCertificateToDownloads: async (path, fileName) =>
    getDeviceSetup().saveToDownloads(path, fileName),
  openSecuritySettings: () =>
    Linking.sendIntent('android.settings.SECURITY_SETTINGS'),
  hasCaCertificate: async sha256 => getDeviceSetup().hasCaCertificate(sha256),
  canOpenPkcs12: async (pkcs12Base64, password) =>
    getDeviceSetup().canOpenPkcs12(pkcs12Base64, password),
  addWifiNetwork: async network => getDeviceSetup().addWifiNetwork(network),
  provisionVpn: async profile => getDeviceSetup().provisionVpn(profile),
  connectVpn: async () => getDeviceSetup().connectVpn(),
  disconnectVpn: async () => getDeviceSetup().disconnectVpn(),
  deleteVpn: async () => NativeDeviceSetup?.deleteVpn(),
};
