import type { NewMember } from '@tabard/contract';
import { hashPassword } from '../auth/passwords';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';

export function createEmailConflictError(): ApiError {
  const message = 'A member with this e-mail address already exists';
  return new ApiError('conflict', message, { email: message });
}

/** Returns the new member's `user_id`. */
export async function insertMember(
  db: Database,
  orgId: string,
  { password, ...fields }: NewMember,
  now: Date,
): Promise<string> {
  const member = await db
    .insertInto('members')
    .values({
      ...fields,
      org_id: orgId,
      password_hash: await hashPassword(password),
      created_at: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('user_id')
    .executeTakeFirstOrThrow(() => createEmailConflictError());
  return member.user_id;
}
