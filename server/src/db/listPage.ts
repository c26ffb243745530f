import type { Page, PageQuery } from '@tabard/contract';
import { sql, type SelectQueryBuilder, type Simplify } from 'kysely';
import {
  createPage,
  decodeCursor,
  matchOlderRows,
  nameCursorSchema,
} from '../http/pagination';
import type { Tables } from './database';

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

/** Returns one page of `query`, ordered by name in the `natural_order` collation and then by id. */
export async function listPageByName<
  Table extends keyof Tables,
  Row extends { id: string; name: string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Simplify<Row>>> {
  let pageQuery = query
    .orderBy(sql`name COLLATE natural_order, id`)
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [name, id] = decodeCursor(cursor, nameCursorSchema);
    pageQuery = pageQuery.where(
      sql<boolean>`(name COLLATE natural_order, id) > (${name}, ${id})`,
    );
  }
  return createPage(await pageQuery.execute(), limit, row => [
    row.name,
    row.id,
  ]);
}
