import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  createSessionRuntime,
  type SessionRuntime,
} from '../../src/app/sessionRuntime';
import { actAndFlush } from './actAndFlush';
import {
  getOrCreateTablet,
  type Tablet,
  type TabletOptions,
} from './createTablet';

const runtimes: SessionRuntime[] = [];

function terminateProcess() {
  runtimes.splice(0).forEach(({ store }) => store.closeConnection());
}

afterEach(terminateProcess);

/** Resolves once the session is restored and the first requests are answered. */
export async function renderOnTablet(
  source: Tablet | TabletOptions,
  buildElement: (
    services: Tablet['services'],
    runtime: SessionRuntime,
  ) => ReactElement,
) {
  const tablet = await getOrCreateTablet(source);
  let runtime: SessionRuntime;

  /** After `screen.unmount()`, it opens the app again in the same process. */
  async function mountApp() {
    render(buildElement(tablet.services, runtime));
    await actAndFlush();
  }

  async function launchApp() {
    runtime = createSessionRuntime(tablet.services);
    runtimes.push(runtime);
    await mountApp();
  }

  /** Terminates the app and launches it again on the same stores. */
  async function restartApp() {
    screen.unmount();
    terminateProcess();
    await launchApp();
  }

  await launchApp();
  return { ...tablet, mountApp, restartApp };
}
