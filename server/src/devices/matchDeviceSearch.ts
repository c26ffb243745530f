import { sql, type RawBuilder } from 'kysely';

/**
 * Every word of `term` must occur in the name, serial, asset tag or assigned user.
 * Normalisation removes punctuation, LIKE's wildcards included. A term that it leaves empty would
 * match the whole fleet, so such a term must occur literally in the name.
 */
export function matchDeviceSearch(term: string): RawBuilder<boolean> {
  const wordConditions = term
    .split(/\s+/)
    .map(
      word =>
        sql`search_text LIKE '%' || normalize_search_text(${word}) || '%'`,
    );
  return sql`(
    devices.id IN (SELECT device_id FROM device_search_texts WHERE ${sql.join(wordConditions, sql` AND `)})
    AND (normalize_search_text(${term}) <> '' OR strpos(devices.name, ${term}) > 0)
  )`;
}
