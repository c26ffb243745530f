import type { Command, DeviceDetail } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { TIMESTAMP } from '../../../support/builders';
import { buildCommand, buildPage } from '../../../support/consoleBuilders';
import { pressButton, pressControl } from '../../../support/interactions';
import { advanceLiveInterval } from '../deviceList/renderDevicesTab';
import { buildLocalTimestamp, openDeviceDetail } from './openDeviceDetail';

jest.useFakeTimers();

const LIST_ROUTE = 'GET /devices/:id/commands';

async function openCommands(
  commands: Command[],
  device?: Partial<DeviceDetail>,
) {
  const context = await openDeviceDetail(device);
  context.server.setHandler(LIST_ROUTE, ({ query }) =>
    buildPage(
      commands.filter(({ state }) => !query.state || state === query.state),
    ),
  );
  await pressControl('tab', 'Commands');
  return context;
}

it('explains an empty command history', async () => {
  await openCommands([]);

  expect(screen.getByText('No commands yet')).toBeOnTheScreen();
});

it('shows who sent a command and when it was created, delivered and finished', async () => {
  await openCommands([
    buildCommand({
      state: 'done',
      created_at: buildLocalTimestamp('2026-03-09T23:40'),
      delivered_at: buildLocalTimestamp('2026-03-09T23:55'),
      done_at: buildLocalTimestamp('2026-03-10T00:10'),
    }),
  ]);

  expect(screen.getByText('Sent by Priya Nair')).toBeOnTheScreen();
  expect(screen.getByLabelText('Created: 23:40')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivered: 23:55')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finished: 10 Mar, 00:10')).toBeOnTheScreen();
});

it('says that a cancelled command never arrived', async () => {
  await openCommands([
    buildCommand({ state: 'cancelled', done_at: TIMESTAMP }),
  ]);

  expect(screen.getByLabelText('Delivered: Never')).toBeOnTheScreen();
});

it.each([
  ['carrier', null, 'Vodafone', 'Carrier from Not reported to Vodafone'],
  ['wifi_ssid', 'Depot', 'Guest', 'Wi-Fi network from Depot to Guest'],
  ['storage_free_mb', '74000', '900', 'Free storage from 74 GB to 900 MB'],
] as const)(
  'shows that an inventory request found %s changed',
  async (field, oldValue, newValue, expectedLabel) => {
    await openCommands([
      buildCommand({
        state: 'done',
        result: {
          changes: [{ field, old_value: oldValue, new_value: newValue }],
        },
      }),
    ]);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it.each<[string, Partial<Command>]>([
  [
    'Inventory received. Nothing changed.',
    { state: 'done', result: { changes: [] } },
  ],
  [
    'Retired without waiting for the tablet.',
    { state: 'done', type: 'retire', result: { is_forced: true } },
  ],
  [
    'Storage is unreadable',
    { state: 'failed', failure_reason: 'Storage is unreadable' },
  ],
  [
    'Li Wei enrolled the tablet',
    { state: 'cancelled', cancellation_reason: 'Li Wei enrolled the tablet' },
  ],
])('shows the outcome "%s"', async (expectedText, command) => {
  await openCommands([buildCommand(command)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('filters by state', async () => {
  await openCommands([
    buildCommand(),
    buildCommand({ type: 'checkin', state: 'failed' }),
  ]);

  await pressControl('radio', 'Failed');

  expect(screen.getByText('Check-in request')).toBeOnTheScreen();
  expect(screen.queryByText('Inventory request')).toBeNull();
});

it('clears a filter that matches nothing', async () => {
  await openCommands([buildCommand()]);
  await pressControl('radio', 'Failed');

  await pressButton('Show all');

  expect(screen.getByText('Inventory request')).toBeOnTheScreen();
});

it('shows a command arrive without a manual refresh', async () => {
  const command = buildCommand({
    created_at: buildLocalTimestamp('2026-03-10T09:00'),
  });
  const { server } = await openCommands([command]);
  server.setResponse(
    LIST_ROUTE,
    buildPage([
      {
        ...command,
        state: 'delivered',
        delivered_at: buildLocalTimestamp('2026-03-10T09:05'),
      },
    ]),
  );

  await advanceLiveInterval();

  expect(screen.getByLabelText('Delivered: 09:05')).toBeOnTheScreen();
});

it('cancels a queued command after a confirmation', async () => {
  const command = buildCommand();
  const { server } = await openCommands([command]);
  server.setResponse(`POST /commands/${command.id}/cancel`, command);

  await pressButton('Cancel');
  await pressButton('Cancel command');

  expect(screen.getByText('Inventory request cancelled')).toBeOnTheScreen();
});

it('offers no retry when the command was delivered before it could be cancelled', async () => {
  const { server } = await openCommands([buildCommand()]);
  server.setResponse(
    'POST /commands/:id/cancel',
    buildErrorResponse(409, 'conflict', 'No longer queued'),
  );

  await pressButton('Cancel');
  await pressButton('Cancel command');

  expect(screen.getByText('No longer queued')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('resends a failed command', async () => {
  const command = buildCommand({ state: 'failed' });
  const { server } = await openCommands([command]);
  server.setResponse(`POST /commands/${command.id}/resend`, buildCommand());

  await pressButton('Resend');

  expect(screen.getByText('Command sent again')).toBeOnTheScreen();
});

it.each([
  ['message', 'enrolled'],
  ['inventory', 'retired'],
] as const)(
  'offers no resend of a failed %s command when the device is %s',
  async (type, status) => {
    await openCommands([buildCommand({ type, state: 'failed' })], { status });

    expect(screen.getByText('Sent by Priya Nair')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
  },
);
