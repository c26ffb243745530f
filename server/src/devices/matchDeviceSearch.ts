import { sql, type RawBuilder } from 'kysely';
import { matchSearchWords } from '../members/matchSearchWords';

/**
 * Every word of `term` must occur in the name, serial, asset tag or assigned user. A term of
 * punctuation alone normalises to nothing and would match the whole fleet, so it must occur
 * literally in the name.
 */
export function matchDeviceSearch(term: string): RawBuilder<boolean> {
  return sql`(
    devices.id IN (SELECT device_id FROM device_search_texts WHERE ${matchSearchWords(term)})
    AND (normalize_search_text(${term}) <> '' OR strpos(devices.name, ${term}) > 0)
  )`;
}
