import { updateActionState } from '../api/actions';
import { isPermanentFailure } from '../api/ApiError';
import { sendReadReceipt } from '../api/messages';
import type { StandaloneEntry } from './outbox';
import type { SyncContext } from './SyncContext';

/** Rejects, leaving `entry` in the outbox, unless the server accepts it or refuses it permanently. */
export async function sendStandaloneEntry(
  { api, cache, outbox, showError }: SyncContext,
  entry: StandaloneEntry,
): Promise<void> {
  try {
    if (entry.type === 'action_state') {
      await updateActionState(api, entry.itemId, entry.update);
    } else {
      await sendReadReceipt(api, entry.messageId);
    }
    // The cache is updated before `entry` is removed, or the view would briefly revert.
    await cache.saveAcceptedEntry(entry);
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    showError(error);
  }
  await outbox.removeEntries([entry]);
}
