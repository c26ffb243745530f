import type { Command } from '@tabard/contract';
import type { ServerContext } from '../context';
import { lockDevices } from '../devices/lockDevices';
import { ApiError } from '../http/ApiError';
import { withdrawMessage } from '../messages/withdrawMessage';
import { getCommand } from './commandHistory';

/** Cancelling a cancelled command changes nothing. */
export function cancelCommand(
  { db, clock }: ServerContext,
  orgId: string,
  commandId: string,
): Promise<Command> {
  return db.transaction().execute(async transaction => {
    const { device_id: deviceId } = await getCommand(
      transaction,
      orgId,
      commandId,
    );
    await lockDevices(transaction, [deviceId]);
    const cancelledRow = await transaction
      .updateTable('commands')
      .set({ state: 'cancelled', done_at: clock.now() })
      .where('id', '=', commandId)
      .where('state', '=', 'queued')
      .returning('message_id')
      .executeTakeFirst();
    if (cancelledRow?.message_id) {
      await withdrawMessage(transaction, deviceId, cancelledRow.message_id);
    }
    const command = await getCommand(transaction, orgId, commandId);
    if (command.state !== 'cancelled') {
      throw new ApiError(
        'conflict',
        'This command is no longer queued, so it cannot be cancelled',
      );
    }
    return command;
  });
}
