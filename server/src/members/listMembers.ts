import type { Member, MemberListQuery, Page } from '@tabard/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { createPage, decodeCursor, nameCursorSchema } from '../http/pagination';
import { matchSearchWords } from './matchSearchWords';
import { countDevicesByMember, selectMembers } from './selectMembers';

export async function listMembers(
  { db }: ServerContext,
  orgId: string,
  { search, cursor, limit }: MemberListQuery,
): Promise<Page<Member>> {
  let query = selectMembers(db, orgId)
    .select(sql<string>`lower(display_name)`.as('sort_name'))
    .orderBy('sort_name')
    .orderBy('user_id')
    .limit(limit + 1);
  if (search) {
    query = query
      .where(matchSearchWords(search))
      // A term of punctuation alone would match everyone, so it must occur literally.
      .where(
        sql<boolean>`(normalize_search_text(${search}) <> '' OR strpos(display_name || email, ${search}) > 0)`,
      );
  }
  if (cursor !== undefined) {
    const [sortName, userId] = decodeCursor(cursor, nameCursorSchema);
    query = query.where(
      sql<boolean>`(lower(display_name), user_id) > (${sortName}, ${userId})`,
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
  return createPage(members, limit, row => [row.sort_name, row.user_id]);
}
