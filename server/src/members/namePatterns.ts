import { sql } from 'kysely';
import type { AdminWrite } from '../audit/adminWrite';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

// The patterns are PostgreSQL's regular expressions, for matching without regard to case.

export const ERASED_NAME = 'Erased member';

/** Kana, Han and Hangul, in which a name has no space inside or around it. */
const CJK_RANGES = String.raw`\u3040-\u9FFF\uAC00-\uD7AF`;
const WORD_CHARACTER = String.raw`[^\W${CJK_RANGES}]`;
const WORD_BOUNDARY = `(?:(?<!${WORD_CHARACTER})|(?!${WORD_CHARACTER}))`;
const FULL_NAME_OR_ADDRESS = `[ @]|[${CJK_RANGES}]{3}`;

/** In a `device_events` row, the member who had the device before that event. */
export const PREVIOUS_USER_ID = sql`(
  SELECT actor_user_id FROM device_events AS earlier
  WHERE earlier.device_id = device_events.device_id AND earlier.id < device_events.id AND earlier.type = 'enrolled'
  ORDER BY earlier.id DESC LIMIT 1
)`;

export function buildAlternation(texts: readonly string[]): string {
  return texts
    .map(text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('|');
}

/**
 * The member's addresses and full names that no other member has. These mean the member wherever they occur.
 * The current address is always among them, because an empty pattern would match every text.
 */
export async function listUniqueNames(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT email AS name FROM members WHERE user_id = ${userId}
    UNION
    SELECT name FROM members AS erased, unnest(former_names || display_name) AS name
    WHERE user_id = ${userId} AND name ~ ${FULL_NAME_OR_ADDRESS} AND NOT EXISTS (
      SELECT FROM members
      WHERE org_id = erased.org_id AND user_id <> erased.user_id AND lower(name) IN (lower(display_name), email)
    )
  `.execute(transaction);
  return rows.map(row => row.name);
}

/** Every name and address that the member has had. Those from before `former_names` are only in their devices' history. */
export async function listAllNames(
  transaction: DatabaseTransaction,
  userId: string,
  deviceIds: readonly string[],
): Promise<string[]> {
  const deviceCondition = matchAnyId('device_id', deviceIds);
  const { rows } = await sql<{ name: string }>`
    SELECT unnest(former_names || display_name || email) AS name FROM members WHERE user_id = ${userId}
    UNION
    SELECT subject FROM device_events WHERE ${deviceCondition} AND type = 'enrolled' AND actor_user_id = ${userId}
    UNION
    SELECT old_value FROM device_events
    WHERE ${deviceCondition} AND field = 'assigned_user' AND ${PREVIOUS_USER_ID} = ${userId}
  `.execute(transaction);
  return rows.map(row => row.name);
}

/** Matches `names` as whole words, but not as the start or end of another member's longer name or address. */
export async function buildNamePattern(
  { transaction, orgId }: AdminWrite,
  names: readonly string[],
): Promise<string> {
  const erasedNames = `(?:${buildAlternation(names)})`;
  const { rows } = await sql<{ name: string }>`
    SELECT DISTINCT name FROM members, unnest(former_names || display_name || email) AS name
    WHERE org_id = ${orgId} AND name ~* ${WORD_BOUNDARY + erasedNames + WORD_BOUNDARY} AND name !~* ${`^${erasedNames}$`}
  `.execute(transaction);
  const keptNames = `(?:${buildAlternation([ERASED_NAME, ...rows.map(row => row.name)])})`;
  return `${WORD_BOUNDARY}(?!${keptNames}${WORD_BOUNDARY})${erasedNames}(?<!${WORD_BOUNDARY}${keptNames})${WORD_BOUNDARY}`;
}
