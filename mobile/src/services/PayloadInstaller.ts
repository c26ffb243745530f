import type {
  DialogResult,
  NetworkLogin,
  PasscodeComplexity,
  VpnProfile,
  WifiNetwork,
} from '../../specs/NativeDeviceSetup';

export type {
  DialogResult,
  NetworkLogin,
  PasscodeComplexity,
  VpnProfile,
  WifiNetwork,
};

/** The system's installers. `openProfileUrl` is for iPadOS; every other method is for Android. */
export interface PayloadInstaller {
  openProfileUrl(url: string): Promise<void>;
  openPasscodeSettings(complexity: PasscodeComplexity): Promise<void>;
  /** Whether the screen lock has `complexity` or a higher one. */
  hasPasscodeComplexity(complexity: PasscodeComplexity): Promise<boolean>;
  saveCertificateToDownloads(path: string, fileName: string): Promise<void>;
  openSecuritySettings(): Promise<void>;
  /** `sha256` is the lower-case hexadecimal digest of the certificate's DER encoding. */
  hasCaCertificate(sha256: string): Promise<boolean>;
  canOpenPkcs12(pkcs12Base64: string, password: string): Promise<boolean>;
  /** Rejects before any dialog when Android refuses the settings, as does `provisionVpn`. */
  addWifiNetwork(network: WifiNetwork): Promise<DialogResult>;
  /** Replaces the app's one IKEv2 profile. */
  provisionVpn(profile: VpnProfile): Promise<DialogResult>;
  /** Rejects without a profile. */
  connectVpn(): Promise<void>;
  disconnectVpn(): Promise<void>;
  /** Disconnects first. Succeeds without a profile, also on iPadOS. */
  deleteVpn(): Promise<void>;
}
