import type { AlertPage, PageQuery } from '@tabard/contract';
import type { ServerContext } from '../context';
import { createPage, matchOlderRows } from '../http/pagination';

export async function listAlerts(
  { db }: ServerContext,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<AlertPage> {
  const alertsQuery = db.selectFrom('alerts').where('org_id', '=', orgId);
  const pageQuery = alertsQuery
    .selectAll()
    .where(matchOlderRows('sequence_number', cursor))
    .orderBy('sequence_number', 'desc')
    .limit(limit + 1);
  const rows = await pageQuery.execute();
  const { unread_count } = await alertsQuery
    .select(db.fn.countAll<number>().as('unread_count'))
    .where('read_at', 'is', null)
    .executeTakeFirstOrThrow();
  return {
    ...createPage(rows, limit, row => row.sequence_number),
    unread_count,
  };
}
