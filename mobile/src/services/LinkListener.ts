import type { Unsubscribe } from './Unsubscribe';

export interface LinkListener {
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
