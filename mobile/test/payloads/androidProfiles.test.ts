import type { AndroidProfileFile } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildAssignedPolicy } from '../support/builders';
import {
  createAndroidTablet,
  ITEM_NAME,
  openAndroidProfile,
  openItem,
} from '../support/installSteps';
import {
  LANDSCAPE_TABLET_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../support/interactions';
import { returnToApp } from '../support/returnToApp';
import { silenceWarnings } from '../support/silenceWarnings';

jest.useFakeTimers();

describe('passcode', () => {
  async function openPasscode(minLength: number, complexity = 'low') {
    const tablet = await createAndroidTablet({
      type: 'passcode',
      min_passcode_len: minLength,
    });
    tablet.server.state.view.policies = [
      buildAssignedPolicy({
        passcode_required: true,
        min_passcode_len: minLength,
      }),
    ];
    tablet.services.payloadInstaller.screenLockComplexity = complexity;
    return openItem(tablet);
  }

  it.each([
    [4, 'medium'],
    [5, 'high'],
    [16, 'high'],
  ])('maps the length %i to the complexity %s', async (length, complexity) => {
    const { services } = await openPasscode(length);

    await pressButton('Set screen lock');

    expect(services.payloadInstaller.requestedComplexities).toEqual([
      complexity,
    ]);
  });

  it.each([
    ['low', 4],
    ['medium', 16],
  ])(
    'refuses to confirm a screen lock of %s complexity for the length %i',
    async (complexity, length) => {
      const { item } = await openPasscode(length, complexity);

      await pressButton('I installed it');

      expect(item.state).toBe('awaiting_confirmation');
      expect(screen.getByText(/missing or too weak/)).toBeOnTheScreen();
    },
  );

  it('keeps the refusal when the tablet is rotated', async () => {
    await resizeWindow(LANDSCAPE_TABLET_WINDOW);
    await openPasscode(6);
    await pressButton('I installed it');

    await resizeWindow({ width: 820, height: 1180 });

    expect(screen.getByText(/missing or too weak/)).toBeOnTheScreen();
  });

  it('is confirmed at once when the screen lock already suffices', async () => {
    const { item } = await openPasscode(6, 'high');

    expect(item).toMatchObject({ state: 'installed', confirmed_by: 'system' });
  });

  it('is confirmed on the return from Settings', async () => {
    const { item, services } = await openPasscode(6);
    services.payloadInstaller.screenLockComplexity = 'high';

    await returnToApp();

    expect(item).toMatchObject({ state: 'installed', confirmed_by: 'system' });
  });

  it('awaits confirmation of a length that Android cannot prove', async () => {
    const { item } = await openPasscode(7, 'high');

    await returnToApp();

    expect(item.state).toBe('awaiting_confirmation');
  });

  it('is confirmed by the user for a length that Android cannot prove', async () => {
    const { item } = await openPasscode(7, 'high');

    await pressButton('I installed it');

    expect(item).toMatchObject({ state: 'installed', confirmed_by: 'user' });
  });

  describe('whose check fails', () => {
    silenceWarnings();

    it('is confirmed by the user', async () => {
      const { item, services } = await openPasscode(6);
      jest
        .spyOn(services.payloadInstaller, 'hasPasscodeComplexity')
        .mockRejectedValue(new Error('SecurityException'));

      await pressButton('I installed it');

      expect(item).toMatchObject({ state: 'installed', confirmed_by: 'user' });
    });
  });
});

describe('mail', () => {
  const mailProfile: AndroidProfileFile = {
    type: 'mail',
    server: 'imap.example.com',
    port: 993,
    ssl: true,
    outgoing_server: 'smtp.example.com',
    outgoing_port: 587,
  };

  it('shows the settings as selectable text', async () => {
    await openAndroidProfile(mailProfile);

    for (const value of [
      'imap.example.com',
      '993',
      'smtp.example.com',
      '587',
    ]) {
      expect(screen.getByText(value)).toHaveProp('selectable', true);
    }
  });

  it('shows one server for Exchange', async () => {
    await openAndroidProfile({
      type: 'mail',
      mail_type: 'exchange',
      server: 'outlook.office365.com',
      port: 443,
      ssl: true,
    });

    expect(screen.getByText('Exchange')).toBeOnTheScreen();
    expect(screen.getByText('outlook.office365.com')).toBeOnTheScreen();
    expect(screen.queryByText('Outgoing server')).not.toBeOnTheScreen();
  });

  it('is not confirmed by a return to the app', async () => {
    const { item } = await openAndroidProfile(mailProfile);

    await returnToApp();

    expect(item.state).toBe('awaiting_confirmation');
  });

  it('shows the settings of an installed item after a restart', async () => {
    const { restartApp } = await openAndroidProfile(mailProfile);
    await pressButton('I installed it');

    await restartApp();
    await pressControl('tab', 'Actions');
    await pressButton(ITEM_NAME);

    expect(screen.getByText('imap.example.com')).toBeOnTheScreen();
  });
});
