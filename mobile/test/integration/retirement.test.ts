import { screen } from '@testing-library/react-native';
import { buildAgentCommand, buildInboxMessage } from '../support/builders';
import { returnToApp } from '../support/returnToApp';
import { enrollTablet, PLATFORMS } from './NativeTablet';

jest.useFakeTimers();

function findCompanyData(system) {
  return {
    hasTokens: JSON.stringify([...system.keychain]).includes('refresh_token'),
    hasMessage: JSON.stringify([...system.asyncStorage]).includes('Stocktake'),
    hasFiles: system.files.size > 0,
    hasNotification: system.notifications.size > 0,
    hasReminder: system.scheduledNotifications.size > 0,
  };
}

it.each(PLATFORMS)(
  'clears the keychain, storage, files and notifications on %s',
  async platform => {
    const { server, system } = await enrollTablet(platform);
    system.files
      .set('/cache/downloads', null)
      .set('/cache/downloads/identity.p12', 'key');
    server.state.view.messages.push(buildInboxMessage({ title: 'Stocktake' }));
    await returnToApp();
    expect(Object.values(findCompanyData(system))).not.toContain(false);
    server.state.commands.push(buildAgentCommand({ type: 'retire' }));

    await returnToApp();

    expect(Object.values(findCompanyData(system))).not.toContain(true);
    expect(
      screen.getByRole('button', { name: 'Scan enrollment code' }),
    ).toBeOnTheScreen();
  },
);
