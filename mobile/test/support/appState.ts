import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  listeners.forEach(listener => listener(appState));
}
