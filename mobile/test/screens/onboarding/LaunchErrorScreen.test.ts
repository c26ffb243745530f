import { screen } from '@testing-library/react-native';
import { createTablet } from '../../support/createTablet';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { returnToApp } from '../../support/returnToApp';
import { silenceWarnings } from '../../support/silenceWarnings';
import { getHeading } from './steps';

jest.useFakeTimers();
silenceWarnings();

describe('with an unreadable keystore', () => {
  async function launchWithLockedKeystore() {
    const tablet = await createTablet();
    tablet.services.keyValueStore.items.set('outbox', '[]');
    const readSecret = jest
      .spyOn(tablet.services.secureStore, 'readSecret')
      .mockRejectedValue(new Error('errSecInteractionNotAllowed'));
    await renderApp(tablet);
    return { ...tablet, unlockKeystore: () => readSecret.mockRestore() };
  }

  it('offers no sign-in that would overwrite the enrollment', async () => {
    await launchWithLockedKeystore();

    expect(screen.getByText('Tabard could not start')).toBeOnTheScreen();
    expect(screen.queryByText('Administrator sign-in')).not.toBeOnTheScreen();
  });

  it('keeps the session record and the outbox', async () => {
    const { services } = await launchWithLockedKeystore();

    expect(services.secureStore.secret).not.toBeNull();
    expect(services.keyValueStore.items.has('outbox')).toBe(true);
  });

  it.each([
    ['foreground', returnToApp],
    ['"Try again"', () => pressButton('Try again')],
  ])('opens Home on %s once it is readable', async (_trigger, retryLaunch) => {
    const { unlockKeystore } = await launchWithLockedKeystore();
    unlockKeystore();

    await retryLaunch();

    expect(getHeading('Home')).toBeOnTheScreen();
  });

  it('returns to Welcome after a reset', async () => {
    await launchWithLockedKeystore();

    await pressButton('Reset Tabard');
    await pressButton('Reset');

    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  });
});
