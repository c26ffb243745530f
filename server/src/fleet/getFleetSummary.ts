import {
  assetStateSchema,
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

// Every count uses the list's own filter. The filters are shared out over concurrent statements by
// what they read, because a fleet-wide scan for each would take a second.

type CountSelector = (filter: DeviceFilter) => RawBuilder<number>;

/** A JSON object that maps each of `values` of one filter to its device count. */
function selectCounts<Value extends string>(
  filterName: keyof DeviceFilter,
  values: readonly Value[],
  selectCount: CountSelector,
): RawBuilder<Record<Value, number>> {
  const entries = values.map(
    value => sql`${sql.lit(value)}, ${selectCount({ [filterName]: value })}`,
  );
  return sql`json_build_object(${sql.join(entries)})`;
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

async function countByFilters(
  db: Database,
  orgId: string,
  now: Date,
): Promise<Omit<FleetSummary, 'by_os_version' | 'by_model' | 'trend'>> {
  const matchFilter = (filter: DeviceFilter): RawBuilder<boolean> =>
    matchDeviceFilter(orgId, filter, now);
  const countRows: CountSelector = filter =>
    sql`count(*) FILTER (WHERE ${matchFilter(filter)})`;
  const countGroups: CountSelector = filter =>
    sql`coalesce(sum(device_count) FILTER (WHERE ${matchFilter(filter)}), 0)::integer`;
  const countByIndex: CountSelector = filter =>
    sql`(SELECT count(*) FROM devices WHERE ${matchFilter(filter)})`;
  const joinedWarnings = ['warranty_expiring', 'user_deactivated'] as const;
  const derivedWarnings = warningCodeSchema.exclude([
    'storage_low',
    ...joinedWarnings,
  ]).options;
  // A fleet has few distinct derived states.
  const stateGroups = sql`(
    SELECT org_id, status, compliance, reason_codes, warning_codes, count(*) AS device_count
    FROM devices WHERE org_id = ${orgId} GROUP BY 1, 2, 3, 4, 5
  )`;

  const [derived, reported, { outOfUse, ...joined }] = await Promise.all([
    db
      .selectFrom(stateGroups.as('devices'))
      .select([
        countGroups({}).as('total'),
        selectCounts('status', ['enrolled'], countGroups).as('by_status'),
        selectCounts('compliance', complianceSchema.options, countGroups).as(
          'by_compliance',
        ),
        selectCounts('reason_code', reasonCodeSchema.options, countGroups).as(
          'by_reason',
        ),
        selectCounts('warning_code', derivedWarnings, countGroups).as(
          'by_warning',
        ),
      ])
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('devices')
      .select([
        selectCounts('last_seen', lastSeenSchema.options, countRows).as(
          'by_last_seen',
        ),
        selectCounts('warning_code', ['storage_low'], countRows).as(
          'by_warning',
        ),
      ])
      .where('org_id', '=', orgId)
      .executeTakeFirstOrThrow(),
    db
      .selectNoFrom([
        selectCounts(
          'status',
          deviceStatusSchema.exclude(['enrolled']).options,
          countByIndex,
        ).as('by_status'),
        selectCounts('warning_code', joinedWarnings, countByIndex).as(
          'by_warning',
        ),
        selectCounts(
          'asset_state',
          assetStateSchema.exclude(['in_use']).options,
          countByIndex,
        ).as('outOfUse'),
        countByIndex({ is_retire_queued: true }).as('retire_queued_count'),
      ])
      .executeTakeFirstOrThrow(),
  ]);
  const inUseCount =
    derived.total - outOfUse.in_stock - outOfUse.in_repair - outOfUse.lost;
  return {
    ...derived,
    ...reported,
    ...joined,
    by_status: { ...derived.by_status, ...joined.by_status },
    by_warning: {
      ...derived.by_warning,
      ...reported.by_warning,
      ...joined.by_warning,
    },
    by_asset_state: { in_use: inUseCount, ...outOfUse },
  };
}

export async function getFleetSummary(
  { db, clock }: ServerContext,
  session: Session,
): Promise<FleetSummary> {
  const now = clock.now();
  const [counts, distributions] = await Promise.all([
    countByFilters(db, session.orgId, now),
    countByInventory(db, session.orgId, now),
  ]);
  const trend = await getComplianceTrend(
    db,
    session,
    counts.by_compliance,
    now,
  );
  return { ...counts, ...distributions, trend };
}
