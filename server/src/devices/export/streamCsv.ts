import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { sql, type RawBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../../db/database';

const FETCH_ROW_COUNT = 500;

export interface CsvRow {
  cells: unknown[];
}

// Kysely's stream() is not used: pg-cursor never finishes closing once its connection is lost.
async function* fetchRecords(
  transaction: DatabaseTransaction,
  query: RawBuilder<CsvRow>,
): AsyncGenerator<unknown[]> {
  await sql`SET LOCAL jit = off`.execute(transaction);
  await sql`DECLARE csv_rows NO SCROLL CURSOR FOR ${query}`.execute(
    transaction,
  );
  const fetchStatement = sql<CsvRow>`FETCH ${sql.lit(FETCH_ROW_COUNT)} FROM csv_rows`;
  for (;;) {
    const { rows } = await fetchStatement.execute(transaction);
    if (rows.length === 0) {
      return;
    }
    yield* rows.map(row => row.cells);
  }
}

/** Fetches rows as fast as the stream is read. Destroying the stream releases the database connection. */
export function streamCsv(
  db: Database,
  headers: string[],
  query: RawBuilder<CsvRow>,
): Readable {
  const csvStream = stringify({
    columns: headers,
    header: true,
    bom: true,
    escape_formulas: true,
  });
  db.transaction()
    .execute(transaction =>
      pipeline(fetchRecords(transaction, query), csvStream),
    )
    .catch((error: Error) => csvStream.destroy(error));
  return csvStream;
}
