import type {
  UsageAccess,
  UsageBytes,
  UsageCounter,
} from '../../src/services/UsageCounter';

export class FakeUsageCounter implements UsageCounter {
  access: UsageAccess = 'unsupported';
  usage: UsageBytes = { homeBytes: 0, roamingBytes: 0 };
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
    return this.usage;
  }
}
