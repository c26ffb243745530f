import type { DatabaseTransaction } from '../db/database';
import { listActionItems } from './listActionItems';
import { saveActionState } from './saveActionState';

/** Fails the confirmed passcode items of a tablet that reports no passcode. The caller recomputes compliance. */
export async function failPasscodeItems(
  transaction: DatabaseTransaction,
  deviceId: string,
  now: Date,
): Promise<void> {
  const items = await listActionItems(transaction, deviceId, now);
  const confirmedItems = items.filter(
    item => item.payload.type === 'passcode' && item.state === 'installed',
  );
  for (const item of confirmedItems) {
    await saveActionState(
      transaction,
      deviceId,
      {
        ...item,
        state: 'failed',
        failure_reason: 'passcode_missing',
        confirmed_by: null,
      },
      null,
      now,
    );
  }
}
