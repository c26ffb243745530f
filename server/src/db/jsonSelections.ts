import { sql, type RawBuilder } from 'kysely';

/** The rows of `query` as a JSON array, in its order. */
export function selectJsonArray<Row>(
  query: RawBuilder<unknown>,
): RawBuilder<Row[]> {
  return sql`(SELECT coalesce(json_agg(json_row), '[]') FROM (${query}) AS json_row)`;
}

/** A time inside JSON, in the API's format. PostgreSQL's own has an offset and microseconds. */
export function selectIsoTime(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
