/** One secret in the Keychain or Keystore. On iPadOS it outlives an uninstall. */
export interface SecureStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
