import { describe, expect, it } from 'vitest';
import { createMemberClient } from '../support/accounts';
import {
  deliverCommand,
  forceRetireDevice,
  listCommands,
  sendCommand,
} from '../support/commands';
import { createServerWithDevice } from '../support/devices';
import { sendMessage } from '../support/messages';

async function sendMessageCommand(adminClient, device) {
  await sendMessage(adminClient, {
    title: 'Fire drill',
    device_ids: [device.id],
  });
  const [command] = await listCommands(adminClient, device);
  return command;
}

async function failCommand(device, { id }) {
  await device.checkIn();
  await device.checkIn({ failed_commands: [{ id, reason: 'Storage error' }] });
}

describe('listing', () => {
  it('names the issuer and the title of a message', async () => {
    const { adminClient, device } = await createServerWithDevice();

    const command = await sendMessageCommand(adminClient, device);

    expect(command).toMatchObject({
      type: 'message',
      message_title: 'Fire drill',
      issued_by: {
        user_id: adminClient.account.user_id,
        display_name: 'Test Admin',
      },
    });
  });

  it('returns the newest first, across pages', async () => {
    const { adminClient, device } = await createServerWithDevice();
    await sendCommand(adminClient, device, 'inventory');
    await sendCommand(adminClient, device, 'checkin');

    const firstPage = await adminClient.get(`/devices/${device.id}/commands`, {
      limit: 1,
    });
    const olderCommands = await listCommands(adminClient, device, {
      cursor: firstPage.data.next_cursor,
    });

    expect(firstPage.data.items).toMatchObject([{ type: 'checkin' }]);
    expect(olderCommands).toMatchObject([{ type: 'inventory' }]);
  });

  it('filters by state', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const { id } = await deliverCommand(adminClient, device, 'checkin');
    await sendCommand(adminClient, device, 'checkin');

    const commands = await listCommands(adminClient, device, {
      state: 'delivered',
    });

    expect(commands).toMatchObject([{ id }]);
  });
});

describe('cancelling', () => {
  it('keeps a queued command from the tablet', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const { id } = await sendCommand(adminClient, device, 'retire');

    const response = await adminClient.post(`/commands/${id}/cancel`);

    expect(response.data.state).toBe('cancelled');
    expect((await device.checkIn()).commands).toEqual([]);
  });

  it('can be repeated', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const { id } = await sendCommand(adminClient, device, 'checkin');
    await adminClient.post(`/commands/${id}/cancel`);

    const response = await adminClient.post(`/commands/${id}/cancel`);

    expect(response.status).toBe(200);
  });

  it('withdraws the message of a message command', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const { id } = await sendMessageCommand(adminClient, device);

    await adminClient.post(`/commands/${id}/cancel`);

    expect((await device.checkIn()).messages).toEqual([]);
  });

  it('returns 409 for a delivered command', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const { id } = await deliverCommand(adminClient, device, 'checkin');

    const response = await adminClient.post(`/commands/${id}/cancel`);

    expect(response.status).toBe(409);
  });
});

describe('resending', () => {
  async function prepareFailedCommand() {
    const server = await createServerWithDevice();
    const command = await sendCommand(
      server.adminClient,
      server.device,
      'inventory',
    );
    await failCommand(server.device, command);
    return { ...server, resendPath: `/commands/${command.id}/resend` };
  }

  it('queues a new command from the admin who resent it', async () => {
    const { adminClient, device, resendPath } = await prepareFailedCommand();
    const secondAdminClient = await createMemberClient(adminClient, {
      role: 'admin',
      display_name: 'Second Admin',
    });

    const response = await secondAdminClient.post(resendPath);

    expect(await listCommands(adminClient, device)).toMatchObject([
      {
        id: response.data.id,
        type: 'inventory',
        state: 'queued',
        issued_by: { display_name: 'Second Admin' },
      },
      { state: 'failed' },
    ]);
  });

  it('joins an open inventory request', async () => {
    const { adminClient, device, resendPath } = await prepareFailedCommand();
    const openCommand = await sendCommand(adminClient, device, 'inventory');

    const response = await adminClient.post(resendPath);

    expect(response.data).toEqual(openCommand);
  });

  it('returns 409 for a retired device', async () => {
    const { adminClient, device, resendPath } = await prepareFailedCommand();
    await forceRetireDevice(adminClient, device.id);

    const response = await adminClient.post(resendPath);

    expect(response.status).toBe(409);
  });

  it('returns 409 for a command that has not failed', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const { id } = await sendCommand(adminClient, device, 'checkin');

    const response = await adminClient.post(`/commands/${id}/resend`);

    expect(response.status).toBe(409);
  });

  it('returns 409 for a message', async () => {
    const { adminClient, device } = await createServerWithDevice();
    const command = await sendMessageCommand(adminClient, device);
    await failCommand(device, command);

    const response = await adminClient.post(`/commands/${command.id}/resend`);

    expect(response.status).toBe(409);
  });
});
