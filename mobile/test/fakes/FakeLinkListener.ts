import type { LinkListener } from '../../src/services/LinkListener';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class FakeLinkListener implements LinkListener {
  launchUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  subscribe(listener: (url: string) => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.launchUrl !== null) {
      listener(this.launchUrl);
    }
    return () => this.listeners.delete(listener);
  }

  openUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
