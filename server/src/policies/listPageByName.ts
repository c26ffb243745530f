import type { Page, PageQuery } from '@tabard/contract';
import { sql, type SelectQueryBuilder, type Simplify } from 'kysely';
import type { Tables } from '../db/database';
import { createPage, decodeCursor, nameCursorSchema } from '../http/pagination';

/** Returns one page of `query`, ordered by case-insensitive name and then by id. */
export async function listPageByName<
  Table extends keyof Tables,
  Row extends { id: string; name: string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Simplify<Row>>> {
  let pageQuery = query.orderBy(sql`lower(name), id`).limit(limit + 1);
  if (cursor !== undefined) {
    const [name, id] = decodeCursor(cursor, nameCursorSchema);
    pageQuery = pageQuery.where(
      sql<boolean>`(lower(name), id) > (lower(${name}), ${id})`,
    );
  }
  return createPage(await pageQuery.execute(), limit, row => [
    row.name,
    row.id,
  ]);
}
