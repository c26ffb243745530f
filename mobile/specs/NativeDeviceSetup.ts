import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen cannot follow imports, so a spec declares every type that it uses.
type DialogResult = 'installed' | 'cancelled' | 'failed';

/** Each method rejects when Android refuses its arguments or lacks the feature. */
export interface Spec extends TurboModule {
  addWifiNetwork(
    ssid: string,
    security: 'WPA2' | 'WPA3' | 'open',
    password: string | null,
  ): Promise<DialogResult>;
  openPasscodeSettings(complexity: 'medium' | 'high'): Promise<void>;
  provisionVpnWithSharedSecret(
    server: string,
    localIdentifier: string,
    sharedSecret: string,
  ): Promise<DialogResult>;
  provisionVpnWithPassword(
    server: string,
    localIdentifier: string,
    username: string,
    password: string,
  ): Promise<DialogResult>;
  connectVpn(): Promise<void>;
  disconnectVpn(): Promise<void>;
  saveToDownloads(path: string, fileName: string): Promise<void>;
}

/** Null on iPadOS. */
export default TurboModuleRegistry.get<Spec>('DeviceSetup');
