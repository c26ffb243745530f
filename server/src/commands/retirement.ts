import type {
  CommandCreation,
  DeviceTarget,
  PayloadType,
  RetirementPreview,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { closeAlerts } from '../alerts/alerts';
import type { AdminWrite } from '../audit/adminWrite';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { NAME_ORDER } from '../db/listPage';
import { listTargetDeviceIds } from '../deviceFilter/deviceTarget';
import { matchQueuedRetirement } from '../deviceFilter/matchDeviceFilter';
import { lockDevices } from '../deviceState/locks';
import { queueReconciliation } from '../deviceState/reconciliationQueue';
import { queueCommands } from './commandQueue';

const MAX_PREVIEW_NAME_COUNT = 10;

/** A tablet whose tokens are all revoked or expired cannot check in to receive a command. */
export function matchSignedOut(
  enrollmentIdColumn: `${string}.${string}`,
  now: Date,
): RawBuilder<boolean> {
  return sql`NOT EXISTS (
    SELECT FROM sessions
    WHERE enrollment_id = ${sql.ref(enrollmentIdColumn)} AND revoked_at IS NULL AND refresh_expires_at > ${now}
  )`;
}

async function listSignedOutIds(
  db: Database,
  deviceIds: readonly string[],
  now: Date,
): Promise<string[]> {
  const devices = await db
    .selectFrom('devices')
    .select('id')
    .where(matchAnyId('id', deviceIds))
    .where(matchSignedOut('devices.enrollment_id', now))
    .execute();
  return devices.map(device => device.id);
}

/** A check-in changes a queued retire command under its device's lock. */
async function lockRetiringDevices(
  transaction: DatabaseTransaction,
  deviceIds: readonly string[],
): Promise<void> {
  const devices = await transaction
    .selectFrom('devices')
    .select('id')
    .where(matchAnyId('id', deviceIds))
    .where(matchQueuedRetirement())
    .execute();
  await lockDevices(
    transaction,
    devices.map(device => device.id),
  );
}

/** Reconciliation completes a forced command. It replaces a queued one, so that the history names the admin who forced it. */
async function forceRetirement(
  write: AdminWrite,
  deviceIds: string[],
): Promise<number> {
  await write.transaction
    .updateTable('commands')
    .set({
      state: 'cancelled',
      done_at: write.now,
      cancellation_reason: 'The device was retired without waiting for it',
    })
    .where(matchAnyId('device_id', deviceIds))
    .where('type', '=', 'retire')
    .where('done_at', 'is', null)
    .execute();
  await queueReconciliation(write, deviceIds);
  return queueCommands(write, deviceIds, {
    type: 'retire',
    result: { is_forced: true },
  });
}

/** The caller holds `lockAssignments`. A forced command would otherwise be lost to a concurrent retirement or enrollment. */
export async function issueRetirement(
  write: AdminWrite,
  deviceIds: string[],
  isForced: boolean,
): Promise<CommandCreation> {
  const { transaction, now } = write;
  await lockRetiringDevices(transaction, deviceIds);
  await closeAlerts(transaction, 'unenroll_requested', deviceIds, now);
  if (isForced) {
    return { created_count: await forceRetirement(write, deviceIds) };
  }
  const retiredCount = await forceRetirement(
    write,
    await listSignedOutIds(transaction, deviceIds, now),
  );
  const queuedCount = await queueCommands(write, deviceIds, { type: 'retire' });
  return {
    created_count: retiredCount + queuedCount,
    retired_count: retiredCount,
  };
}

/** Includes cancelled items, because a file stays on the tablet when its policy is edited or removed. */
export function listDownloadedCredentials(
  db: Database,
  deviceIds: readonly string[],
): Promise<RetirementPreview['downloaded_credentials']> {
  const downloads = db
    .selectFrom('action_items')
    .innerJoin('payloads', 'payloads.id', 'action_items.payload_id')
    .where(matchAnyId('device_id', deviceIds))
    .where('downloaded_at', 'is not', null);
  const embeddedIdentities = downloads
    .select([
      sql.lit<PayloadType>('pkcs12').as('type'),
      sql<string>`embedded_identity_name`.as('subject'),
    ])
    .where('embedded_identity_name', 'is not', null);
  return downloads
    .select(['type', 'subject'])
    .where('type', 'not in', ['passcode', 'mail'])
    .union(embeddedIdentities)
    .orderBy('type')
    .orderBy('subject')
    .execute();
}

export async function previewRetirement(
  { db, clock }: ServerContext,
  session: Session,
  target: DeviceTarget,
): Promise<RetirementPreview> {
  const now = clock.now();
  const deviceIds = await listTargetDeviceIds(db, session.orgId, target, now);
  const namedDevices = await db
    .selectFrom('devices')
    .select('name')
    .where(matchAnyId('id', deviceIds))
    .orderBy(NAME_ORDER.orderBy)
    .limit(MAX_PREVIEW_NAME_COUNT)
    .execute();
  return {
    device_count: deviceIds.length,
    device_names: namedDevices.map(device => device.name),
    signed_out_count: (await listSignedOutIds(db, deviceIds, now)).length,
    includes_own_device: deviceIds.some(id => id === session.deviceId),
    downloaded_credentials: await listDownloadedCredentials(db, deviceIds),
  };
}
