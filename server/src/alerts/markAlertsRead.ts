import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/ApiError';

export async function markAlertRead(
  { db, clock }: ServerContext,
  orgId: string,
  alertId: string,
): Promise<void> {
  await db
    .updateTable('alerts')
    .set({ read_at: sql`coalesce(read_at, ${clock.now()})` })
    .where('org_id', '=', orgId)
    .where('id', '=', alertId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Alert'));
}

export async function markAllAlertsRead(
  { db, clock }: ServerContext,
  orgId: string,
): Promise<void> {
  await db
    .updateTable('alerts')
    .set({ read_at: clock.now() })
    .where('org_id', '=', orgId)
    .where('read_at', 'is', null)
    .execute();
}
