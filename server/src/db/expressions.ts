import type { MemberReference } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';

/** `column IN (ids)` with one array parameter. A statement takes at most 65,535 parameters. */
export function matchAnyId(
  column: string,
  ids: readonly string[],
): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(${ids}::uuid[])`;
}

/** Every word of `term` occurs in `search_text`. Normalisation removes LIKE's wildcards with the other punctuation. */
export function matchSearchWords(term: string): RawBuilder<boolean> {
  const wordConditions = term
    .split(/\s+/)
    .map(
      word =>
        sql`search_text LIKE '%' || normalize_search_text(${word}) || '%'`,
    );
  return sql`(${sql.join(wordConditions, sql` AND `)})`;
}

/** A JSON subquery for the member that `userIdColumn` of the enclosing query names. A null column gives null. */
export function selectMemberReference(
  userIdColumn: `${string}.${string}`,
): RawBuilder<MemberReference> {
  return sql`(
    SELECT json_build_object('user_id', user_id, 'display_name', display_name)
    FROM members WHERE members.user_id = ${sql.ref(userIdColumn)}
  )`;
}

/** The entry of `labels` for the text of `column`. */
export function selectLabel(
  column: string,
  labels: Record<string, string>,
): RawBuilder<string | null> {
  return sql`${JSON.stringify(labels)}::jsonb ->> ${sql.ref(column)}::text`;
}

/** A form that spreadsheets read as a date and time. */
export function selectLocalTime(
  column: string,
  timeZone: string,
): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE ${timeZone}, 'YYYY-MM-DD HH24:MI')`;
}
