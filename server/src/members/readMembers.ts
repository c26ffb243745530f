import type { Member, MemberListQuery, Page } from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction, Tables } from '../db/database';
import { matchAnyId, matchSearchWords } from '../db/expressions';
import { createNotFoundError } from '../http/ApiError';
import { createPage, decodeCursor, nameCursorSchema } from '../http/pagination';

export type MemberRow = Omit<Member, 'device_count'>;

function selectMembers(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'members', MemberRow> {
  return db
    .selectFrom('members')
    .select([
      'user_id',
      'org_id',
      'email',
      'display_name',
      'role',
      'is_active',
      'is_erased',
      'created_at',
    ])
    .where('org_id', '=', orgId);
}

/** A subquery per member would scan the whole fleet each time when one shared account has most tablets. */
async function countDevicesByMember(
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

export function lockMember(
  transaction: DatabaseTransaction,
  orgId: string,
  userId: string,
): Promise<MemberRow> {
  return selectMembers(transaction, orgId)
    .where('user_id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Member'));
}

export async function listMembers(
  { db }: ServerContext,
  orgId: string,
  { search, role, cursor, limit }: MemberListQuery,
): Promise<Page<Member>> {
  let query = selectMembers(db, orgId)
    .where('is_erased', '=', false)
    .orderBy(sql`display_name COLLATE natural_order, user_id`)
    .limit(limit + 1);
  if (role) {
    query = query.where('role', '=', role);
  }
  if (search) {
    query = query
      .where(matchSearchWords(search))
      // A term of punctuation alone would match everyone, so it must occur literally.
      .where(
        sql<boolean>`(normalize_search_text(${search}) <> '' OR strpos(display_name || email, ${search}) > 0)`,
      );
  }
  if (cursor !== undefined) {
    const [name, userId] = decodeCursor(cursor, nameCursorSchema);
    query = query.where(
      sql<boolean>`(display_name COLLATE natural_order, user_id) > (${name}, ${userId})`,
    );
  }
  const rows = await query.execute();
  const deviceCounts = await countDevicesByMember(
    db,
    rows.map(row => row.user_id),
  );
  const members = rows.map(row => ({
    ...row,
    device_count: deviceCounts.get(row.user_id) ?? 0,
  }));
  return createPage(members, limit, row => [row.display_name, row.user_id]);
}
