import { screen } from '@testing-library/react-native';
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
