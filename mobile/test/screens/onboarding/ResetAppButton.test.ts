import { fireEvent, screen, within } from '@testing-library/react-native';
import { actAndFlush } from '../../support/actAndFlush';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { returnToApp } from '../../support/returnToApp';
import { silenceWarnings } from '../../support/silenceWarnings';

jest.useFakeTimers();
silenceWarnings();

describe('on a signed-out tablet whose server is unreachable', () => {
  async function launchWithoutServer() {
    const app = await renderApp();
    app.server.state.revokeSessions();
    await returnToApp();
    app.server.setFault('*', 'timeout');
    return app;
  }

  it('returns to Welcome after a reset, also after a restart', async () => {
    const { restartApp } = await launchWithoutServer();

    await pressButton('Reset Tabard');
    await pressButton('Reset');
    await restartApp();

    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  });

  it('keeps the enrollment when the reset is cancelled', async () => {
    await launchWithoutServer();

    await pressButton('Reset Tabard');
    await pressButton('Cancel');

    expect(screen.getByText(/still enrolled/)).toBeOnTheScreen();
  });
});

describe('after a sign-out that the server never received', () => {
  async function resetWithPendingSignOut() {
    const app = await renderApp();
    app.services.buildConfig.defaultServerUrl = 'https://default.example.com';
    app.server.setFault('*', 'timeout');
    await pressButton('Account');
    await pressButton('Sign out');
    const dialog = within(screen.getByLabelText('Sign out?'));
    await actAndFlush(() =>
      fireEvent.press(dialog.getByRole('button', { name: 'Sign out' })),
    );
    await pressButton('Reset Tabard');
    await pressButton('Reset');
    return app;
  }

  it("prefills the build's default server", async () => {
    await resetWithPendingSignOut();

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
      'https://default.example.com',
    );
  });

  it("prefills the build's default server after a restart", async () => {
    const { restartApp } = await resetWithPendingSignOut();

    await restartApp();

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
      'https://default.example.com',
    );
  });
});
