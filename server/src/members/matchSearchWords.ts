import { sql, type RawBuilder } from 'kysely';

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
