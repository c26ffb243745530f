import { AppState, type AppStateStatus } from 'react-native';
import { Emitter } from '../fakes/Emitter';

let changes: Emitter<AppStateStatus>;

export function resetAppState() {
  changes = new Emitter();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => ({
    remove: changes.subscribe(listener),
  });
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  changes.emit(appState);
}
