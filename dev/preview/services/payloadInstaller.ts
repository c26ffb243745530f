import type { PayloadInstaller } from '@tabard/mobile/src/services/PayloadInstaller';
import { recordHandOff } from '../tablet/handOffs';
import { getSettings } from '../tablet/settings';

export const payloadInstaller: PayloadInstaller = {
  async addWifiNetwork({ ssid }) {
    recordHandOff('Add Wi-Fi network', ssid);
    return getSettings().dialogResult;
  },
  async provisionVpn({ server }) {
    recordHandOff('Set up VPN', server);
    return getSettings().dialogResult;
  },
  openProfileUrl: async url => recordHandOff('Open profile in Safari', url),
  openPasscodeSettings: async complexity =>
    recordHandOff('Open passcode settings', complexity),
  connectVpn: async () => recordHandOff('Connect VPN'),
  disconnectVpn: async () => recordHandOff('Disconnect VPN'),
  saveCertificateToDownloads: async (_path, fileName) =>
    recordHandOff('Save to Downloads', fileName),
  openSecuritySettings: async () => recordHandOff('Open security settings'),
  openVpnSettings: async () => recordHandOff('Open VPN settings'),
};
