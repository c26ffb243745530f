import type { NewMember } from '@tabard/contract';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { insertMember } from '../members/insertMember';

export interface NewOrganisation {
  name: string;
  timeZone: string;
  admin: Pick<NewMember, 'email' | 'display_name' | 'password'>;
}

/** Creates the organisation with its first admin and returns the organisation's id. */
export function createOrganisation(
  { db, clock }: ServerContext,
  { name, timeZone, admin }: NewOrganisation,
): Promise<string> {
  const now = clock.now();
  return db.transaction().execute(async transaction => {
    const organisation = await transaction
      .insertInto('organisations')
      .values({ name, time_zone: timeZone, created_at: now })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(
            'conflict',
            `An organisation named "${name}" already exists`,
          ),
      );
    await insertMember(
      transaction,
      organisation.id,
      { ...admin, role: 'admin', is_active: true },
      now,
    );
    return organisation.id;
  });
}
