import type { InboxMessage } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { actAndFlush } from '../../../support/actAndFlush';
import {
  buildInboxMessage,
  generateId,
  TIMESTAMP,
} from '../../../support/builders';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { returnToApp } from '../../../support/returnToApp';

jest.useFakeTimers();

async function openInbox(messages: InboxMessage[], windowSize = PHONE_WINDOW) {
  await resizeWindow(windowSize);
  const app = await renderApp({ view: { messages } });
  await pressControl('tab', /^Messages/);
  return app;
}

it('says that there are no messages', async () => {
  await openInbox([]);

  expect(
    screen.getByText('No messages from your company yet.'),
  ).toBeOnTheScreen();
});

it("lists messages in the server's order, which is newest first", async () => {
  await openInbox([
    buildInboxMessage({
      title: 'Newer notice',
      sent_at: '2026-03-10T09:00:00Z',
    }),
    buildInboxMessage({
      title: 'Older notice',
      sent_at: '2026-03-09T09:00:00Z',
    }),
  ]);

  const titles = screen.getAllByText(/notice$/);

  expect(titles.map(title => title.props.children)).toEqual([
    'Newer notice',
    'Older notice',
  ]);
});

it('marks only unread messages with a dot', async () => {
  await openInbox([
    buildInboxMessage(),
    buildInboxMessage({ read_at: TIMESTAMP }),
  ]);

  expect(screen.getAllByRole('img', { name: 'Unread' })).toHaveLength(1);
});

it('shows the whole body in the reading view', async () => {
  await openInbox([buildInboxMessage({ body: 'First line\nSecond line' })]);

  await pressButton(/First line/);

  expect(screen.getByText(/Second line/)).toBeOnTheScreen();
});

it('sets read_at when a message is opened', async () => {
  const message = buildInboxMessage({ title: 'Stocktake' });
  await openInbox([message]);

  await pressButton(/Stocktake/);

  expect(message.read_at).not.toBeNull();
});

it('removes the dot of a message that is read offline', async () => {
  const { services } = await openInbox([
    buildInboxMessage({ title: 'Stocktake' }),
  ]);
  await actAndFlush(() => services.networkMonitor.setOnline(false));

  await pressButton(/Stocktake/);
  await pressButton('Back');

  expect(screen.queryByRole('img', { name: 'Unread' })).not.toBeOnTheScreen();
});

it.each([
  ['a cached message', 'Stocktake'],
  ['the time of the last sync', /^Last synced/],
])('shows %s after an offline restart', async (_description, expectedText) => {
  const { services, restartApp } = await openInbox([
    buildInboxMessage({ title: 'Stocktake' }),
  ]);
  await actAndFlush(() => services.networkMonitor.setOnline(false));

  await restartApp();
  await pressControl('tab', /^Messages/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists a new message when notification permission is denied', async () => {
  const { server, services } = await openInbox([]);
  services.notifier.isPermissionGranted = false;
  server.state.view.messages = [buildInboxMessage({ title: 'Stocktake' })];

  await returnToApp();

  expect(screen.getByText('Stocktake')).toBeOnTheScreen();
});

describe('on a tablet', () => {
  it('shows the open message beside the list', async () => {
    await openInbox(
      [buildInboxMessage({ body: 'First line\nSecond line' })],
      LANDSCAPE_TABLET_WINDOW,
    );

    await pressButton(/First line/);

    expect(screen.getByText(/Second line/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /First line/ })).toBeSelected();
  });

  it('marks only the open message as read', async () => {
    const newestMessage = buildInboxMessage({ title: 'Gate closed' });
    const openedMessage = buildInboxMessage({ title: 'Stocktake' });
    await openInbox([newestMessage, openedMessage], LANDSCAPE_TABLET_WINDOW);

    await pressButton(/Stocktake/);

    expect(openedMessage.read_at).not.toBeNull();
    expect(newestMessage.read_at).toBeNull();
  });
});

it('explains a notification whose message is not in the inbox', async () => {
  const { services } = await renderApp();

  await actAndFlush(() =>
    services.notifier.pressNotification({
      screen: 'message',
      messageId: generateId(),
    }),
  );

  expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
});

it('virtualizes 1,000 messages', async () => {
  const messages = Array.from({ length: 1000 }, () =>
    buildInboxMessage({ title: 'Stocktake' }),
  );

  await openInbox(messages);
  await actAndFlush(() => jest.advanceTimersByTime(1000));

  expect(screen.getAllByText('Stocktake').length).toBeLessThan(50);
});
