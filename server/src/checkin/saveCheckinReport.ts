import type { CheckinRequest, LocationPermission } from '@tabard/contract';
import type { Selectable } from 'kysely';
import type { AgentSession } from '../auth/Session';
import { ackCommands, failCommands } from '../commands/finishCommands';
import type { DatabaseTransaction, Tables } from '../db/database';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';
import { saveLocations } from '../locations/saveLocations';
import { saveInventory } from './saveInventory';

async function saveLocationPermission(
  transaction: DatabaseTransaction,
  deviceId: string,
  permission: LocationPermission,
): Promise<void> {
  await transaction
    .updateTable('devices')
    .set({ location_permission: permission })
    .where('id', '=', deviceId)
    .execute();
  await incrementSyncVersion(transaction, [deviceId]);
}

/** Stores what the tablet uploaded, except for its usage. `device` is its locked row. */
export async function saveCheckinReport(
  transaction: DatabaseTransaction,
  session: AgentSession,
  device: Selectable<Tables['devices']>,
  report: CheckinRequest,
  now: Date,
): Promise<void> {
  // Precedes the acks, so that an acked inventory request includes this report's changes.
  await saveInventory(transaction, device, report.inventory, now);
  if (report.acked_command_ids.length > 0) {
    await ackCommands(transaction, device.id, report.acked_command_ids, now);
  }
  if (report.failed_commands.length > 0) {
    await failCommands(transaction, device.id, report.failed_commands, now);
  }
  const permission = report.location_permission;
  if (permission && permission !== device.location_permission) {
    await saveLocationPermission(transaction, device.id, permission);
  }
  if (report.locations.length > 0) {
    await saveLocations(transaction, session, report.locations, now);
  }
}
