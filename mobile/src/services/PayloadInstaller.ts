export type DialogResult = 'installed' | 'cancelled' | 'failed';
export type PasscodeComplexity = 'medium' | 'high';

export interface WifiNetwork {
  ssid: string;
  security: 'WPA2' | 'WPA3' | 'open';
  password: string | null;
}

type VpnCredentials =
  { sharedSecret: string } | { username: string; password: string };

export interface VpnProfile {
  server: string;
  localIdentifier: string;
  credentials: VpnCredentials;
}

/** The system's installers. `openProfileUrl` is for iPadOS; every other method is for Android. */
export interface PayloadInstaller {
  openProfileUrl(url: string): Promise<void>;
  addWifiNetwork(network: WifiNetwork): Promise<DialogResult>;
  openPasscodeSettings(complexity: PasscodeComplexity): Promise<void>;
  /** Replaces the app's one IKEv2 profile. */
  provisionVpn(profile: VpnProfile): Promise<DialogResult>;
  connectVpn(): Promise<void>;
  disconnectVpn(): Promise<void>;
  saveCertificateToDownloads(path: string, fileName: string): Promise<void>;
  openSecuritySettings(): Promise<void>;
  openVpnSettings(): Promise<void>;
}
