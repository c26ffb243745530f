import {
  isTransitionAllowed,
  type ActionItem,
  type ActionStateUpdate,
} from '@tabard/contract';
import type { AgentSession } from '../auth/Session';
import { recomputeCompliance } from '../compliance/recomputeCompliance';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { lockAgentDevice } from '../devices/lockDevices';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { listActionItems } from './listActionItems';
import { saveActionState } from './saveActionState';

/** Throws 409 for an item that was cancelled or has expired, and 404 for another device's item. */
async function getCurrentItem(
  db: Database,
  deviceId: string,
  itemId: string,
  now: Date,
): Promise<ActionItem> {
  const currentItems = await listActionItems(db, deviceId, now);
  const currentItem = currentItems.find(item => item.id === itemId);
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

/** Repeating an update changes nothing, because the app resends one whose response was lost. */
export function updateActionState(
  { runAgentTransaction, clock }: ServerContext,
  session: AgentSession,
  itemId: string,
  update: ActionStateUpdate,
): Promise<ActionItem> {
  const { deviceId, userId } = session;
  return runAgentTransaction(async transaction => {
    await lockAgentDevice(transaction, session);
    const now = clock.now();
    const item = await getCurrentItem(transaction, deviceId, itemId, now);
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
    await saveActionState(transaction, deviceId, updatedItem, userId, now);
    await recomputeCompliance(transaction, [deviceId], now);
    return updatedItem;
  });
}
