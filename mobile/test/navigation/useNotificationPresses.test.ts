import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../support/actAndFlush';
import { buildInboxMessage } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

it('opens the Data use tab', async () => {
  const { services } = await renderApp();

  await actAndFlush(() =>
    services.notifier.pressNotification({ screen: 'dataUse' }),
  );

  expect(screen.getByRole('tab', { name: 'Data use' })).toBeSelected();
});

it('opens a message with the inbox behind it', async () => {
  const message = buildInboxMessage();
  const { services } = await renderApp({ view: { messages: [message] } });
  await actAndFlush(() =>
    services.notifier.pressNotification({
      screen: 'message',
      messageId: message.id,
    }),
  );

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Messages' })).toBeOnTheScreen();
});

it('opens Alerts for an admin', async () => {
  const { services } = await renderApp({ session: 'enrolled_admin' });

  await actAndFlush(() =>
    services.notifier.pressNotification({ screen: 'alerts' }),
  );

  expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

it('hides the capsule bar when the target is pushed in a tab that was never opened', async () => {
  const { services } = await renderApp({ session: 'enrolled_admin' });

  await actAndFlush(() =>
    services.notifier.pressNotification({ screen: 'alerts' }),
  );

  expect(screen.queryByRole('tab', { name: 'Devices' })).not.toBeOnTheScreen();
});

it('ignores an alert for a member who is not an admin', async () => {
  const { services } = await renderApp({ session: 'employee' });

  await actAndFlush(() =>
    services.notifier.pressNotification({ screen: 'alerts' }),
  );

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
