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
import {
  IS_LOST,
  matchCriteria,
  matchDeviceFilter,
} from '../deviceFilter/matchDeviceFilter';
import { matchExpiringWarranty } from '../deviceFilter/warnings';
import { getComplianceTrend } from './complianceTrend';

// Every count equals the length of a filtered list. It is taken from the groups of one scan where the
// filter reads only the device row, and through an index where it reads another table.

const DERIVED_WARNINGS = warningCodeSchema.exclude([
  'storage_low',
  'warranty_expiring',
  'user_deactivated',
]).options;

/** A fleet has few distinct combinations of these. */
const GROUP_COLUMNS = sql`compliance, reason_codes, warning_codes, platform, os_version, model`;

type CountSelector = (filter: DeviceFilter) => RawBuilder<number>;

/** A JSON object that maps each of `values` to its device count. */
function selectCounts<Value extends string>(
  values: readonly Value[],
  selectCount: (value: Value) => RawBuilder<number>,
): RawBuilder<Record<Value, number>> {
  const entries = values.map(
    value => sql`${sql.lit(value)}, ${selectCount(value)}`,
  );
  return sql`json_build_object(${sql.join(entries)})`;
}

/** Largest first. Unreported values are left out, because no filter selects them. */
function selectDistribution<Rows>(
  columns: RawBuilder<unknown>,
): RawBuilder<Rows> {
  return sql`(
    SELECT coalesce(json_agg(totals ORDER BY count DESC, ${columns}), '[]') FROM (
      SELECT ${columns}, sum(count) AS count FROM device_groups
      WHERE (${columns}) IS NOT NULL GROUP BY ${columns}
    ) AS totals
  )`;
}

interface ScannedCounts extends Pick<
  FleetSummary,
  | 'total'
  | 'by_compliance'
  | 'by_reason'
  | 'by_last_seen'
  | 'by_os_version'
  | 'by_model'
> {
  enrolled: number;
  storage_low: number;
  by_warning: Record<(typeof DERIVED_WARNINGS)[number], number>;
}

function countInOneScan(
  db: Database,
  orgId: string,
  now: Date,
): Promise<ScannedCounts> {
  const countRows: CountSelector = filter =>
    sql`count(*) FILTER (WHERE ${matchCriteria(orgId, filter, now)})`;
  const sumGroups = (
    column: string,
    filter: DeviceFilter = {},
  ): RawBuilder<number> =>
    sql`coalesce(sum(${sql.id(column)}) FILTER (WHERE ${matchCriteria(orgId, filter, now)}), 0)::integer`;
  const rowCounts = [
    ...lastSeenSchema.options.map(last_seen =>
      countRows({ last_seen }).as(last_seen),
    ),
    countRows({ warning_code: 'storage_low' }).as('storage_low'),
    sql`count(*) FILTER (WHERE ${IS_LOST})`.as('lost'),
  ];
  const unenrollRequestCount = sql`(SELECT count(*) FROM devices WHERE org_id = ${orgId} AND status = 'retire_requested')`;
  return db
    .with(
      'device_groups',
      () => sql`(
      SELECT ${GROUP_COLUMNS}, count(*), ${sql.join(rowCounts)}
      FROM devices WHERE ${matchDeviceFilter(orgId, {}, now)} GROUP BY ${GROUP_COLUMNS}
    )`,
    )
    .selectFrom('device_groups as devices')
    .select([
      sumGroups('count').as('total'),
      sql<number>`${sumGroups('count')} - ${unenrollRequestCount}`.as(
        'enrolled',
      ),
      sumGroups('storage_low').as('storage_low'),
      selectCounts(
        complianceSchema.options,
        compliance =>
          sql`${sumGroups('count', { compliance })} - ${sumGroups('lost', { compliance })}`,
      ).as('by_compliance'),
      selectCounts(reasonCodeSchema.options, reason_code =>
        sumGroups('count', { reason_code }),
      ).as('by_reason'),
      selectCounts(DERIVED_WARNINGS, warning_code =>
        sumGroups('count', { warning_code }),
      ).as('by_warning'),
      selectCounts(lastSeenSchema.options, sumGroups).as('by_last_seen'),
      selectDistribution<FleetSummary['by_os_version']>(
        sql`platform, os_version`,
      ).as('by_os_version'),
      selectDistribution<FleetSummary['by_model']>(sql`model`).as('by_model'),
    ])
    .executeTakeFirstOrThrow();
}

interface IndexedCounts {
  retire_queued_count: number;
  by_status: Omit<FleetSummary['by_status'], 'enrolled'>;
  user_deactivated: number;
  warranty_expiring: number;
  by_asset_state: Omit<FleetSummary['by_asset_state'], 'in_use'>;
}

function countByIndex(
  db: Database,
  orgId: string,
  now: Date,
): Promise<IndexedCounts> {
  const selectCount: CountSelector = filter =>
    sql`(SELECT count(*) FROM devices WHERE ${matchDeviceFilter(orgId, filter, now)})`;
  // Leaving out the retired devices is cheaper than looking up each asset's device.
  const countAssets = (
    condition: RawBuilder<boolean>,
  ): RawBuilder<number> => sql`(
    SELECT count(*) FROM assets WHERE org_id = ${orgId} AND device_id IS NOT NULL AND ${condition}
      AND NOT EXISTS (SELECT FROM devices WHERE id = device_id AND org_id = ${orgId} AND status = 'retired')
  )`;
  return db
    .selectNoFrom([
      selectCount({ is_retire_queued: true }).as('retire_queued_count'),
      selectCounts(deviceStatusSchema.exclude(['enrolled']).options, status =>
        selectCount({ status }),
      ).as('by_status'),
      selectCount({ warning_code: 'user_deactivated' }).as('user_deactivated'),
      countAssets(matchExpiringWarranty(orgId, now)).as('warranty_expiring'),
      selectCounts(assetStateSchema.exclude(['in_use']).options, asset_state =>
        countAssets(sql`asset_state = ${asset_state}`),
      ).as('by_asset_state'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getFleetSummary(
  { db, clock }: ServerContext,
  session: Session,
): Promise<FleetSummary> {
  const { orgId } = session;
  const now = clock.now();
  const [{ enrolled, storage_low, ...scanned }, indexed] = await Promise.all([
    countInOneScan(db, orgId, now),
    countByIndex(db, orgId, now),
  ]);
  const { retire_queued_count, warranty_expiring, user_deactivated } = indexed;
  const { in_stock, in_repair, lost } = indexed.by_asset_state;
  const in_use = scanned.total - in_stock - in_repair - lost;
  return {
    ...scanned,
    retire_queued_count,
    by_status: { enrolled, ...indexed.by_status },
    by_warning: {
      storage_low,
      ...scanned.by_warning,
      warranty_expiring,
      user_deactivated,
    },
    // The two statements have a snapshot each, so a retirement between them could make the difference negative.
    by_asset_state: { in_use: Math.max(0, in_use), in_stock, in_repair, lost },
    trend: await getComplianceTrend(db, session, scanned.by_compliance, now),
  };
}
