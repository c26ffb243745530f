import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { generateId } from '../../../support/builders';
import { buildPage, buildSentMessage } from '../../../support/consoleBuilders';
import {
  LANDSCAPE_TABLET_WINDOW,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { DRAFT, fillDraft, setRecipients } from './composeSupport';

jest.useFakeTimers();

const SENT_MESSAGE = buildSentMessage({
  title: 'Stock count',
  body: 'Friday at noon.',
  recipient_count: 40,
  delivered_count: 31,
  read_count: 12,
});

async function openDraft(fleetSize = 40) {
  const { server } = await renderApp({ session: 'admin' });
  await resizeWindow(PHONE_WINDOW);
  setRecipients(server, { device_count: fleetSize });
  server.setResponse('GET /messages', buildPage([SENT_MESSAGE]));
  server.setResponse('POST /messages', SENT_MESSAGE);
  await pressControl('tab', 'Compose');
  await fillDraft();
  return server;
}

async function submitToAllDevices() {
  await pressControl('radio', 'All devices');
  await pressButton('Send message');
}

it('replaces the recipient error with the count of all devices', async () => {
  await openDraft();
  await pressButton('Send message');
  const recipientError = screen.getByText('Choose at least one device');

  await pressControl('radio', 'All devices');

  expect(screen.getByText('40 devices')).toBeOnTheScreen();
  expect(recipientError).not.toBeOnTheScreen();
});

it('asks before sending to several devices', async () => {
  const server = await openDraft();

  await submitToAllDevices();

  expect(screen.getByText('Send to 40 devices?')).toBeOnTheScreen();
  expect(server.getRequests('POST /messages')).toEqual([]);
});

it('sends to all devices with an empty filter', async () => {
  const server = await openDraft();
  await pressControl('radio', 'Urgent');
  await submitToAllDevices();

  await pressButton('Send');

  expect(server.getLastBody('POST /messages')).toEqual({
    ...DRAFT,
    priority: 'urgent',
    filter: {},
    expected_device_count: 40,
    request_id: expect.any(String),
  });
});

it('clears the form after sending', async () => {
  await openDraft(1);
  await submitToAllDevices();

  await pressControl('tab', 'New message');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it.each([409, 500, 'timeout'] as const)(
  'keeps the draft after the fault %s',
  async fault => {
    const server = await openDraft(1);
    server.setFault('POST /messages', fault);

    await submitToAllDevices();

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(DRAFT.body);
  },
);

it('repeats the request id when the draft is sent again after a timeout', async () => {
  const server = await openDraft(1);
  server.setFault('POST /messages', 'timeout');
  await submitToAllDevices();
  const { request_id } = server.getLastBody('POST /messages');

  await pressButton('Send message');

  expect(server.getRequests('POST /messages')).toHaveLength(2);
  expect(server.getLastBody('POST /messages')).toMatchObject({ request_id });
});

it('shows the draft beside the sent list when the window widens', async () => {
  await openDraft();

  await resizeWindow(LANDSCAPE_TABLET_WINDOW);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(DRAFT.title);
  expect(
    await screen.findByText('31 of 40 delivered · 12 read'),
  ).toBeOnTheScreen();
});

it('sends to the devices of a group', async () => {
  const group = {
    id: generateId(),
    name: 'Leeds',
    device_count: 1,
    policies: [],
  };
  const server = await openDraft(1);
  server.setResponse('GET /groups', buildPage([group]));
  await pressControl('radio', 'Group');
  await pressButton('Choose group');
  await pressControl('radio', /Leeds/);

  await pressButton('Send message');

  expect(server.getLastBody('POST /messages')).toMatchObject({
    filter: { group_id: group.id },
  });
});

it('asks for a group when none is chosen', async () => {
  await openDraft();
  await pressControl('radio', 'Group');

  await pressButton('Send message');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a group');
});

it('sends nothing when no device matches', async () => {
  const server = await openDraft(0);

  await submitToAllDevices();

  expect(screen.getByRole('alert')).toHaveTextContent(/No enrolled device/);
  expect(server.getRequests('POST /messages')).toEqual([]);
});

it('asks again with the new count when the recipients have changed', async () => {
  const server = await openDraft();
  await submitToAllDevices();
  setRecipients(server, { device_count: 41 });
  server.setFault(
    'POST /messages',
    buildErrorResponse(409, 'target_changed', 'The devices have changed'),
  );

  await pressButton('Send');

  expect(screen.getByText('Send to 41 devices?')).toBeOnTheScreen();
});

it('keeps the device picker open when the tablet is rotated', async () => {
  await openDraft();
  await resizeWindow(LANDSCAPE_TABLET_WINDOW);
  await pressButton('Choose devices');

  await resizeWindow({ width: 820, height: 1180 });

  expect(screen.getByLabelText('Search devices')).toBeOnTheScreen();
});
