import type { FleetSummary } from '@tabard/contract';
import { sql } from 'kysely';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { IS_LOST } from '../deviceFilter/matchDeviceFilter';
import type { ScheduledJob } from '../jobs/startJobs';

const TREND_DAY_COUNT = 30;

/** Overwrites today's row, so the last run of each day leaves that day's closing counts. */
export async function recordComplianceSnapshots({
  db,
  clock,
}: ServerContext): Promise<void> {
  await sql`
    INSERT INTO compliance_snapshots (org_id, date, compliant, pending, noncompliant)
    SELECT
      organisations.id,
      date(${clock.now()}::timestamptz AT TIME ZONE time_zone),
      count(*) FILTER (WHERE compliance = 'compliant'),
      count(*) FILTER (WHERE compliance = 'pending'),
      count(*) FILTER (WHERE compliance = 'noncompliant')
    FROM organisations
    LEFT JOIN devices ON org_id = organisations.id AND status <> 'retired' AND NOT ${IS_LOST}
    GROUP BY organisations.id
    ON CONFLICT (org_id, date) DO UPDATE
    SET compliant = excluded.compliant, pending = excluded.pending, noncompliant = excluded.noncompliant
  `.execute(db);
}

/** Today shows `currentCounts`. An earlier day without a snapshot repeats the one before it. */
export async function getComplianceTrend(
  db: Database,
  { orgId, timeZone }: Session,
  currentCounts: FleetSummary['by_compliance'],
  now: Date,
): Promise<FleetSummary['trend']> {
  const { rows: days } = await sql<FleetSummary['trend'][number]>`
    SELECT
      today - age_days AS date,
      coalesce(compliant, 0) AS compliant,
      coalesce(pending, 0) AS pending,
      coalesce(noncompliant, 0) AS noncompliant
    FROM date(${now}::timestamptz AT TIME ZONE ${timeZone}) AS today
    CROSS JOIN generate_series(0, ${TREND_DAY_COUNT - 1}) AS age_days
    LEFT JOIN LATERAL (
      SELECT * FROM compliance_snapshots
      WHERE org_id = ${orgId} AND date <= today - age_days
      ORDER BY date DESC LIMIT 1
    ) AS snapshot ON true
    ORDER BY age_days DESC
  `.execute(db);
  const today = days.at(-1);
  return days.map(day => (day === today ? { ...day, ...currentCounts } : day));
}

export const COMPLIANCE_SNAPSHOT_JOB: ScheduledJob = {
  name: 'record-compliance-snapshots',
  // UTC offsets are multiples of 15 minutes, so one run falls just before midnight in every time zone.
  cron: '13,28,43,58 * * * *',
  run: recordComplianceSnapshots,
};
