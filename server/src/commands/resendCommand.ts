import type { Command } from '@tabard/contract';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { lockActiveDevice } from '../devices/lockDevices';
import { ApiError } from '../http/ApiError';
import { getCommand } from './commandHistory';
import { queueCommands } from './queueCommands';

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
export function resendCommand(
  { db, clock }: ServerContext,
  { orgId, userId: issuedBy }: Session,
  commandId: string,
): Promise<Command> {
  return db.transaction().execute(async transaction => {
    const failedCommand = await getCommand(transaction, orgId, commandId);
    assertResendable(failedCommand);
    const { type, device_id: deviceId } = failedCommand;
    await lockActiveDevice(transaction, orgId, deviceId);
    await queueCommands(
      transaction,
      [deviceId],
      { type, issuedBy },
      clock.now(),
    );
    const newestCommand = await transaction
      .selectFrom('commands')
      .select('id')
      .where('device_id', '=', deviceId)
      .where('type', '=', type)
      .where('done_at', 'is', null)
      .orderBy('sequence_number', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    return getCommand(transaction, orgId, newestCommand.id);
  });
}
