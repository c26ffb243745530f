import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush } from '../support/actAndFlush';
import { pressButton } from '../support/interactions';
import { returnToApp } from '../support/returnToApp';
import { enrollTablet, NativeTablet, PLATFORMS } from './NativeTablet';

jest.useFakeTimers();

describe.each(PLATFORMS)('on %s', platform => {
  it('enrolls from the link that launched the app', async () => {
    const { server } = await enrollTablet(platform);

    expect(server.getLastBody('POST /enroll')).toMatchObject({
      code: server.state.codes[0].code,
      serial_source: 'platform_id',
      inventory: {
        platform,
        name: 'Bay 2',
        wifi_ssid: 'Warehouse',
        storage_free_mb: 41_000,
      },
    });
  });

  it('is still enrolled in a new process', async () => {
    const tablet = await enrollTablet(platform);

    await tablet.restartApp();

    expect(
      screen.getByRole('button', { name: 'Check in now' }),
    ).toBeOnTheScreen();
  });

  it('opens Sign-in for a scanned code', async () => {
    const tablet = new NativeTablet(platform);
    await tablet.launchApp();
    await pressButton('Scan enrollment code');

    fireEvent(screen.root.findByType('CameraView'), 'codeScanned', {
      nativeEvent: { codes: [{ value: tablet.createEnrollmentLink() }] },
    });
    await actAndFlush();

    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('falls back to manual entry when the camera is denied', async () => {
    const tablet = new NativeTablet(platform);
    tablet.system.cameraPromptAnswer = 'denied';
    await tablet.launchApp();

    await pressButton('Scan enrollment code');

    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Enter code manually')).toBeOnTheScreen();
  });
});

it('enrolls an iPad again under the serial that it had in version 1.0', async () => {
  const tablet = await enrollTablet('ios');
  tablet.system.keychain.delete('com.tabard.agent.platform-id');
  await tablet.restartApp();
  tablet.server.state.closeEnrollments();
  await returnToApp();
  screen.unmount();

  await tablet.enrollMember();

  expect(tablet.server.getLastBody('POST /enroll')).toMatchObject({
    serial: 'cached-id',
  });
});
