import type { AdminAlert } from '@tabard/contract';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';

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
  await sql`
    INSERT INTO alerts (org_id, type, title, body, device_id, certificate_id, deduplication_key, created_at)
    SELECT org_id, type, title, body, device_id, certificate_id, deduplication_key, ${now}
    FROM json_populate_recordset(NULL::alerts, ${JSON.stringify(alerts)})
    ON CONFLICT (deduplication_key) DO NOTHING
  `.execute(transaction);
}
