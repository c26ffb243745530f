import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/ApiError';

/** Take this before changing members, so that two transactions cannot each remove one of the last two admins. */
export async function lockMembership(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('membership'), hashtext(${orgId}))`.execute(
    transaction,
  );
}

/** Whether an active admin remains when the members with `removedEmails` are demoted or deactivated. */
export async function hasRemainingAdmin(
  db: Database,
  orgId: string,
  removedEmails: readonly string[],
): Promise<boolean> {
  const admin = await db
    .selectFrom('members')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where('role', '=', 'admin')
    .where('is_active', '=', true)
    .where(sql<boolean>`email <> ALL(${removedEmails}::text[])`)
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}

/** Call this after changing members: the error rolls the change back. */
export async function assertActiveAdminExists(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<void> {
  if (!(await hasRemainingAdmin(transaction, orgId, []))) {
    throw new ApiError(
      'last_admin',
      'The organisation needs an active administrator. Make someone else an administrator first.',
    );
  }
}
