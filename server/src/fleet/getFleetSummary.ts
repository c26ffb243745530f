import {
  complianceSchema,
  deviceStatusSchema,
  lastSeenSchema,
  reasonCodeSchema,
  warningCodeSchema,
  type DeviceFilter,
  type FleetSummary,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { matchDeviceFilter } from '../deviceFilter/matchDeviceFilter';
import { getComplianceTrend } from './complianceTrend';

type CountSelector = (filter: DeviceFilter) => RawBuilder<number>;

/** A JSON object that maps each value of one filter to its device count. */
function selectCounts<Value extends string>(
  filterName: keyof DeviceFilter,
  { options: values }: { options: Value[] },
  selectCount: CountSelector,
): RawBuilder<Record<Value, number>> {
  const entries = values.map(
    value => sql`${sql.lit(value)}, ${selectCount({ [filterName]: value })}`,
  );
  return sql`json_build_object(${sql.join(entries)})`;
}

/** These filters read only the device row, so one scan counts them all. */
function countByColumns(
  db: Database,
  orgId: string,
  now: Date,
): Promise<
  Pick<FleetSummary, 'total' | 'by_compliance' | 'by_status' | 'by_last_seen'>
> {
  const selectCount: CountSelector = filter =>
    sql`count(*) FILTER (WHERE ${matchDeviceFilter(orgId, filter, now)})`;
  return db
    .selectFrom('devices')
    .select([
      selectCount({}).as('total'),
      selectCounts('compliance', complianceSchema, selectCount).as(
        'by_compliance',
      ),
      selectCounts('status', deviceStatusSchema, selectCount).as('by_status'),
      selectCounts('last_seen', lastSeenSchema, selectCount).as('by_last_seen'),
    ])
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
}

/** Largest first. Unreported values are left out, because no filter selects them. */
function selectDistribution<Rows>(
  columns: RawBuilder<unknown>,
): RawBuilder<Rows> {
  return sql`(
    SELECT coalesce(json_agg(totals ORDER BY count DESC, ${columns}), '[]') FROM (
      SELECT ${columns}, sum(count) AS count FROM inventory_groups WHERE (${columns}) IS NOT NULL GROUP BY ${columns}
    ) AS totals
  )`;
}

function countByInventory(
  db: Database,
  orgId: string,
  now: Date,
): Promise<Pick<FleetSummary, 'by_os_version' | 'by_model'>> {
  return db
    .with('inventory_groups', query =>
      query
        .selectFrom('devices')
        .select([
          'platform',
          'os_version',
          'model',
          db.fn.countAll().as('count'),
        ])
        .where(matchDeviceFilter(orgId, {}, now))
        .groupBy(['platform', 'os_version', 'model']),
    )
    .selectNoFrom([
      selectDistribution<FleetSummary['by_os_version']>(
        sql`platform, os_version`,
      ).as('by_os_version'),
      selectDistribution<FleetSummary['by_model']>(sql`model`).as('by_model'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getFleetSummary(
  { db, clock }: ServerContext,
  session: Session,
): Promise<FleetSummary> {
  const { orgId } = session;
  const now = clock.now();
  // Reason and warning filters read other tables, which PostgreSQL joins only from a WHERE clause.
  const selectCount: CountSelector = filter =>
    sql`(SELECT count(*) FROM devices WHERE ${matchDeviceFilter(orgId, filter, now)})`;
  const byReason = selectCounts('reason_code', reasonCodeSchema, selectCount);
  const byWarning = selectCounts(
    'warning_code',
    warningCodeSchema,
    selectCount,
  );
  const [counts, { by_reason }, { by_warning }, distributions] =
    await Promise.all([
      countByColumns(db, orgId, now),
      db.selectNoFrom(byReason.as('by_reason')).executeTakeFirstOrThrow(),
      db.selectNoFrom(byWarning.as('by_warning')).executeTakeFirstOrThrow(),
      countByInventory(db, orgId, now),
    ]);
  const trend = await getComplianceTrend(
    db,
    session,
    counts.by_compliance,
    now,
  );
  return { ...counts, by_reason, by_warning, ...distributions, trend };
}
