import {
  complianceSchema,
  deviceStatusSchema,
  lastSeenSchema,
  reasonCodeSchema,
  warningCodeSchema,
  type DeviceFilter,
  type FleetSummary,
} from '@tabard/contract';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { getComplianceTrend } from './complianceTrend';
import { matchDeviceFilter } from './matchDeviceFilter';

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

function countByOsVersion(
  db: Database,
  orgId: string,
  now: Date,
): Promise<FleetSummary['by_os_version']> {
  return db
    .selectFrom('devices')
    .select(['platform', 'os_version', db.fn.countAll<number>().as('count')])
    .where(matchDeviceFilter(orgId, {}, now))
    .where('platform', 'is not', null)
    .where('os_version', 'is not', null)
    .groupBy(['platform', 'os_version'])
    .orderBy('count', 'desc')
    .orderBy('platform')
    .orderBy('os_version')
    .$narrowType<{ platform: NotNull; os_version: NotNull }>()
    .execute();
}

function countByModel(
  db: Database,
  orgId: string,
  now: Date,
): Promise<FleetSummary['by_model']> {
  return db
    .selectFrom('devices')
    .select(['model', db.fn.countAll<number>().as('count')])
    .where(matchDeviceFilter(orgId, {}, now))
    .where('model', 'is not', null)
    .groupBy('model')
    .orderBy('count', 'desc')
    .orderBy('model')
    .$narrowType<{ model: NotNull }>()
    .execute();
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
  const [counts, { by_reason }, { by_warning }, by_os_version, by_model] =
    await Promise.all([
      countByColumns(db, orgId, now),
      db.selectNoFrom(byReason.as('by_reason')).executeTakeFirstOrThrow(),
      db.selectNoFrom(byWarning.as('by_warning')).executeTakeFirstOrThrow(),
      countByOsVersion(db, orgId, now),
      countByModel(db, orgId, now),
    ]);
  const trend = await getComplianceTrend(
    db,
    session,
    counts.by_compliance,
    now,
  );
  return { ...counts, by_reason, by_warning, by_os_version, by_model, trend };
}
