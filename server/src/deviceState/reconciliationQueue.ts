import type { UsageSource, UsageTotals } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import pLimit from 'p-limit';
import type { AdminWrite } from '../audit/adminWrite';
import type { ServerContext } from '../context';
import { insertRows } from '../db/bulkWrites';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import type { ScheduledJob } from '../jobs/startJobs';
import { lockDevices } from './locks';
import { reconcileDevices } from './reconcileDevices';

const JOB_NAME = 'reconcile-devices';
/** A change to at most this many devices is applied before its response. */
export const MAX_IMMEDIATE_DEVICE_COUNT = 1000;
/** A check-in waits for at most one batch that holds its device. */
const BATCH_SIZE = 100;
const CONCURRENT_BATCH_COUNT = 3;
const PAGE_SIZE = 50 * BATCH_SIZE;
/** A run that takes longer hands the rest to the next one, before its job expires. */
const MAX_RUN_MS = 50_000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Matches the `devices` rows whose derived state may be out of date. */
export function matchStaleState(now: Date): RawBuilder<boolean> {
  return sql`(
    coalesce(devices.reconcile_at <= ${now}, false)
    OR (SELECT true FROM reconciliation_queue WHERE device_id = devices.id LIMIT 1) IS NOT NULL
  )`;
}

/** A batch that fails stays in the queue for the next run, and does not stop the others. */
async function reconcileInBatches(
  { agentDb, clock, logger }: ServerContext,
  deviceIds: readonly string[],
): Promise<void> {
  const batches = Array.from(
    { length: Math.ceil(deviceIds.length / BATCH_SIZE) },
    (_value, index) =>
      deviceIds.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  await pLimit(CONCURRENT_BATCH_COUNT).map(batches, batchIds =>
    agentDb
      .transaction()
      .execute(async transaction => {
        await lockDevices(transaction, batchIds);
        await reconcileDevices(transaction, batchIds, clock.now());
      })
      .catch((error: unknown) =>
        logger.error({ err: error }, 'Reconciliation failed'),
      ),
  );
}

export async function listStaleDeviceIds(
  db: Database,
  deviceIds: readonly string[],
  now: Date,
): Promise<string[]> {
  const devices = await db
    .selectFrom('devices')
    .select('id')
    .where(matchAnyId('id', deviceIds))
    .where(matchStaleState(now))
    .orderBy('id')
    .execute();
  return devices.map(device => device.id);
}

/** Brings the devices up to date, for a caller that is about to read them. Locks only the stale ones. */
export async function reconcileStaleDevices(
  context: ServerContext,
  deviceIds: readonly string[],
): Promise<void> {
  const { agentDb, clock } = context;
  await reconcileInBatches(
    context,
    await listStaleDeviceIds(agentDb, deviceIds, clock.now()),
  );
}

/** For devices that `write` has queued. */
export function reconcileAfterCommit(
  write: AdminWrite,
  deviceIds: readonly string[],
): void {
  write.afterCommit(context =>
    deviceIds.length > MAX_IMMEDIATE_DEVICE_COUNT
      ? context.requestJob(JOB_NAME)
      : reconcileStaleDevices(context, deviceIds),
  );
}

/**
 * Records that `write` affects `devices`, which is a list of ids or a statement that returns them.
 * Locks no device, and returns their number. `policyId` names the policy that shows the progress.
 */
export async function queueReconciliation(
  write: AdminWrite,
  devices: string[] | RawBuilder<unknown>,
  policyId: string | null = null,
): Promise<number> {
  const idQuery = Array.isArray(devices)
    ? sql`SELECT unnest(${devices}::uuid[])`
    : devices;
  const { rows } = await sql<{ device_id: string; device_count: number }>`
    WITH affected (id) AS (${idQuery}), entries AS (
      INSERT INTO reconciliation_queue (device_id, policy_id, actor_user_id)
      SELECT DISTINCT ON (id) id, ${policyId}, ${write.userId} FROM affected ORDER BY id
      RETURNING device_id
    )
    SELECT device_id, (SELECT count(*) FROM entries) AS device_count
    FROM entries LIMIT ${MAX_IMMEDIATE_DEVICE_COUNT + 1}
  `.execute(write.transaction);
  reconcileAfterCommit(
    write,
    rows.map(row => row.device_id),
  );
  return rows[0]?.device_count ?? 0;
}

/** Queues the active devices that should have the policy. One that is losing it is in the queue already. */
export function queuePolicyDevices(
  write: AdminWrite,
  policyId: string,
): Promise<number> {
  return queueReconciliation(
    write,
    sql`
      SELECT device_id FROM intended_policies WHERE policy_id = ${policyId}
        AND NOT EXISTS (SELECT FROM devices WHERE id = device_id AND status = 'retired')
    `,
    policyId,
  );
}

/** Replaces each device's totals for its current period. Locks no device. */
export async function queueSuppliedUsage(
  write: AdminWrite,
  devices: readonly (UsageTotals & { id: string })[],
  usage_source: UsageSource,
): Promise<void> {
  const usage_recorded_at = write.now.toISOString();
  await insertRows(
    write.transaction,
    'reconciliation_queue',
    devices.map(({ id, home_mb, roaming_mb }) => ({
      device_id: id,
      supplied_usage: { home_mb, roaming_mb, usage_source, usage_recorded_at },
    })),
  );
  reconcileAfterCommit(
    write,
    devices.map(device => device.id),
  );
}

async function listQueuedIdsAfter(
  db: Database,
  deviceId: string,
): Promise<string[]> {
  const entries = await db
    .selectFrom('reconciliation_queue')
    .select('device_id')
    .distinct()
    .where('device_id', '>', deviceId)
    .orderBy('device_id')
    .limit(PAGE_SIZE)
    .execute();
  return entries.map(entry => entry.device_id);
}

/** Queues the devices that the clock has made stale, then makes one pass through the queue. */
export async function drainReconciliationQueue(
  context: ServerContext,
  stopSignal?: AbortSignal,
): Promise<void> {
  const timeLimit = AbortSignal.timeout(MAX_RUN_MS);
  await sql`
    INSERT INTO reconciliation_queue (device_id)
    SELECT id FROM devices WHERE reconcile_at <= ${context.clock.now()}
    EXCEPT SELECT device_id FROM reconciliation_queue
  `.execute(context.db);

  let lastDeviceId: string | undefined = NIL_UUID;
  while (lastDeviceId !== undefined) {
    if (timeLimit.aborted || stopSignal?.aborted) {
      return context.requestJob(JOB_NAME);
    }
    const deviceIds = await listQueuedIdsAfter(context.agentDb, lastDeviceId);
    await reconcileInBatches(context, deviceIds);
    lastDeviceId = deviceIds.at(-1);
  }
}

export const RECONCILIATION_JOB: ScheduledJob = {
  name: JOB_NAME,
  cron: '* * * * *',
  run: drainReconciliationQueue,
};
