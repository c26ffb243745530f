import { sql } from 'kysely';
import { recomputeCompliance } from '../compliance/recomputeCompliance';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { closeEnrollments } from '../enrollment/closeEnrollments';
import { setDeviceStatus } from '../enrollment/setDeviceStatus';
import { cancelOpenCommands } from './finishCommands';
import { queueCommands } from './queueCommands';

interface Retirement {
  issuedBy: string;
  /** The device is retired without receiving the command. */
  isForced: boolean;
}

/** Completes each device's open retire command, retires the device and closes its enrollment. */
export async function completeRetirement(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  { issuedBy, isForced }: Retirement,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('commands')
    .set({
      state: 'done',
      delivered_at: isForced ? null : now,
      done_at: now,
      result: { is_forced: isForced },
    })
    .where(matchAnyId('device_id', deviceIds))
    .where('type', '=', 'retire')
    .where('done_at', 'is', null)
    .execute();
  await closeEnrollments(transaction, deviceIds, now);
  await setDeviceStatus(transaction, deviceIds, 'retired', issuedBy, now);
  await recomputeCompliance(transaction, deviceIds, now);
}

/** A device whose tokens are all revoked or expired cannot check in to receive a command. */
async function findSignedOutDevices(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT unnest(${deviceIds}::uuid[]) AS id
    EXCEPT
    SELECT device_id FROM session_details
    WHERE ${matchAnyId('device_id', deviceIds)}
      AND NOT is_enrollment_closed AND NOT is_revoked AND refresh_expires_at > ${now}
  `.execute(transaction);
  return rows.map(row => row.id);
}

/** Returns the number of commands created. */
export async function issueRetirement(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
  { issuedBy, isForced }: Retirement,
  now: Date,
): Promise<number> {
  const forcedIds = isForced
    ? deviceIds
    : await findSignedOutDevices(transaction, deviceIds, now);
  // A forced retire replaces a queued one, so that the history names the admin who forced it.
  await cancelOpenCommands(transaction, forcedIds, now);
  const createdCount = await queueCommands(
    transaction,
    deviceIds,
    { type: 'retire', issuedBy },
    now,
  );
  await completeRetirement(
    transaction,
    forcedIds,
    { issuedBy, isForced: true },
    now,
  );
  return createdCount;
}
