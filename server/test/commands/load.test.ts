import { expect, it } from 'vitest';
import { listCommands, sendCommand } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';

/** Checks in while a command is being sent, then twice more. Returns every command received. */
async function receiveConcurrentCommand(adminClient, device) {
  const receivedCommands = [];
  let view = await device.checkIn();
  async function checkInAndAck() {
    view = await device.checkIn({
      sync_version: view.sync_version,
      acked_command_ids: view.commands?.map(command => command.id),
    });
    receivedCommands.push(...(view.commands ?? []));
  }
  await Promise.all([
    sendCommand(adminClient, device, 'checkin'),
    checkInAndAck(),
  ]);
  await checkInAndAck();
  await checkInAndAck();
  return receivedCommands;
}

it('stores, delivers and completes each of 200 concurrent commands once', async () => {
  const { adminClient } = await createTestServer();
  const devices = await Promise.all(
    Array.from({ length: 200 }, () =>
      createEnrolledDevice(adminClient, { memberClient: adminClient }),
    ),
  );

  const receivedCommands = await Promise.all(
    devices.map(device => receiveConcurrentCommand(adminClient, device)),
  );

  const histories = await Promise.all(
    devices.map(device => listCommands(adminClient, device)),
  );
  expect(histories).toMatchObject(Array(200).fill([{ state: 'done' }]));
  expect(histories).toMatchObject(receivedCommands);
});
