import type {
  AgentCommand,
  CheckinResponse,
  DeviceView,
  InboxMessage,
} from '@tabard/contract';
import { listActionItems } from '../actions/listActionItems';
import type { DatabaseTransaction } from '../db/database';
import { getDevice } from '../devices/getDevice';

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
  deviceId: string,
  loadedFields: Delivery & Pick<DeviceView, 'policies' | 'usage'>,
  now: Date,
): Promise<Extract<CheckinResponse, { is_unchanged: false }>> {
  return {
    server_time: now.toISOString(),
    sync_version: await getSyncVersion(transaction, deviceId),
    is_unchanged: false,
    ...loadedFields,
    device: await getDevice(transaction, deviceId),
    action_items: await listActionItems(transaction, deviceId, now),
  };
}
