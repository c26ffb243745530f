import type {
  SharedLink,
  SharedText,
  ShareSheet,
} from '../../src/services/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedLinks: SharedLink[] = [];
  readonly sharedTexts: SharedText[] = [];

  async shareText(content: SharedText): Promise<void> {
    this.sharedTexts.push(content);
  }

  async shareLink(link: SharedLink): Promise<void> {
    this.sharedLinks.push(link);
  }
}
