import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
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

/** Call this after changing members: the error rolls the change back. */
export async function assertActiveAdminExists(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<void> {
  await transaction
    .selectFrom('members')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where('role', '=', 'admin')
    .where('is_active', '=', true)
    .limit(1)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'last_admin',
          'The organisation needs an active administrator. Make someone else an administrator first.',
        ),
    );
}
