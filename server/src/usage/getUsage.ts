import type { AssignedPolicy, Usage } from '@tabard/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { getUsageSettings } from './getUsageSettings';

export async function getUsage(
  db: Database,
  deviceId: string,
  policies: readonly AssignedPolicy[],
  timeZone: string,
  now: Date,
): Promise<Usage> {
  const { period_start_day, ...limits } = getUsageSettings(policies);
  const period = db.selectNoFrom(
    sql<string>`get_usage_period_start(${now}, ${timeZone}, ${period_start_day})`.as(
      'start_date',
    ),
  );
  const usage = await db
    .selectFrom(period.as('period'))
    .leftJoin('usage_samples', join =>
      join
        .on('device_id', '=', deviceId)
        .onRef('period_start', '=', 'start_date'),
    )
    .select([
      'start_date as period_start',
      sql<string>`start_date::timestamp AT TIME ZONE ${timeZone}`.as(
        'period_starts_at',
      ),
      sql<string>`(start_date + interval '1 month') AT TIME ZONE ${timeZone}`.as(
        'period_ends_at',
      ),
      'home_mb',
      'roaming_mb',
      'source',
      'recorded_at',
    ])
    .executeTakeFirstOrThrow();
  return { ...usage, ...limits };
}
