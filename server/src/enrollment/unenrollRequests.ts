import { createAlerts } from '../alerts/alerts';
import { runAdminWrite } from '../audit/adminWrite';
import { getAccount } from '../auth/account';
import type { AgentSession, Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { matchQueuedRetirement } from '../deviceFilter/matchDeviceFilter';
import { runAgentWrite } from '../deviceState/agentWrite';
import { setDeviceStatus } from '../deviceState/lifecycle';
import { lockDevice } from '../deviceState/locks';
import { reconcileDevices } from '../deviceState/reconcileDevices';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { ApiError } from '../http/ApiError';
import { queueMessage } from '../messages/sendMessage';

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
  await runAgentWrite(
    context,
    session,
    async ({ transaction, device, now }) => {
      if (device.status === 'retire_requested') {
        return;
      }
      await setDeviceStatus(
        transaction,
        [{ ...device, actorUserId: session.userId }],
        'retire_requested',
        now,
      );
      await reconcileDevices(transaction, [device.id], now);
      const alert = {
        org_id: session.orgId,
        device_id: device.id,
        type: 'unenroll_requested',
        title: 'Unenroll requested',
        body: `${account.display_name} asked to unenroll ${device.name}.`,
      } as const;
      await createAlerts(transaction, [alert], now);
    },
  );
}

export async function declineUnenroll(
  context: ServerContext,
  session: Session,
  deviceId: string,
  requestId: string | undefined,
): Promise<void> {
  await runAdminWrite(
    context,
    session,
    { action: 'device.decline_unenroll', requestId },
    async write => {
      const { transaction, now } = write;
      const device = await lockDevice(transaction, session.orgId, deviceId);
      if (device.status !== 'retire_requested') {
        throw new ApiError('conflict', 'This device has no unenroll request');
      }
      const { isRetireQueued } = await transaction
        .selectFrom('devices')
        .select(matchQueuedRetirement().as('isRetireQueued'))
        .where('id', '=', deviceId)
        .executeTakeFirstOrThrow();
      if (isRetireQueued) {
        throw new ApiError(
          'conflict',
          'This device is being retired. Cancel its retire command first.',
        );
      }
      await setDeviceStatus(
        transaction,
        [{ ...device, actorUserId: session.userId }],
        'enrolled',
        now,
      );
      await queueReconciliation(write, [deviceId]);
      await queueMessage(write, session.userId, [deviceId], DECLINE_MESSAGE);
      return {
        result: null,
        subject: { type: 'device', id: deviceId, name: device.name },
      };
    },
  );
}
