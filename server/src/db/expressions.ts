import { sql, type RawBuilder } from 'kysely';

/** `column IN (ids)` with one array parameter. A statement takes at most 65,535 parameters. */
export function matchAnyId(
  column: string,
  ids: readonly string[],
): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(${ids}::uuid[])`;
}
