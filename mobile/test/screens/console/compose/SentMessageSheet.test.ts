import type { SentMessage } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { generateId } from '../../../support/builders';
import { buildPage, buildSentMessage } from '../../../support/consoleBuilders';
import {
  LANDSCAPE_TABLET_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { setRecipients } from './composeSupport';

jest.useFakeTimers();

function buildRecipient(deviceName: string, readAt: string | null) {
  const id = generateId();
  return {
    id,
    device_id: id,
    name: deviceName,
    status: 'enrolled',
    member: { user_id: generateId(), display_name: 'Li Wei' },
    delivered_at: readAt,
    read_at: readAt,
  };
}

async function openSentMessage(overrides: Partial<SentMessage> = {}) {
  const { server } = await renderApp({ session: 'admin' });
  await resizeWindow(LANDSCAPE_TABLET_WINDOW);
  const message = buildSentMessage({
    title: 'Stock count',
    recipient_count: 3,
    delivered_count: 2,
    read_count: 2,
    ...overrides,
  });
  server.setResponse('GET /messages', buildPage([message]));
  server.setResponse('POST /messages', message);
  setRecipients(server, { device_count: 1 });
  server.setHandler('GET /messages/:id/recipients', ({ query }) =>
    buildPage([
      query.is_read === 'true'
        ? buildRecipient('Van 1', message.sent_at)
        : buildRecipient('Van 3', null),
    ]),
  );
  await pressControl('tab', 'Compose');
  await pressButton(/Stock count/);
  return { server, message };
}

it('lists who has not read the message', async () => {
  await openSentMessage();

  expect(screen.getByRole('button', { name: /Van 3/ })).toHaveTextContent(
    /Li Wei · Not delivered yet/,
  );
});

it('lists who has read it on request', async () => {
  await openSentMessage();

  await pressControl('tab', 'Read');

  expect(screen.getByRole('button', { name: /Van 1/ })).toHaveTextContent(
    /Li Wei · Read/,
  );
});

it('sends a message to those who have not read it', async () => {
  const { server, message } = await openSentMessage();
  await pressButton('Message those who have not read it');

  await pressButton('Send message');

  expect(server.getLastBody('POST /messages')).toMatchObject({
    title: message.title,
    filter: { unread_message_id: message.id },
  });
});

it('offers no reminder once everyone has read it', async () => {
  await openSentMessage({ delivered_count: 3, read_count: 3 });

  expect(screen.queryByText(/Message those/)).not.toBeOnTheScreen();
});

it('shows a cancelled message without progress bars', async () => {
  await openSentMessage({
    recipient_count: 0,
    delivered_count: 0,
    read_count: 0,
  });

  expect(screen.getByText(/cancelled before any tablet/)).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});
