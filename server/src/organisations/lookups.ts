import type { Account } from '@tabard/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { OperatorError } from '../OperatorError';

type Organisation = Account['organisation'];

export function getOrganisationByName(
  db: Database,
  name: string,
): Promise<Organisation> {
  return db
    .selectFrom('organisations')
    .select(['id', 'name', 'time_zone'])
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .executeTakeFirstOrThrow(
      () => new OperatorError(`No organisation is named "${name}"`),
    );
}

/**
 * Returns PostgreSQL's spelling of `name`. Only UTC and Area/Location names qualify, because
 * AT TIME ZONE reads a name such as CET as a fixed offset without daylight saving time.
 */
export async function resolveTimeZone(
  db: Database,
  name: string,
): Promise<string> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pg_timezone_names
    WHERE lower(name) = lower(${name}) AND name ~ '^(UTC$|[A-Z][A-Za-z]+/)'
  `.execute(db);
  const [timeZone] = rows;
  if (!timeZone) {
    throw new OperatorError(
      `--time-zone must be UTC or an IANA name such as Europe/Berlin, got "${name}"`,
    );
  }
  return timeZone.name;
}
