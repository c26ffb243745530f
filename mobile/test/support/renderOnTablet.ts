import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { actAndFlush } from './actAndFlush';
import {
  getOrCreateTablet,
  type Tablet,
  type TabletOptions,
} from './createTablet';

/** Resolves once the session is restored and the first requests are answered. */
export async function renderOnTablet(
  source: Tablet | TabletOptions,
  buildElement: (services: Tablet['services']) => ReactElement,
) {
  const tablet = await getOrCreateTablet(source);

  async function launchApp() {
    render(buildElement(tablet.services));
    await actAndFlush();
  }

  /** Terminates the app and launches it again on the same stores. */
  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { ...tablet, restartApp };
}
