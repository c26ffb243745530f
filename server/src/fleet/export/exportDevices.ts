import type { DeviceExportQuery, DeviceFilter } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Session } from '../../auth/Session';
import type { ServerContext } from '../../context';
import { selectCells, streamCsv, type CsvColumns } from '../../db/streamCsv';
import { matchDeviceFilter } from '../../deviceFilter/matchDeviceFilter';
import { createInvalidInputError } from '../../http/ApiError';
import type { ExportFile } from '../../http/csvExport';
import { SORT_ORDERS } from '../sortOrders';
import {
  getCurrentColumns,
  HAS_COMPLIANCE,
  HISTORICAL_COLUMNS,
} from './columns';
import { CURRENT_DEVICES, selectDevicesBefore } from './historicalDevices';

interface ExportSource {
  columns: CsvColumns;
  devices: RawBuilder<unknown>;
  condition: RawBuilder<boolean>;
}

function getCurrentSource(
  { orgId, timeZone }: Session,
  filter: DeviceFilter,
  now: Date,
): ExportSource {
  return {
    columns: getCurrentColumns(timeZone),
    devices: CURRENT_DEVICES,
    condition: matchDeviceFilter(orgId, filter, now),
  };
}

/** A filter that reads no replayed column, such as `search` or `policy_id`, selects by current values. */
function getHistoricalSource(
  { orgId }: Session,
  { asset_state, compliance, group_id, ...filter }: DeviceFilter,
  cutoff: string,
  now: Date,
): ExportSource {
  const conditions = [
    matchDeviceFilter(orgId, filter, now),
    asset_state && sql`asset_state = ${asset_state}`,
    compliance && sql`compliance = ${compliance} AND ${HAS_COMPLIANCE}`,
    group_id && sql`group_id = ${group_id}`,
  ];
  return {
    columns: HISTORICAL_COLUMNS,
    devices: selectDevicesBefore(orgId, cutoff),
    condition: sql`${sql.join(conditions.filter(Boolean), sql` AND `)}`,
  };
}

export async function exportDevices(
  { db, clock }: ServerContext,
  session: Session,
  { as_of: asOfDate, sort, ...filter }: DeviceExportQuery,
): Promise<ExportFile> {
  const now = clock.now();
  const localDate = sql<string>`date(${now}::timestamptz AT TIME ZONE ${session.timeZone})`;
  const nextMidnight = sql<
    string | null
  >`(${asOfDate ?? null}::date + 1)::timestamp AT TIME ZONE ${session.timeZone}`;
  const { today, cutoff } = await db
    .selectNoFrom([localDate.as('today'), nextMidnight.as('cutoff')])
    .executeTakeFirstOrThrow();
  if (asOfDate && asOfDate > today) {
    throw createInvalidInputError({ as_of: 'Choose today or an earlier date' });
  }

  const { columns, devices, condition } = cutoff
    ? getHistoricalSource(session, filter, cutoff, now)
    : getCurrentSource(session, filter, now);
  const query = sql`
    SELECT ${selectCells(columns)}
    FROM ${devices} AS devices
    JOIN members ON members.user_id = devices.user_id
    WHERE ${condition}
    ORDER BY ${SORT_ORDERS[sort].orderBy}
  `;
  return {
    fileName: asOfDate
      ? `devices-as-of-${asOfDate}.csv`
      : `devices-${today}.csv`,
    content: streamCsv(db, Object.keys(columns), query),
  };
}
