import type { Member } from '@tabard/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { createNotFoundError } from '../http/ApiError';

export function selectMembers(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'members', Omit<Member, 'device_count'>> {
  return db
    .selectFrom('members')
    .select([
      'user_id',
      'org_id',
      'email',
      'display_name',
      'role',
      'is_active',
      'created_at',
    ])
    .where('org_id', '=', orgId);
}

/** A subquery per member would scan the whole fleet each time when one shared account has most tablets. */
export async function countDevicesByMember(
  db: Database,
  userIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('devices')
    .select(['user_id', db.fn.countAll<number>().as('device_count')])
    .where(matchAnyId('user_id', userIds))
    .where('status', '<>', 'retired')
    .groupBy('user_id')
    .execute();
  return new Map(rows.map(row => [row.user_id, row.device_count]));
}

export async function getMember(
  db: Database,
  orgId: string,
  userId: string,
): Promise<Member> {
  const member = await selectMembers(db, orgId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Member'));
  const deviceCounts = await countDevicesByMember(db, [userId]);
  return { ...member, device_count: deviceCounts.get(userId) ?? 0 };
}
