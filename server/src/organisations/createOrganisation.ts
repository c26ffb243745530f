import type { NewMember } from '@tabard/contract';
import { recordAuditEvent } from '../audit/adminWrite';
import { listChanges } from '../audit/describeWrite';
import { hashPassword } from '../auth/passwords';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { insertMember } from '../members/saveMember';

export interface NewOrganisation {
  name: string;
  timeZone: string;
  admin: Pick<NewMember, 'email' | 'display_name' | 'password'>;
}

/** Creates the organisation with its first admin and returns the organisation's id. */
export async function createOrganisation(
  { db, clock }: ServerContext,
  { name, timeZone, admin }: NewOrganisation,
): Promise<string> {
  const now = clock.now();
  const { password, ...adminFields } = admin;
  const passwordHash = await hashPassword(password);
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
    await insertMember(transaction, {
      ...adminFields,
      org_id: organisation.id,
      role: 'admin',
      password_hash: passwordHash,
      created_at: now,
    });
    await recordAuditEvent(
      { transaction, now, orgId: organisation.id, userId: null },
      'organisation.create',
      {
        result: null,
        subject: { type: 'organisation', id: organisation.id, name },
        changes: listChanges(null, { name, time_zone: timeZone }),
      },
    );
    return organisation.id;
  });
}
