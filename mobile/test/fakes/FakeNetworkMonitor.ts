import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
