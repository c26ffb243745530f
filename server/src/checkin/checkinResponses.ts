import type {
  AgentCommand,
  CheckinResponse,
  InboxMessage,
} from '@tabard/contract';
import { listActionItems } from '../actions/listActionItems';
import type { AgentSession } from '../auth/Session';
import type { DatabaseTransaction } from '../db/database';
import { getDevice } from '../devices/getDevice';
import { listAssignedPolicies } from '../policies/listAssignedPolicies';
import { getUsage } from '../usage/getUsage';

export interface Delivery {
  commands: AgentCommand[];
  messages: InboxMessage[];
}

export async function getSyncVersion(
  transaction: DatabaseTransaction,
  deviceId: string,
): Promise<number> {
  const device = await transaction
    .selectFrom('devices')
    .select('sync_version')
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return device.sync_version;
}

export function buildUnchangedResponse(
  syncVersion: number,
  now: Date,
): CheckinResponse {
  return {
    server_time: now.toISOString(),
    sync_version: syncVersion,
    is_unchanged: true,
  };
}

/** The device must be locked, so that `sync_version` identifies exactly the view that is returned. */
export async function buildFullResponse(
  transaction: DatabaseTransaction,
  { deviceId, timeZone }: AgentSession,
  delivery: Delivery,
  now: Date,
): Promise<Extract<CheckinResponse, { is_unchanged: false }>> {
  const policies = await listAssignedPolicies(transaction, [deviceId]);
  return {
    server_time: now.toISOString(),
    sync_version: await getSyncVersion(transaction, deviceId),
    is_unchanged: false,
    ...delivery,
    device: await getDevice(transaction, deviceId),
    action_items: await listActionItems(transaction, deviceId, now),
    policies,
    usage: await getUsage(transaction, deviceId, policies, timeZone, now),
  };
}
