import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import {
  deliverCommand,
  forceRetireDevice,
  listCommands,
  sendCommand,
} from '../support/commands';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';

describe('sending', () => {
  it('reaches every device of a filter except retired ones', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await createEnrolledDevice(adminClient);
    await forceRetireDevice(adminClient, device.id);

    const response = await adminClient.post('/commands', {
      type: 'checkin',
      filter: {},
    });

    expect(response.data).toEqual({ created_count: 1 });
  });

  it('leaves the excluded devices out of a filter', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const excludedDevice = await createEnrolledDevice(adminClient);

    await adminClient.post('/commands', {
      type: 'checkin',
      filter: {},
      excluded_device_ids: [excludedDevice.id],
    });

    expect(await listCommands(adminClient, device)).toHaveLength(1);
    expect(await listCommands(adminClient, excludedDevice)).toEqual([]);
  });

  it('joins a second inventory request to the open one', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await sendCommand(adminClient, device, 'inventory');

    const response = await adminClient.post('/commands', {
      type: 'inventory',
      device_ids: [device.id],
    });

    expect(response.data).toEqual({ created_count: 0 });
  });
});

describe.each([
  ['the current', 0],
  ['an old', -1],
])('a check-in with %s sync_version', (_description, versionOffset) => {
  async function prepareCheckin() {
    const server = await createServerWithDevice();
    const sync_version = server.syncVersion + versionOffset;
    return {
      ...server,
      checkIn: (body = {}) => server.device.checkIn({ ...body, sync_version }),
    };
  }

  it('receives commands in creation order', async () => {
    const { adminClient, device, checkIn } = await prepareCheckin();
    await sendCommand(adminClient, device, 'inventory');
    await sendCommand(adminClient, device, 'checkin');

    const view = await checkIn();

    expect(view.commands).toMatchObject([
      { type: 'inventory' },
      { type: 'checkin' },
    ]);
  });

  it('receives the commands again that it did not ack', async () => {
    const { adminClient, device, checkIn } = await prepareCheckin();
    const ackedCommand = await deliverCommand(adminClient, device, 'checkin');
    const openCommand = await deliverCommand(adminClient, device, 'checkin');

    const view = await checkIn({ acked_command_ids: [ackedCommand.id] });

    expect(view.commands).toMatchObject([{ id: openCommand.id }]);
  });

  it('keeps the times of the first delivery and the first ack', async () => {
    const { adminClient, device, checkIn, clock } = await prepareCheckin();
    const command = await sendCommand(adminClient, device, 'checkin');
    const firstDelivery = await checkIn();
    clock.advanceTime(MINUTE_MS);
    await checkIn();
    const firstAck = await checkIn({ acked_command_ids: [command.id] });
    clock.advanceTime(MINUTE_MS);

    await checkIn({ acked_command_ids: [command.id] });

    expect(await listCommands(adminClient, device)).toMatchObject([
      {
        state: 'done',
        delivered_at: firstDelivery.server_time,
        done_at: firstAck.server_time,
      },
    ]);
  });

  it('applies a valid ack among unknown and malformed ones', async () => {
    const { adminClient, device, checkIn } = await prepareCheckin();
    const command = await deliverCommand(adminClient, device, 'checkin');

    await checkIn({
      acked_command_ids: [randomUUID(), 'not-an-id', 7, command.id],
    });

    expect(await listCommands(adminClient, device)).toMatchObject([
      { state: 'done' },
    ]);
  });

  it("cannot ack or fail another device's command", async () => {
    const { adminClient, checkIn } = await prepareCheckin();
    const otherDevice = await createEnrolledDevice(adminClient);
    const { id } = await deliverCommand(adminClient, otherDevice, 'checkin');

    await checkIn({ acked_command_ids: [id] });
    await checkIn({ failed_commands: [{ id, reason: 'Storage error' }] });

    expect(await listCommands(adminClient, otherDevice)).toMatchObject([
      { state: 'delivered' },
    ]);
  });

  it('cannot avoid retirement by acking the queued command', async () => {
    const { adminClient, device, checkIn } = await prepareCheckin();
    const command = await sendCommand(adminClient, device, 'retire');

    const view = await checkIn({ acked_command_ids: [command.id] });

    expect(view.device.status).toBe('retired');
  });

  it('stores the reason of a failed command', async () => {
    const { adminClient, device, checkIn } = await prepareCheckin();
    const { id } = await deliverCommand(adminClient, device, 'inventory');

    await checkIn({ failed_commands: [{ id, reason: 'Storage error' }] });

    expect(await listCommands(adminClient, device)).toMatchObject([
      { state: 'failed', failure_reason: 'Storage error', result: null },
    ]);
  });

  it('completes an inventory request that found no changes', async () => {
    const { adminClient, device, checkIn } = await prepareCheckin();
    const command = await deliverCommand(adminClient, device, 'inventory');

    await checkIn({ acked_command_ids: [command.id] });

    expect(await listCommands(adminClient, device)).toMatchObject([
      { result: { changes: [] } },
    ]);
  });
});

describe("an inventory request's result", () => {
  it('lists the changes of the check-ins that delivered and acked it', async () => {
    const { adminClient, device } = await createServerWithDevice();
    device.inventory.os_version = '18.2';
    const { id } = await deliverCommand(adminClient, device, 'inventory');
    device.inventory.carrier = 'Telekom';

    await device.checkIn({ acked_command_ids: [id] });

    const [command] = await listCommands(adminClient, device);
    expect(command.result.changes).toEqual([
      { field: 'os_version', old_value: '18.1', new_value: '18.2' },
      { field: 'carrier', old_value: null, new_value: 'Telekom' },
    ]);
  });

  it('omits the changes reported before it was sent and after it was done', async () => {
    const { adminClient, device } = await createServerWithDevice();
    device.inventory.os_version = '18.2';
    await device.checkIn();
    const { id } = await deliverCommand(adminClient, device, 'inventory');
    await device.checkIn({ acked_command_ids: [id] });
    device.inventory.os_version = '18.3';

    await device.checkIn();

    const [command] = await listCommands(adminClient, device);
    expect(command.result.changes).toEqual([]);
  });
});

it('lists changes of the name, network and free storage in an inventory result, once each', async () => {
  const { adminClient, device } = await createServerWithDevice();
  Object.assign(device.inventory, {
    name: 'Van 7',
    storage_free_mb: 950,
    wifi_ssid: 'Depot',
    ip: '192.0.2.77',
    battery_pct: 3,
  });
  const { id } = await deliverCommand(adminClient, device, 'inventory');
  device.inventory.storage_free_mb = 900;

  await device.checkIn({ acked_command_ids: [id] });

  const [command] = await listCommands(adminClient, device);
  expect(command.result.changes).toEqual([
    { field: 'name', old_value: 'Test tablet', new_value: 'Van 7' },
    { field: 'storage_free_mb', old_value: '64000', new_value: '900' },
    { field: 'wifi_ssid', old_value: 'Office', new_value: 'Depot' },
    { field: 'ip', old_value: '192.0.2.10', new_value: '192.0.2.77' },
  ]);
});
