import { describe, expect, it } from 'vitest';
import { runAdminWrite } from '../../src/audit/adminWrite';
import { queueCommands } from '../../src/commands/commandQueue';
import { closeUndeliverableCommands } from '../../src/commands/undeliverableCommands';
import { listCommands, sendCommand } from '../support/commands';
import { getDeviceDetail } from '../support/consoleQueries';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';

describe('a retire command that commits after its tablet was enrolled again', () => {
  async function queueDuringEnrollment() {
    const server = await createServerWithDevice();
    const { adminClient, context, device } = server;
    const actor = {
      orgId: adminClient.account.org_id,
      userId: adminClient.account.user_id,
    };
    let reenrolledDevice;
    await runAdminWrite(
      context,
      actor,
      { action: 'command.retire' },
      async write => {
        await queueCommands(write, [device.id], { type: 'retire' });
        reenrolledDevice = await createEnrolledDevice(adminClient, {
          serial: device.serial,
        });
        return {
          result: null,
          subject: { type: 'device', id: device.id, name: 'Test tablet' },
        };
      },
    );
    return { ...server, device: reenrolledDevice };
  }

  it('does not reach the new enrollment', async () => {
    const { device } = await queueDuringEnrollment();

    expect(await device.checkIn()).toMatchObject({
      commands: [],
      device: { status: 'enrolled' },
    });
  });

  it('is cancelled by the job', async () => {
    const { adminClient, context, device } = await queueDuringEnrollment();

    await closeUndeliverableCommands(context);

    expect(await listCommands(adminClient, device)).toMatchObject([
      { state: 'cancelled', cancellation_reason: 'The enrollment had ended' },
    ]);
  });
});

it.each([
  ['has signed out', true, 'retired'],
  ['is still signed in', false, 'enrolled'],
])(
  'handles the queued retirement of a tablet that %s',
  async (_title, isSignedOut, expectedStatus) => {
    const { adminClient, context, device } = await createServerWithDevice();
    await sendCommand(adminClient, device, 'retire');
    if (isSignedOut) {
      await device.client.post('/auth/logout');
    }

    await closeUndeliverableCommands(context);

    expect((await getDeviceDetail(adminClient, device.id)).status).toBe(
      expectedStatus,
    );
  },
);
