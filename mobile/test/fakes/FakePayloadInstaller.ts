import type {
  DialogResult,
  PasscodeComplexity,
  PayloadInstaller,
  VpnProfile,
  WifiNetwork,
} from '../../src/services/PayloadInstaller';

export class FakePayloadInstaller implements PayloadInstaller {
  /** How the user answers the Wi-Fi and VPN dialogs. */
  dialogResult: DialogResult = 'installed';
  isVpnConnected = false;
  readonly openedProfileUrls: string[] = [];
  readonly wifiNetworks: WifiNetwork[] = [];
  readonly passcodeComplexities: PasscodeComplexity[] = [];
  readonly vpnProfiles: VpnProfile[] = [];
  readonly savedCertificateNames: string[] = [];
  readonly openedSettings: ('security' | 'vpn')[] = [];

  async openProfileUrl(url: string): Promise<void> {
    this.openedProfileUrls.push(url);
  }

  async addWifiNetwork(network: WifiNetwork): Promise<DialogResult> {
    this.wifiNetworks.push(network);
    return this.dialogResult;
  }

  async openPasscodeSettings(complexity: PasscodeComplexity): Promise<void> {
    this.passcodeComplexities.push(complexity);
  }

  async provisionVpn(profile: VpnProfile): Promise<DialogResult> {
    this.vpnProfiles.push(profile);
    return this.dialogResult;
  }

  async connectVpn(): Promise<void> {
    this.isVpnConnected = true;
  }

  async disconnectVpn(): Promise<void> {
    this.isVpnConnected = false;
  }

  async saveCertificateToDownloads(
    _path: string,
    fileName: string,
  ): Promise<void> {
    this.savedCertificateNames.push(fileName);
  }

  async openSecuritySettings(): Promise<void> {
    this.openedSettings.push('security');
  }

  async openVpnSettings(): Promise<void> {
    this.openedSettings.push('vpn');
  }
}
