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
  order: SortOrder;
  loadItems(ids: string[]): Promise<Item[]>;
}

interface SearchPageQuery extends PageQuery {
  search?: string;
}

interface SortKey {
  id: string;
  value: string;
}

/** Returns up to `limit + 1` keys. Nothing else is selected, so that sorting a whole fleet moves narrow rows. */
async function listSortedKeys<Item>(
  db: Database,
  { table, orgId, condition, order }: FilteredList<Item>,
  { cursor, limit }: PageQuery,
  searchCondition = sql<boolean>`true`,
): Promise<SortKey[]> {
  const { column, orderBy, isIndexed, matchRowsAfter } = order;
  const tableName = sql.table(table);
  const isAfterCursor = cursor ? matchRowsAfter(cursor) : sql`true`;
  const remainingRows = sql`SELECT * FROM ${tableName} WHERE org_id = ${orgId} AND ${isAfterCursor}`;
  async function listFirstKeys(
    matches: RawBuilder<unknown>,
  ): Promise<SortKey[]> {
    const { rows } = await sql<SortKey>`
      SELECT id, ${sql.ref(column)} AS value FROM (${matches}) AS matches ORDER BY ${orderBy} LIMIT ${limit + 1}
    `.execute(db);
    return rows;
  }

  const allMatches = sql`${remainingRows} AND ${condition} AND ${searchCondition}`;
  if (!isIndexed) {
    return listFirstKeys(allMatches);
  }
  // PostgreSQL assumes that matches are spread evenly along the index, and scans all of it when they
  // are absent or clustered at its end. So the scan is bounded, and the scalar subquery reads only
  // those rows' search texts. If that does not fill the page, OFFSET 0 makes the planner filter
  // before it sorts.
  const boundedScanKeys = await listFirstKeys(sql`
    SELECT * FROM (${remainingRows} ORDER BY ${orderBy} LIMIT ${MAX_INDEX_SCAN_ROWS}) AS ${tableName}
    WHERE ${condition} AND (SELECT ${searchCondition})
  `);
  return boundedScanKeys.length > limit
    ? boundedScanKeys
    : listFirstKeys(sql`${allMatches} OFFSET 0`);
}

/** Returns up to `limit + 1` keys of each rank. */
async function listRankedKeys<Item>(
  db: Database,
  list: FilteredList<Item>,
  { search, cursor = '', limit }: SearchPageQuery,
): Promise<[exactKeys: SortKey[], otherKeys: SortKey[]]> {
  if (!search) {
    return [[], await listSortedKeys(db, list, { cursor, limit })];
  }
  const listMatchingKeys = (
    textCondition: RawBuilder<boolean>,
    startCursor?: string,
  ): Promise<SortKey[]> =>
    listSortedKeys(
      db,
      list,
      { cursor: startCursor, limit },
      matchSearch(list.table, search, textCondition),
    );
  if (cursor !== '' && !cursor.startsWith(EXACT_CURSOR_PREFIX)) {
    return [[], await listMatchingKeys(matchPartialText(search), cursor)];
  }
  return Promise.all([
    listMatchingKeys(
      matchExactText(search),
      cursor.slice(EXACT_CURSOR_PREFIX.length),
    ),
    listMatchingKeys(matchPartialText(search)),
  ]);
}

/** Returns one page of `list`. The items whose whole name, tag or serial is `query.search` come first. */
export async function listFilteredPage<Item extends { id: string }>(
  db: Database,
  list: FilteredList<Item>,
  query: SearchPageQuery,
): Promise<Page<Item>> {
  const { limit } = query;
  const [exactKeys, otherKeys] = await listRankedKeys(db, list, query);
  // The cursor comes from the keys, because a row can change before `loadItems` reads it.
  const page = createPage([...exactKeys, ...otherKeys], limit, key => [
    key.value,
    key.id,
  ]);
  const ids = page.items.map(key => key.id);
  const items = await list.loadItems(ids);
  items.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  const cursorPrefix = exactKeys.length >= limit ? EXACT_CURSOR_PREFIX : '';
  return {
    items,
    next_cursor: page.next_cursor && cursorPrefix + page.next_cursor,
  };
}
