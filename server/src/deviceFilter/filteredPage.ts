import type { Page, PageQuery } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { SortOrder } from '../db/listPage';
import { createPage } from '../http/pagination';
import {
  matchExactText,
  matchPartialText,
  matchSearch,
  type SearchableTable,
} from './search';

const MAX_INDEX_SCAN_ROWS = 2000;
/** Marks a cursor that is still among the exact matches of a search. */
const EXACT_CURSOR_PREFIX = 'exact.';

interface FilteredList<Item> {
  table: SearchableTable;
  orgId: string;
  /** A condition on `table`, without the search. */
  condition: RawBuilder<boolean>;
  order: SortOrder<Item>;
  loadItems(ids: string[]): Promise<Item[]>;
}

interface SearchPageQuery extends PageQuery {
  search?: string;
}

/** Returns up to `limit + 1` ids. Only ids are selected, so that sorting a whole fleet moves narrow rows. */
async function listSortedIds<Item>(
  db: Database,
  { table, orgId, condition, order }: FilteredList<Item>,
  { cursor, limit }: PageQuery,
  searchCondition = sql<boolean>`true`,
): Promise<string[]> {
  const { orderBy, isIndexed, matchRowsAfter } = order;
  const tableName = sql.table(table);
  const isAfterCursor = cursor ? matchRowsAfter(cursor) : sql`true`;
  const remainingRows = sql`SELECT * FROM ${tableName} WHERE org_id = ${orgId} AND ${isAfterCursor}`;
  async function listFirstIds(matches: RawBuilder<unknown>): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
      SELECT id FROM (${matches}) AS matches ORDER BY ${orderBy} LIMIT ${limit + 1}
    `.execute(db);
    return rows.map(row => row.id);
  }

  const allMatches = sql`${remainingRows} AND ${condition} AND ${searchCondition}`;
  if (!isIndexed) {
    return listFirstIds(allMatches);
  }
  // PostgreSQL assumes that matches are spread evenly along the index, and scans all of it when they
  // are absent or clustered at its end. So the scan is bounded, and the scalar subquery reads only
  // those rows' search texts. If that does not fill the page, OFFSET 0 makes the planner filter
  // before it sorts.
  const boundedScanIds = await listFirstIds(sql`
    SELECT * FROM (${remainingRows} ORDER BY ${orderBy} LIMIT ${MAX_INDEX_SCAN_ROWS}) AS ${tableName}
    WHERE ${condition} AND (SELECT ${searchCondition})
  `);
  return boundedScanIds.length > limit
    ? boundedScanIds
    : listFirstIds(sql`${allMatches} OFFSET 0`);
}

/** Returns up to `limit + 1` ids of each rank. */
async function listRankedIds<Item>(
  db: Database,
  list: FilteredList<Item>,
  { search, cursor = '', limit }: SearchPageQuery,
): Promise<[exactIds: string[], otherIds: string[]]> {
  if (!search) {
    return [[], await listSortedIds(db, list, { cursor, limit })];
  }
  const listMatchingIds = (
    textCondition: RawBuilder<boolean>,
    startCursor?: string,
  ): Promise<string[]> =>
    listSortedIds(
      db,
      list,
      { cursor: startCursor, limit },
      matchSearch(list.table, search, textCondition),
    );
  if (cursor !== '' && !cursor.startsWith(EXACT_CURSOR_PREFIX)) {
    return [[], await listMatchingIds(matchPartialText(search), cursor)];
  }
  return Promise.all([
    listMatchingIds(
      matchExactText(search),
      cursor.slice(EXACT_CURSOR_PREFIX.length),
    ),
    listMatchingIds(matchPartialText(search)),
  ]);
}

/** Returns one page of `list`. The items whose whole name, tag or serial is `query.search` come first. */
export async function listFilteredPage<Item extends { id: string }>(
  db: Database,
  list: FilteredList<Item>,
  query: SearchPageQuery,
): Promise<Page<Item>> {
  const { limit } = query;
  const [exactIds, otherIds] = await listRankedIds(db, list, query);
  const ids = [...exactIds, ...otherIds].slice(0, limit + 1);
  const items = await list.loadItems(ids);
  items.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  const page = createPage(items, limit, list.order.getSortKey);
  return page.next_cursor && exactIds.length >= limit
    ? { ...page, next_cursor: EXACT_CURSOR_PREFIX + page.next_cursor }
    : page;
}
