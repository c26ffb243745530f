import type { Page, PageQuery } from '@tabard/contract';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type Simplify,
} from 'kysely';
import {
  createPage,
  decodeCursor,
  matchOlderRows,
  nameCursorSchema,
} from '../http/pagination';
import type { Tables } from './database';

export interface SortOrder {
  /** A cursor holds this column's value and the id. */
  column: string;
  orderBy: RawBuilder<unknown>;
  isIndexed: boolean;
  matchRowsAfter(cursor: string): RawBuilder<boolean>;
}

export const NAME_ORDER: SortOrder = {
  column: 'name',
  orderBy: sql`name COLLATE natural_order, id`,
  isIndexed: true,
  matchRowsAfter(cursor) {
    const [name, id] = decodeCursor(cursor, nameCursorSchema);
    return sql`(name COLLATE natural_order, id) > (${name}, ${id})`;
  },
};

/** Returns one page of `query`, in descending order of its identity `column`. */
export async function listPageNewestFirst<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  column: keyof Simplify<Row> & ('id' | 'sequence_number'),
  { cursor, limit }: PageQuery,
): Promise<Page<Simplify<Row>>> {
  const rows = await query
    .where(matchOlderRows(column, cursor))
    .orderBy(sql.ref(column), 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, row => row[column]);
}

/** Returns one page of `query`, in `NAME_ORDER`. */
export async function listPageByName<
  Table extends keyof Tables,
  Row extends { id: string; name: string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Simplify<Row>>> {
  const { orderBy, matchRowsAfter } = NAME_ORDER;
  const remainingRows =
    cursor === undefined ? query : query.where(matchRowsAfter(cursor));
  const rows = await remainingRows
    .orderBy(orderBy)
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, row => [row.name, row.id]);
}
