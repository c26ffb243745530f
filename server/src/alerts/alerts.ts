import type { AdminAlert, AlertPage, PageQuery } from '@tabard/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { runAdminWrite, type Actor } from '../audit/adminWrite';
import { selectRows } from '../db/bulkWrites';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { listPageNewestFirst } from '../db/listPage';
import { createNotFoundError } from '../http/ApiError';

export interface NewAlert extends Pick<AdminAlert, 'type' | 'title' | 'body'> {
  org_id: string;
  device_id?: string;
  certificate_id?: string;
  /** An alert is skipped when an earlier one has the same key. */
  deduplication_key?: string;
}

export async function createAlerts(
  transaction: DatabaseTransaction,
  alerts: readonly NewAlert[],
  now: Date,
): Promise<void> {
  if (alerts.length === 0) {
    return;
  }
  await sql`
    INSERT INTO alerts (org_id, type, title, body, device_id, certificate_id, deduplication_key, created_at)
    SELECT org_id, type, title, body, device_id, certificate_id, deduplication_key, ${now}
    FROM ${selectRows('alerts', alerts)}
    ON CONFLICT (deduplication_key) DO NOTHING
  `.execute(transaction);
}

/** Marks the devices' alerts of one type as read, once their cause has ended. */
export async function closeAlerts(
  transaction: DatabaseTransaction,
  type: AdminAlert['type'],
  deviceIds: readonly string[],
  now: Date,
): Promise<void> {
  if (deviceIds.length === 0) {
    return;
  }
  await transaction
    .updateTable('alerts')
    .set({ read_at: now })
    .where('type', '=', type)
    .where(matchAnyId('device_id', deviceIds))
    .where('read_at', 'is', null)
    .execute();
}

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

export async function markAlertRead(
  context: ServerContext,
  actor: Actor,
  alertId: string,
): Promise<void> {
  await runAdminWrite(
    context,
    actor,
    { action: 'alert.read' },
    async ({ transaction, now }) => {
      const { title } = await transaction
        .selectFrom('alerts')
        .select('title')
        .where('org_id', '=', actor.orgId)
        .where('id', '=', alertId)
        .executeTakeFirstOrThrow(() => createNotFoundError('Alert'));
      const { numUpdatedRows } = await transaction
        .updateTable('alerts')
        .set({ read_at: now })
        .where('id', '=', alertId)
        .where('read_at', 'is', null)
        .executeTakeFirstOrThrow();
      return {
        result: null,
        subject: { type: 'alert', id: alertId, name: title },
        isUnchanged: numUpdatedRows === 0n,
      };
    },
  );
}

export async function markAllAlertsRead(
  context: ServerContext,
  actor: Actor,
): Promise<void> {
  await runAdminWrite(
    context,
    actor,
    { action: 'alert.read_all' },
    async ({ transaction, now }) => {
      const { numUpdatedRows } = await transaction
        .updateTable('alerts')
        .set({ read_at: now })
        .where('org_id', '=', actor.orgId)
        .where('read_at', 'is', null)
        .executeTakeFirstOrThrow();
      return {
        result: null,
        subject: { type: 'alert', id: null, name: 'All alerts' },
        isUnchanged: numUpdatedRows === 0n,
      };
    },
  );
}
