import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../services/NetworkMonitor';
import type { Unsubscribe } from '../services/Unsubscribe';

/** The two managers are the app's only record of connectivity and foreground state. */
export function connectQueryManagers(
  networkMonitor: NetworkMonitor,
): Unsubscribe {
  // iPadOS is `inactive` behind a system prompt, while the app is still on screen.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState !== 'background'),
  );
  const unsubscribeFromNetwork = networkMonitor.subscribe(isOnline =>
    onlineManager.setOnline(isOnline),
  );
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
