import type {
  UsageAccess,
  UsageBytes,
  UsageCounter,
} from '../../src/services/UsageCounter';

export class FakeUsageCounter implements UsageCounter {
  access: UsageAccess = 'unsupported';
  usage: UsageBytes = { homeBytes: 0, roamingBytes: 0 };
  /** When `usage` was transferred, by the tablet's clock. Null is the time of the reading. */
  usedAtMs: number | null = null;
  settingsOpenCount = 0;
  lastStartMs: number | null = null;

  async getAccess(): Promise<UsageAccess> {
    return this.access;
  }

  async openAccessSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async readUsageSince(startMs: number): Promise<UsageBytes> {
    this.lastStartMs = startMs;
    if (this.access !== 'granted') {
      throw new Error('Usage access is not granted');
    }
    return this.usedAtMs !== null && this.usedAtMs < startMs
      ? { homeBytes: 0, roamingBytes: 0 }
      : this.usage;
  }
}
