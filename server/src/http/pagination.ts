import { idSchema, rawTextSchema, type Page } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { createInvalidInputError } from './ApiError';

/** The sort key of a list that is ordered by a name and then by id. */
export const nameCursorSchema = z.tuple([rawTextSchema, idSchema]);

/** Returns the sort key of the previous page's last row. */
export function decodeCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey {
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createInvalidInputError({
      cursor: 'Use the next_cursor of the previous page',
    });
  }
}

/** Matches the rows that follow `cursor` in a list that descends by the identity `column`. */
export function matchOlderRows(
  column: string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  return cursor
    ? sql`${sql.ref(column)} < ${decodeCursor(cursor, z.int())}`
    : sql`true`;
}

/** Query `limit + 1` rows: the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, next_cursor: null };
  }
  return {
    items,
    next_cursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString(
      'base64url',
    ),
  };
}
