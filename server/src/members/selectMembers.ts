import type { Member } from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/database';
import { createNotFoundError } from '../http/ApiError';

export function selectMembers(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'members', Member> {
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
      sql<number>`(
        SELECT count(*) FROM devices WHERE devices.user_id = members.user_id AND status <> 'retired'
      )`.as('device_count'),
    ])
    .where('org_id', '=', orgId);
}

export function getMember(
  db: Database,
  orgId: string,
  userId: string,
): Promise<Member> {
  return selectMembers(db, orgId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Member'));
}
