import type { UrlOpener } from '../../src/services/UrlOpener';

export class FakeUrlOpener implements UrlOpener {
  hasHandlerApp = true;
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    if (!this.hasHandlerApp) {
      throw new Error(`No app handles ${url}`);
    }
    this.openedUrls.push(url);
  }
}
