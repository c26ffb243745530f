import { actAndFlush } from './actAndFlush';
import { setAppState } from './appState';

/** Moves the app to the background and back, which starts a check-in. */
export function returnToApp() {
  return actAndFlush(() => {
    setAppState('background');
    setAppState('active');
  });
}
