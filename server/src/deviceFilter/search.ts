import { sql, type RawBuilder } from 'kysely';

// The `search_text` of a device is normalised, and has the form
//   [name] user e-mail [tag] model cost-centre / [hardware-serial] phone-number [serial]
// An asset has the part from its tag to its phone number.

export type SearchableTable = 'devices' | 'assets';

/** A shorter word occurs by chance in many serials and phone numbers. */
const MIN_IDENTIFIER_PART_LENGTH = 4;
/** The digits of a phone number that remain without its country code or trunk prefix. */
const SUBSCRIBER_DIGIT_COUNT = 9;

/** Normalisation removes LIKE's wildcards from `text`, with the other punctuation. */
function matchPattern(
  prefix: string,
  text: string,
  suffix: string,
): RawBuilder<boolean> {
  return sql`search_text LIKE ${sql.lit(prefix)} || normalize_search_text(${text}) || ${sql.lit(suffix)}`;
}

function isShort(text: string): boolean {
  return (
    text.replace(/[^\p{L}\p{N}]/gu, '').length < MIN_IDENTIFIER_PART_LENGTH
  );
}

/** `term` is a whole name, tag or serial. */
export function matchExactText(term: string): RawBuilder<boolean> {
  return matchPattern('%[', term, ']%');
}

/** Every word of `term` occurs in `search_text`, or `term` is one identifier that is written with spaces. */
function matchWords(term: string): RawBuilder<boolean> {
  const words = term.split(/\s+/);
  const wordConditions = words.map(word =>
    matchPattern('%', word, isShort(word) ? '%/%' : '%'),
  );
  const alternatives = [sql`(${sql.join(wordConditions, sql` AND `)})`];
  if (words.some(isShort) && !isShort(term)) {
    alternatives.push(matchPattern('%', term, '%'));
  }
  const digits = term.replace(/[\s()+./-]/g, '');
  if (/^\d+$/.test(digits) && digits.length > SUBSCRIBER_DIGIT_COUNT) {
    alternatives.push(
      matchPattern('%', digits.slice(-SUBSCRIBER_DIGIT_COUNT), '%'),
    );
  }
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

/** The matches of `term` apart from the exact ones. */
export function matchPartialText(term: string): RawBuilder<boolean> {
  return sql`${matchWords(term)} AND NOT ${matchExactText(term)}`;
}

function matchSearchText(term: string): RawBuilder<boolean> {
  return isShort(term)
    ? sql`(${matchWords(term)} OR ${matchExactText(term)})`
    : matchWords(term);
}

/** A condition on `table`. `textCondition` selects among the search texts. */
export function matchSearch(
  table: SearchableTable,
  term: string,
  textCondition = matchSearchText(term),
): RawBuilder<boolean> {
  const hasText =
    table === 'devices'
      ? sql`EXISTS (SELECT FROM device_search_texts WHERE device_id = devices.id AND ${textCondition})`
      : textCondition;
  // A term of punctuation alone normalises to nothing and would match every row, so it must occur in the name as typed.
  return sql`(${hasText} AND (normalize_search_text(${term}) <> '' OR strpos(${sql.table(table)}.name, ${term}) > 0))`;
}
