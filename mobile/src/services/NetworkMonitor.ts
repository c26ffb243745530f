import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
