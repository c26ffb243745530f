import type {
  DialogResult,
  PasscodeComplexity,
  PayloadInstaller,
  VpnProfile,
  WifiNetwork,
} from '../../src/services/PayloadInstaller';

/** Throws as `WifiNetworkSuggestion.Builder` does. */
export function assertValidNetwork({
  password,
  enterprise,
}: WifiNetwork): void {
  if (password !== null && /\P{ASCII}/u.test(password)) {
    throw new Error('passphrase not ASCII encodable');
  }
  if (enterprise?.domainSuffixes.length === 0) {
    throw new Error('An enterprise network requires domainSuffixes');
  }
}

/** Throws as `Ikev2VpnProfile.Builder` does. */
export function assertValidVpnProfile({ localIdentifier }: VpnProfile): void {
  if (localIdentifier === '') {
    throw new Error('localIdentifier must not be empty');
  }
}

export class FakePayloadInstaller implements PayloadInstaller {
  /** How the user answers the Wi-Fi and VPN dialogs. */
  dialogResult: DialogResult = 'installed';
  /** `low` is a pattern or a trivial PIN. */
  screenLockComplexity: PasscodeComplexity | 'low' = 'low';
  pkcs12Password = 'certificate-password';
  /** Android keeps one for each app. */
  vpnProfile: VpnProfile | null = null;
  isVpnConnected = false;
  securitySettingsOpenCount = 0;
  readonly trustedCaHashes: string[] = [];
  readonly openedProfileUrls: string[] = [];
  readonly wifiNetworks: WifiNetwork[] = [];
  readonly requestedComplexities: PasscodeComplexity[] = [];
  readonly savedCertificateNames: string[] = [];

  async openProfileUrl(url: string): Promise<void> {
    this.openedProfileUrls.push(url);
  }

  async openPasscodeSettings(complexity: PasscodeComplexity): Promise<void> {
    this.requestedComplexities.push(complexity);
  }

  async hasPasscodeComplexity(
    complexity: PasscodeComplexity,
  ): Promise<boolean> {
    return ['high', complexity].includes(this.screenLockComplexity);
  }

  async saveCertificateToDownloads(
    _path: string,
    fileName: string,
  ): Promise<void> {
    this.savedCertificateNames.push(fileName);
  }

  async openSecuritySettings(): Promise<void> {
    this.securitySettingsOpenCount += 1;
  }

  async hasCaCertificate(sha256: string): Promise<boolean> {
    return this.trustedCaHashes.includes(sha256);
  }

  async canOpenPkcs12(
    _pkcs12Base64: string,
    password: string,
  ): Promise<boolean> {
    return password === this.pkcs12Password;
  }

  async addWifiNetwork(network: WifiNetwork): Promise<DialogResult> {
    assertValidNetwork(network);
    this.wifiNetworks.push(network);
    return this.dialogResult;
  }

  async provisionVpn(profile: VpnProfile): Promise<DialogResult> {
    assertValidVpnProfile(profile);
    if (this.dialogResult === 'installed') {
      this.vpnProfile = profile;
    }
    return this.dialogResult;
  }

  async connectVpn(): Promise<void> {
    if (this.vpnProfile === null) {
      throw new Error('No VPN profile is provisioned');
    }
    this.isVpnConnected = true;
  }

  async disconnectVpn(): Promise<void> {
    this.isVpnConnected = false;
  }

  async deleteVpn(): Promise<void> {
    this.isVpnConnected = false;
    this.vpnProfile = null;
  }
}
