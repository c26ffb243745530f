import type { SecureStore } from '../../src/services/SecureStore';

export class FakeSecureStore implements SecureStore {
  secret: string | null = null;

  async readSecret(): Promise<string | null> {
    return this.secret;
  }

  async writeSecret(secret: string): Promise<void> {
    this.secret = secret;
  }

  async deleteSecret(): Promise<void> {
    this.secret = null;
  }
}
