import type { AgentCommand } from '@tabard/contract';
import type { InventoryCollector } from '../services/InventoryCollector';
import type { SyncContext } from './SyncContext';

async function findInventoryFailure(
  inventoryCollector: InventoryCollector,
): Promise<string | null> {
  try {
    await inventoryCollector.collectInventory();
    return null;
  } catch {
    return 'The tablet could not read its inventory';
  }
}

/**
 * Apart from `retire`, a command's work is done by check-ins: a message arrives with
 * its command, and the check-in that carries the result uploads a fresh inventory.
 */
export async function executeCommand(
  { services, outbox, onRetired }: SyncContext,
  command: AgentCommand,
): Promise<void> {
  if (command.type === 'retire') {
    await onRetired();
    return;
  }
  const hasQueuedResult = outbox
    .getState()
    .some(
      entry =>
        entry.type === 'command_result' && entry.commandId === command.id,
    );
  if (hasQueuedResult) {
    return;
  }
  await outbox.addEntry({
    type: 'command_result',
    commandId: command.id,
    failureReason:
      command.type === 'inventory'
        ? await findInventoryFailure(services.inventoryCollector)
        : null,
  });
}
