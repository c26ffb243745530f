import {
  isTransitionAllowed,
  type ActionItem,
  type ActionStateUpdate,
} from '@tabard/contract';
import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../db/database';
import { runAgentWrite } from '../deviceState/agentWrite';
import { recordDeviceEvents } from '../deviceState/deviceEvents';
import { getDeviceView } from '../deviceState/deviceView';
import { reconcileDevices } from '../deviceState/reconcileDevices';
import { ApiError, createNotFoundError } from '../http/ApiError';

/** Throws 409 for an item that was cancelled or has expired, and 404 for another device's item. */
async function getCurrentItem(
  db: Database,
  deviceId: string,
  itemId: string,
): Promise<ActionItem> {
  const { action_items } = await getDeviceView(db, deviceId);
  const currentItem = action_items.find(item => item.id === itemId);
  if (currentItem) {
    return currentItem;
  }
  const obsoleteItem = await db
    .selectFrom('action_items')
    .select('id')
    .where('id', '=', itemId)
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  throw obsoleteItem
    ? new ApiError(
        'invalid_transition',
        'This item was replaced or is no longer needed',
      )
    : createNotFoundError('Item');
}

function applyUpdate(
  item: ActionItem,
  { state, failure_reason, confirmed_by }: ActionStateUpdate,
  now: Date,
): ActionItem {
  return {
    ...item,
    state,
    failure_reason:
      state === 'failed' ? (failure_reason ?? 'install_failed') : null,
    confirmed_by: state === 'installed' ? (confirmed_by ?? 'user') : null,
    updated_at: now.toISOString(),
  };
}

/** Stores the state that `item` carries, and records an install result as a device event. */
async function saveItem(
  transaction: DatabaseTransaction,
  session: AgentSession,
  item: ActionItem,
  now: Date,
): Promise<void> {
  const { state, failure_reason, confirmed_by } = item;
  await transaction
    .updateTable('action_items')
    .set({ state, failure_reason, confirmed_by, updated_at: now })
    .where('id', '=', item.id)
    .execute();
  if (state === 'installed' && item.payload.type === 'passcode') {
    await transaction
      .updateTable('devices')
      .set({ passcode_confirmation: 'after_checkin' })
      .where('id', '=', session.deviceId)
      .execute();
  }
  if (state === 'installed' || state === 'failed') {
    const event = {
      device_id: session.deviceId,
      type: `payload_${state}`,
      subject: item.payload.name,
      new_value: confirmed_by ?? failure_reason,
      actor_user_id: session.userId,
    } as const;
    await recordDeviceEvents(transaction, [event], now);
  }
}

/** Repeating an update changes nothing, because the app resends one whose response was lost. */
export function updateActionState(
  context: ServerContext,
  session: AgentSession,
  itemId: string,
  update: ActionStateUpdate,
): Promise<ActionItem> {
  return runAgentWrite(
    context,
    session,
    async ({ transaction, device, now }) => {
      const item = await getCurrentItem(transaction, device.id, itemId);
      const updatedItem = applyUpdate(item, update, now);
      const isSameState = updatedItem.state === item.state;
      if (isSameState && updatedItem.failure_reason === item.failure_reason) {
        return item;
      }
      if (!isSameState && !isTransitionAllowed(item.state, updatedItem.state)) {
        throw new ApiError(
          'invalid_transition',
          item.state === 'installed'
            ? 'This item is already installed'
            : 'Open this item before confirming it',
        );
      }
      await saveItem(transaction, session, updatedItem, now);
      await reconcileDevices(transaction, [device.id], now);
      return updatedItem;
    },
  );
}
