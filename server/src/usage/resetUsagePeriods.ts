import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../db/database';
import { incrementSyncVersion } from '../devices/incrementSyncVersion';
import { lockTargetDevices } from '../devices/lockDevices';
import { DEFAULT_PERIOD_START_DAY } from './getUsageSettings';
import { listUsagePeriods } from './listUsagePeriods';

interface DueOrganisation {
  id: string;
  time_zone: string;
  /** The local date of the previous check. */
  checked_date: string;
  /** Whether a start day that any device could have has come since `checked_date`. */
  has_new_period: boolean;
}

/** The organisations whose local date has changed since their previous check. */
async function listDueOrganisations(
  db: Database,
  now: Date,
): Promise<DueOrganisation[]> {
  const { rows } = await sql<DueOrganisation>`
    SELECT id, time_zone, checked_date, EXISTS (
      SELECT FROM (
        SELECT period_start_day FROM policies WHERE org_id = organisations.id
        UNION SELECT ${DEFAULT_PERIOD_START_DAY}
      ) AS start_days
      WHERE get_usage_period_start(${now}, time_zone, period_start_day) > checked_date
    ) AS has_new_period
    FROM organisations,
      date(coalesce(usage_periods_checked_at, created_at) AT TIME ZONE time_zone) AS checked_date
    WHERE checked_date < date(${now}::timestamptz AT TIME ZONE time_zone)
  `.execute(db);
  return rows;
}

async function incrementVersionsForNewPeriods(
  transaction: DatabaseTransaction,
  { id, time_zone, checked_date }: DueOrganisation,
  now: Date,
): Promise<void> {
  const deviceIds = await lockTargetDevices(
    transaction,
    id,
    { filter: {} },
    now,
  );
  const periods = await listUsagePeriods(
    transaction,
    deviceIds,
    time_zone,
    now,
  );
  const newPeriods = periods.filter(
    period => period.period_start > checked_date,
  );
  await incrementSyncVersion(
    transaction,
    newPeriods.map(period => period.device_id),
  );
}

/** Increments `sync_version` of each device whose period started since the previous run, however long ago that was. */
export async function resetUsagePeriods({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  for (const organisation of await listDueOrganisations(db, now)) {
    await db.transaction().execute(async transaction => {
      await transaction
        .updateTable('organisations')
        .set({ usage_periods_checked_at: now })
        .where('id', '=', organisation.id)
        .execute();
      if (organisation.has_new_period) {
        await incrementVersionsForNewPeriods(transaction, organisation, now);
      }
    });
  }
}
