import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen cannot follow imports, so this spec declares the types that `PayloadInstaller` shares.

/** `unconfirmed`: the system took the request and reports no outcome. */
export type DialogResult = 'installed' | 'unconfirmed' | 'cancelled' | 'failed';

export type PasscodeComplexity = 'medium' | 'high';

export type NetworkLogin = {
  username: string;
  /** Opens `pkcs12Base64` if there is one. Otherwise it is the MSCHAPv2 password. */
  password: string;
  pkcs12Base64: string | null;
};

export type WifiNetwork = {
  ssid: string;
  security: 'WPA2' | 'WPA3' | 'open';
  isHidden: boolean;
  /** ASCII. Null for an open or an enterprise network. */
  password: string | null;
  enterprise: {
    caCertificateBase64: string;
    domainSuffixes: string[];
    login: NetworkLogin;
  } | null;
};

/** Exactly one of `sharedSecret` and `login` is set. */
export type VpnProfile = {
  server: string;
  /** Not empty. */
  localIdentifier: string;
  /** Null selects the system's trust store. */
  caCertificateBase64: string | null;
  sharedSecret: string | null;
  login: NetworkLogin | null;
};

/** Each method rejects when Android refuses its arguments or lacks the feature. */
export interface Spec extends TurboModule {
  openPasscodeSettings(complexity: PasscodeComplexity): Promise<void>;
  hasPasscodeComplexity(complexity: PasscodeComplexity): Promise<boolean>;
  saveToDownloads(path: string, fileName: string): Promise<void>;
  hasCaCertificate(sha256: string): Promise<boolean>;
  canOpenPkcs12(pkcs12Base64: string, password: string): Promise<boolean>;
  addWifiNetwork(network: WifiNetwork): Promise<DialogResult>;
  provisionVpn(profile: VpnProfile): Promise<DialogResult>;
  connectVpn(): Promise<void>;
  disconnectVpn(): Promise<void>;
  deleteVpn(): Promise<void>;
}

/** Null on iPadOS. */
export default TurboModuleRegistry.get<Spec>('DeviceSetup');
