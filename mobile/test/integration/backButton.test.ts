import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getHeading } from '../screens/onboarding/steps';
import { actAndFlush } from '../support/actAndFlush';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { offerPayload } from '../support/payloads';
import { returnToApp } from '../support/returnToApp';
import { enrollTablet, NativeTablet } from './NativeTablet';

jest.useFakeTimers();

function pressBackButton() {
  return actAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

it("closes the install steps and deletes the identity's file", async () => {
  const { server, system } = await enrollTablet('android');
  offerPayload(server, 'key', {
    platform: 'android',
    kind: 'certificate',
    type: 'pkcs12',
    file_name: 'identity.p12',
  });
  await returnToApp();
  await pressControl('tab', /^Actions/);
  await pressButton('Start setup');
  expect(system.files.get(system.openedPaths[0])).toBe('key');

  await pressBackButton();

  expect(getHeading('Actions')).toBeOnTheScreen();
  expect(system.files.has(system.openedPaths[0])).toBe(false);
});

it('asks before discarding an edited form', async () => {
  await enrollTablet('android', 'admin');
  await pressControl('tab', /^Console/);
  await pressControl('tab', 'Policies');
  await pressButton('New policy');
  await fillField('Policy name', 'Depot');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('leaves the app from Home, and does not return to Consent', async () => {
  const { system } = await enrollTablet('android');

  await pressBackButton();

  expect(system.hasAppExited).toBe(true);
});

describe('on Consent', () => {
  async function openConsent(role: string) {
    const tablet = new NativeTablet('android');
    await tablet.openConsent(role);
    return tablet;
  }

  it('returns an admin to the console', async () => {
    await openConsent('admin');

    await pressBackButton();

    expect(getHeading('Devices')).toBeOnTheScreen();
  });

  it('leaves the app for an employee', async () => {
    const { system } = await openConsent('employee');

    await pressBackButton();

    expect(system.hasAppExited).toBe(true);
  });
});
