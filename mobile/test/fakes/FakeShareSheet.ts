import type { SharedLink, ShareSheet } from '../../src/services/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedLinks: SharedLink[] = [];

  async shareLink(link: SharedLink): Promise<void> {
    this.sharedLinks.push(link);
  }
}
