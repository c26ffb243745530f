import type { PayloadInstaller } from '@tabard/mobile/src/services/PayloadInstaller';
import {
  assertValidNetwork,
  assertValidVpnProfile,
} from '@tabard/mobile/test/fakes/FakePayloadInstaller';
import { recordHandOff } from '../tablet/handOffs';
import { getSettings, updateSettings } from '../tablet/settings';
import { fileDownloader } from './fileDownloader';

const savedCaHashes: string[] = [];

export const payloadInstaller: PayloadInstaller = {
  openProfileUrl: async url => recordHandOff('Open profile in Safari', url),

  openPasscodeSettings: async complexity =>
    recordHandOff('Open passcode settings', complexity),
  async hasPasscodeComplexity() {
    const { isPasscodeSet, isPatternLock } = getSettings();
    return isPasscodeSet && !isPatternLock;
  },

  async saveCertificateToDownloads(path, fileName) {
    recordHandOff('Save to Downloads', fileName);
    savedCaHashes.push(await fileDownloader.computeSha256(path));
  },
  /** With dialogs accepted, the simulated user installs the saved certificates there. */
  async openSecuritySettings() {
    recordHandOff('Open security settings');
    const { dialogResult, trustedCaHashes } = getSettings();
    if (dialogResult === 'installed') {
      updateSettings({
        trustedCaHashes: [...trustedCaHashes, ...savedCaHashes.splice(0)],
      });
    }
  },
  hasCaCertificate: async sha256 =>
    getSettings().trustedCaHashes.includes(sha256),
  canOpenPkcs12: async () => !getSettings().isCertificatePasswordWrong,

  async addWifiNetwork(network) {
    assertValidNetwork(network);
    recordHandOff('Add Wi-Fi network', network.ssid);
    return getSettings().dialogResult;
  },

  async provisionVpn(profile) {
    assertValidVpnProfile(profile);
    recordHandOff('Set up VPN', profile.server);
    const { dialogResult } = getSettings();
    if (dialogResult === 'installed') {
      updateSettings({ vpnServer: profile.server });
    }
    return dialogResult;
  },
  async connectVpn() {
    const { vpnServer } = getSettings();
    if (vpnServer === null) {
      throw new Error('No VPN profile is provisioned');
    }
    recordHandOff('Connect VPN', vpnServer);
  },
  disconnectVpn: async () => recordHandOff('Disconnect VPN'),
  async deleteVpn() {
    const { vpnServer } = getSettings();
    if (vpnServer !== null) {
      recordHandOff('Delete VPN', vpnServer);
      updateSettings({ vpnServer: null });
    }
  },
};
