import { formatEnrollmentLink } from '@tabard/contract';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { createElement } from 'react';
import { AppRegistry, Linking, NativeModules } from 'react-native';
import { createAxiosAdapter } from '../fakes/standIn/transports';
import { StandInServer } from '../fakes/StandInServer';
import { submitSignIn } from '../screens/onboarding/steps';
import { actAndFlush } from '../support/actAndFlush';
import { resetAppState } from '../support/appState';
import {
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
} from '../support/interactions';
import {
  createNativeModules,
  createSystem,
  type System,
} from './nativeModules';

export const PLATFORMS = ['ios', 'android'] as const;

// The first launch transforms the whole app inside a test.
jest.setTimeout(180_000);

// Each launch reloads every module except these, which the renderer and the test set-up reference.
for (const name of ['react', '@tanstack/react-query', 'axios']) {
  const sharedModule = jest.requireActual(name);
  jest.doMock(name, () => sharedModule);
}

/** A tablet that runs index.js and the real libraries over stand-ins for their native modules. */
export class NativeTablet {
  readonly server = new StandInServer();
  readonly system: System;

  constructor(platform: System['platform']) {
    this.system = createSystem(platform);
    axios.defaults.adapter = createAxiosAdapter(this.server);
  }

  /** Starts a new process. */
  async launchApp() {
    const { platform, launchUrl } = this.system;
    jest.clearAllTimers();
    jest.resetModules();
    // Jest resolves platform-specific files for iOS only.
    for (const name of ['Platform', 'BackHandler']) {
      const path = `react-native/Libraries/Utilities/${name}`;
      jest.doMock(path, () => jest.requireActual(`${path}.${platform}`));
    }
    Object.assign(NativeModules, createNativeModules(this.system, this.server));
    Linking.getInitialURL.mockResolvedValue(launchUrl);
    this.system.launchUrl = null;
    resetAppState();
    await resizeWindow(PHONE_WINDOW);
    jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

    jest.requireActual('../../index');
    await this.mountRoot();
  }

  async restartApp() {
    screen.unmount();
    await this.launchApp();
  }

  /** Renders the component that the native projects start. */
  async mountRoot() {
    const getRoot = new Map(AppRegistry.registerComponent.mock.calls).get(
      'Tabard',
    );
    render(createElement(getRoot()));
    await actAndFlush();
  }

  runHeadlessTask(name: string, data: object) {
    const getTask = new Map(AppRegistry.registerHeadlessTask.mock.calls).get(
      name,
    );
    return getTask()(data);
  }

  createEnrollmentLink() {
    const { code } = this.server.state.addCode();
    return formatEnrollmentLink({ serverUrl: this.server.url, code });
  }

  /** Launches the app with an enrollment link and signs in. */
  async openConsent(role: string) {
    this.system.launchUrl = this.createEnrollmentLink();
    await this.launchApp();
    await submitSignIn(this.server.state.addMember({ role }));
  }

  async enrollMember(role = 'employee') {
    await this.openConsent(role);
    await pressButton('Accept');
  }
}

export async function enrollTablet(
  platform: System['platform'],
  role?: string,
) {
  const tablet = new NativeTablet(platform);
  await tablet.enrollMember(role);
  return tablet;
}
