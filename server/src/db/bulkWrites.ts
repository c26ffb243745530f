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

/** Null when there is nothing to write. */
export type Write = RawBuilder<unknown> | null;

export function buildInsert<Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Write {
  if (rows[0] === undefined) {
    return null;
  }
  const columns = sql.raw(Object.keys(rows[0]).join(', '));
  return sql`INSERT INTO ${sql.table(table)} (${columns}) SELECT ${columns} FROM ${selectRows(table, rows)}`;
}

/** Finds each row by its `keyColumns`, and sets its other columns. */
export function buildUpdate<Table extends keyof Tables>(
  table: Table,
  keyColumns: readonly (keyof Row<Table> & string)[],
  rows: readonly Row<Table>[],
): Write {
  if (rows[0] === undefined) {
    return null;
  }
  const assignments = Object.keys(rows[0])
    .filter(column => keyColumns.every(keyColumn => keyColumn !== column))
    .map(column => `${column} = new_row.${column}`);
  const conditions = keyColumns.map(
    column => `${table}.${column} = new_row.${column}`,
  );
  return sql`
    UPDATE ${sql.table(table)} SET ${sql.raw(assignments.join(', '))}
    FROM ${selectRows(table, rows)} AS new_row
    WHERE ${sql.raw(conditions.join(' AND '))}
  `;
}

/** Runs `writes` as one statement, so they have no order and do not see each other's rows. */
export async function executeWrites(
  transaction: DatabaseTransaction,
  writes: Write[],
): Promise<void> {
  const clauses = writes
    .filter(write => write !== null)
    .map((write, index) => sql`${sql.raw(`write_${index}`)} AS (${write})`);
  if (clauses.length > 0) {
    await sql`WITH ${sql.join(clauses)} SELECT`.execute(transaction);
  }
}

export async function insertRows<Table extends keyof Tables>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  await buildInsert(table, rows)?.execute(transaction);
}

export async function updateRows<Table extends keyof Tables>(
  transaction: DatabaseTransaction,
  table: Table,
  keyColumns: readonly (keyof Row<Table> & string)[],
  rows: readonly Row<Table>[],
): Promise<void> {
  await buildUpdate(table, keyColumns, rows)?.execute(transaction);
}
