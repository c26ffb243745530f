import { buildAgentCommand } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { launchHeadlessApp } from '../support/launchHeadlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

async function launchWithCommands(commands) {
  const app = await launchHeadlessApp();
  app.server.state.commands = commands;
  app.server.clearRequests();
  const getAckBatches = () =>
    app.server
      .getRequests('POST /checkin')
      .map(({ body }) => body.acked_command_ids);
  return { ...app, getAckBatches };
}

it.each(['inventory', 'checkin', 'message'])(
  'acks a command of type %s in an immediate check-in',
  async type => {
    const command = buildAgentCommand({ type });
    const app = await launchWithCommands([command]);

    await app.checkIn();

    expect(app.getAckBatches()).toEqual([[], [command.id]]);
  },
);

it('acks each redelivered command once, in bounded batches', async () => {
  const commands = Array.from({ length: 250 }, () =>
    buildAgentCommand({ type: 'message' }),
  );
  const app = await launchWithCommands(commands);

  await app.checkIn();

  const commandIds = commands.map(({ id }) => id);
  expect(app.getAckBatches()).toEqual([
    [],
    commandIds.slice(0, 200),
    commandIds.slice(200),
  ]);
});

it('keeps an ack queued through a failed check-in and a restart', async () => {
  const command = buildAgentCommand();
  const app = await launchWithCommands([command]);
  const releaseResponses = app.server.holdResponses('POST /checkin');
  const checkin = app.checkIn();
  await flushPromises();
  app.server.setFault('POST /checkin', 'timeout', 1);
  releaseResponses();
  await checkin;

  await launchHeadlessApp(app);

  expect(app.getAckBatches()).toEqual([[], [command.id], [command.id]]);
});

it('stops when the server repeats a command that was acked', async () => {
  const app = await launchWithCommands([]);
  app.server.setResponse('POST /checkin', {
    ...app.server.state.view,
    server_time: app.server.state.getTimestamp(),
    sync_version: 2,
    is_unchanged: false,
    commands: [buildAgentCommand()],
  });

  await app.checkIn();

  expect(app.getCheckinCount()).toBe(2);
});

describe('when the inventory cannot be read', () => {
  silenceWarnings();

  it('reports an inventory command as failed', async () => {
    const command = buildAgentCommand({ type: 'inventory' });
    const app = await launchWithCommands([command]);
    jest
      .spyOn(app.services.inventoryCollector, 'collectInventory')
      .mockRejectedValue(new Error('Unavailable'));

    await app.checkIn();

    expect(app.server.getLastBody('POST /checkin').failed_commands).toEqual([
      { id: command.id, reason: 'The tablet could not read its inventory' },
    ]);
  });
});
