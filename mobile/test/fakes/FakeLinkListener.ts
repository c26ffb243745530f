import type { LinkListener } from '../../src/services/LinkListener';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeLinkListener implements LinkListener {
  launchUrl: string | null = null;
  private readonly links = new Emitter<string>();

  subscribe(listener: (url: string) => void): Unsubscribe {
    if (this.launchUrl !== null) {
      listener(this.launchUrl);
    }
    return this.links.subscribe(listener);
  }

  openUrl(url: string): void {
    this.links.emit(url);
  }
}
