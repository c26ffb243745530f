import { createAlerts } from '../alerts/createAlerts';
import { getAccount } from '../auth/getAccount';
import type { AgentSession, Session } from '../auth/Session';
import { listOpenCommands } from '../commands/deliverCommands';
import type { ServerContext } from '../context';
import { getDevice } from '../devices/getDevice';
import { lockAgentDevice, lockTargetDevices } from '../devices/lockDevices';
import { ApiError } from '../http/ApiError';
import { queueMessage } from '../messages/queueMessage';
import { setDeviceStatus } from './setDeviceStatus';

const DECLINE_MESSAGE = {
  title: 'Unenroll request declined',
  body: 'This tablet stays enrolled. Ask your IT administrator if you have questions.',
  priority: 'normal',
} as const;

/** Repeating an open request changes nothing. */
export async function requestUnenroll(
  context: ServerContext,
  session: AgentSession,
): Promise<void> {
  const account = await getAccount(context, session);
  await context.runAgentTransaction(async transaction => {
    const device = await lockAgentDevice(transaction, session);
    if (device.status === 'retire_requested') {
      return;
    }
    const now = context.clock.now();
    await setDeviceStatus(
      transaction,
      [device.id],
      'retire_requested',
      session.userId,
      now,
    );
    await createAlerts(
      transaction,
      [
        {
          org_id: session.orgId,
          device_id: device.id,
          type: 'unenroll_requested',
          title: 'Unenroll requested',
          body: `${account.display_name} asked to unenroll ${device.name}.`,
        },
      ],
      now,
    );
  });
}

export async function declineUnenroll(
  { db, clock }: ServerContext,
  session: Session,
  deviceId: string,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    const now = clock.now();
    await lockTargetDevices(
      transaction,
      session.orgId,
      { device_ids: [deviceId] },
      now,
    );
    const { status } = await getDevice(transaction, deviceId);
    if (status !== 'retire_requested') {
      throw new ApiError('conflict', 'This device has no unenroll request');
    }
    const openCommands = await listOpenCommands(transaction, deviceId);
    if (openCommands.some(command => command.type === 'retire')) {
      throw new ApiError(
        'conflict',
        'This device is being retired. Cancel its retire command first.',
      );
    }
    await setDeviceStatus(
      transaction,
      [deviceId],
      'enrolled',
      session.userId,
      now,
    );
    await queueMessage(transaction, session, [deviceId], DECLINE_MESSAGE, now);
  });
}
