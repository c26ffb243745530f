import type { Command, CommandCreation, NewCommand } from '@tabard/contract';
import { sql } from 'kysely';
import { setAssetStates } from '../assets/assetStates';
import { lockRegister } from '../assets/storedAssets';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import { getDevicesSubject, listChanges } from '../audit/describeWrite';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { listTargetDeviceIds } from '../deviceFilter/deviceTarget';
import {
  lockActiveDevice,
  lockAssignments,
  lockDevice,
} from '../deviceState/locks';
import { ApiError } from '../http/ApiError';
import { getCommand } from './commandHistory';
import { queueCommands } from './commandQueue';
import { issueRetirement } from './retirement';

export function issueCommands(
  context: ServerContext,
  actor: Actor,
  { type, force, is_lost, request_id: requestId, ...target }: NewCommand,
): Promise<CommandCreation> {
  return runAdminWrite(
    context,
    actor,
    { action: `command.${type}`, requestId },
    async write => {
      const { transaction, orgId, now } = write;
      if (is_lost) {
        await lockRegister(transaction, orgId);
      }
      if (type === 'retire') {
        await lockAssignments(transaction, orgId);
      }
      const deviceIds = await listTargetDeviceIds(
        transaction,
        orgId,
        target,
        now,
      );
      const result =
        type === 'retire'
          ? await issueRetirement(write, deviceIds, force ?? false)
          : { created_count: await queueCommands(write, deviceIds, { type }) };
      // Assets follow their devices in the lock order.
      if (is_lost) {
        await setAssetStates(write, deviceIds, 'lost');
      }
      return {
        result,
        subject: await getDevicesSubject(transaction, deviceIds),
        changes:
          type === 'retire' && force
            ? listChanges(null, { force, is_lost })
            : [],
        commandCount: result.created_count,
      };
    },
  );
}

/** Removes the enrollment from the message's recipients, unless the message has already reached it. */
async function withdrawMessage(
  transaction: DatabaseTransaction,
  commandId: string,
): Promise<void> {
  await sql`
    WITH withdrawn AS (
      DELETE FROM message_recipients
      WHERE (enrollment_id, message_id) = (SELECT enrollment_id, message_id FROM commands WHERE id = ${commandId})
        AND delivered_at IS NULL
      RETURNING message_id
    )
    UPDATE messages SET recipient_count = recipient_count - 1 FROM withdrawn WHERE id = message_id
  `.execute(transaction);
}

/** Cancelling a cancelled command changes nothing. */
export async function cancelCommand(
  context: ServerContext,
  actor: Actor,
  commandId: string,
): Promise<Command> {
  const {
    state,
    type,
    device_id: deviceId,
  } = await getCommand(context.db, actor.orgId, commandId);
  if (state !== 'cancelled') {
    await runAdminWrite(
      context,
      actor,
      { action: 'command.cancel' },
      async ({ transaction, now }) => {
        await lockDevice(transaction, actor.orgId, deviceId);
        await transaction
          .updateTable('commands')
          .set({ state: 'cancelled', done_at: sql`coalesce(done_at, ${now})` })
          .where('id', '=', commandId)
          .where('state', 'in', ['queued', 'cancelled'])
          .returning('id')
          .executeTakeFirstOrThrow(
            () =>
              new ApiError(
                'conflict',
                'This command is no longer queued, so it cannot be cancelled',
              ),
          );
        await withdrawMessage(transaction, commandId);
        return {
          result: null,
          subject: await getDevicesSubject(transaction, [deviceId]),
          changes: listChanges({ command: type }, null),
        };
      },
    );
  }
  return getCommand(context.db, actor.orgId, commandId);
}

function assertResendable({ state, type }: Command): void {
  if (state !== 'failed') {
    throw new ApiError('conflict', 'Only a failed command can be sent again');
  }
  // A message's recipients are fixed when it is sent, and the tablet may have another user by now.
  if (type === 'message') {
    throw new ApiError('conflict', 'Write a new message to this device');
  }
}

/** Returns the new command, or the open inventory request that it joined. */
export async function resendCommand(
  context: ServerContext,
  actor: Actor,
  commandId: string,
  requestId: string | undefined,
): Promise<Command> {
  const newId = await runAdminWrite(
    context,
    actor,
    { action: 'command.resend', requestId },
    async write => {
      const { transaction, orgId } = write;
      const failedCommand = await getCommand(transaction, orgId, commandId);
      assertResendable(failedCommand);
      const { type, device_id: deviceId } = failedCommand;
      await lockActiveDevice(transaction, orgId, deviceId);
      const commandCount = await queueCommands(write, [deviceId], { type });
      const newestCommand = await transaction
        .selectFrom('commands')
        .select('id')
        .where('device_id', '=', deviceId)
        .where('type', '=', type)
        .where('done_at', 'is', null)
        .orderBy('sequence_number', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow();
      return {
        result: newestCommand.id,
        subject: await getDevicesSubject(transaction, [deviceId]),
        changes: listChanges(null, { command: type }),
        commandCount,
      };
    },
  );
  return getCommand(context.db, actor.orgId, newId);
}
