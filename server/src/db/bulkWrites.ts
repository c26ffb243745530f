import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { DatabaseTransaction, Tables } from './database';

// The rows travel as one JSON parameter, so a statement's text does not depend on their number.
// All rows of one call must have the same keys.

type Row<Table extends keyof Tables> = Partial<Selectable<Tables[Table]>>;

/** `rows` as a relation with the columns of `table`. */
export function selectRows(
  table: keyof Tables,
  rows: readonly object[],
): RawBuilder<unknown> {
  return sql`json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

export async function insertRows<Table extends keyof Tables>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const columns = sql.raw(Object.keys(rows[0]).join(', '));
  await sql`
    INSERT INTO ${sql.table(table)} (${columns}) SELECT ${columns} FROM ${selectRows(table, rows)}
  `.execute(transaction);
}

/** Finds each row by its `keyColumns`, and sets its other columns. */
export async function updateRows<Table extends keyof Tables>(
  transaction: DatabaseTransaction,
  table: Table,
  keyColumns: readonly (keyof Row<Table> & string)[],
  rows: readonly Row<Table>[],
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const assignments = Object.keys(rows[0])
    .filter(column => keyColumns.every(keyColumn => keyColumn !== column))
    .map(column => `${column} = new_row.${column}`);
  const conditions = keyColumns.map(
    column => `${table}.${column} = new_row.${column}`,
  );
  await sql`
    UPDATE ${sql.table(table)} SET ${sql.raw(assignments.join(', '))}
    FROM ${selectRows(table, rows)} AS new_row
    WHERE ${sql.raw(conditions.join(' AND '))}
  `.execute(transaction);
}
