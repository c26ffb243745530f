import type { AgentCommand } from '@tabard/contract';
import type { DatabaseTransaction } from '../db/database';

export interface OpenCommand extends AgentCommand {
  issued_by: string;
}

/** The queued and delivered commands, in creation order. */
export function listOpenCommands(
  transaction: DatabaseTransaction,
  deviceId: string,
): Promise<OpenCommand[]> {
  return transaction
    .selectFrom('commands')
    .select(['id', 'type', 'created_at', 'issued_by'])
    .where('device_id', '=', deviceId)
    .where('done_at', 'is', null)
    .orderBy('sequence_number')
    .execute();
}

export async function markCommandsDelivered(
  transaction: DatabaseTransaction,
  deviceId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('commands')
    .set({ state: 'delivered', delivered_at: now })
    .where('device_id', '=', deviceId)
    .where('done_at', 'is', null)
    .where('delivered_at', 'is', null)
    .execute();
}
