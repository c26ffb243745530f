import type { Account } from '@tabard/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { OperatorError } from '../OperatorError';

export type Organisation = Account['organisation'];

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
