import type { AlertPage, PageQuery } from '@tabard/contract';
import type { ServerContext } from '../context';
import { listPageNewestFirst } from '../db/listPage';

export async function listAlerts(
  { db }: ServerContext,
  orgId: string,
  pageQuery: PageQuery,
): Promise<AlertPage> {
  const alertsQuery = db.selectFrom('alerts').where('org_id', '=', orgId);
  const page = await listPageNewestFirst(
    alertsQuery.selectAll(),
    'sequence_number',
    pageQuery,
  );
  const { unread_count } = await alertsQuery
    .select(db.fn.countAll<number>().as('unread_count'))
    .where('read_at', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...page, unread_count };
}
