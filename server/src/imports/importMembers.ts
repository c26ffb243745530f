import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { isConstraintViolation } from '../db/isConstraintViolation';
import { lockDevices } from '../deviceState/locks';
import { assertActiveAdminExists, lockMembership } from '../members/lastAdmin';
import { OperatorError } from '../OperatorError';
import {
  generatePasswords,
  type MemberWithPassword,
} from './generatePasswords';
import type { ImportRequest } from './ImportRequest';
import {
  planMemberImport,
  type MemberFields,
  type MemberImportPlan,
} from './planMemberImport';
import { writePasswordFile } from './writePasswordFile';

async function insertMembers(
  transaction: DatabaseTransaction,
  orgId: string,
  members: readonly MemberWithPassword[],
  now: Date,
): Promise<void> {
  const rows = members.map(({ password, ...columns }) => columns);
  try {
    await sql`
      INSERT INTO members (org_id, email, display_name, role, password_hash, created_at)
      SELECT ${orgId}, email, display_name, role, password_hash, ${now}
      FROM json_populate_recordset(NULL::members, ${JSON.stringify(rows)})
    `.execute(transaction);
  } catch (error) {
    throw isConstraintViolation(error, 'members_email_key')
      ? new OperatorError(
          'Nothing was imported, because one of the new members was added meanwhile. Run the import again',
        )
      : error;
  }
}

/** Renaming locks each member's devices in turn. Locking them all in id order first prevents a deadlock. */
async function lockMembersWithDevices(
  transaction: DatabaseTransaction,
  emails: readonly string[],
): Promise<void> {
  const members = await transaction
    .selectFrom('members')
    .select('user_id')
    .where(sql<boolean>`email = ANY(${emails}::text[])`)
    .forNoKeyUpdate()
    .execute();
  const userIds = members.map(member => member.user_id);
  const devices = await transaction
    .selectFrom('devices')
    .select('id')
    .where(matchAnyId('user_id', userIds))
    .execute();
  await lockDevices(
    transaction,
    devices.map(device => device.id),
  );
}

async function updateMembers(
  transaction: DatabaseTransaction,
  orgId: string,
  updates: readonly MemberFields[],
): Promise<void> {
  await lockMembersWithDevices(
    transaction,
    updates.map(update => update.email),
  );
  await sql`
    UPDATE members SET display_name = updates.display_name, role = updates.role
    FROM json_populate_recordset(NULL::members, ${JSON.stringify(updates)}) AS updates
    WHERE members.org_id = ${orgId} AND members.email = updates.email
  `.execute(transaction);
}

/** Adds new members and updates the name and role of existing ones, for all rows or none. */
export async function importMembers(
  { db, clock }: ServerContext,
  { organisation, csvBytes, isDryRun, reportProgress }: ImportRequest,
  passwordFilePath: string,
): Promise<MemberImportPlan> {
  reportProgress('Checking rows');
  const plan = await planMemberImport(db, organisation.id, csvBytes);
  if (isDryRun) {
    return plan;
  }

  const newMembers = await generatePasswords(plan.additions, reportProgress);
  reportProgress('Saving members');
  await db.transaction().execute(async transaction => {
    await lockMembership(transaction, organisation.id);
    await insertMembers(transaction, organisation.id, newMembers, clock.now());
    await updateMembers(transaction, organisation.id, plan.updates);
    await assertActiveAdminExists(transaction, organisation.id);
    // The file is written before the commit, so that no member exists whose password is lost.
    if (newMembers.length > 0) {
      await writePasswordFile(passwordFilePath, newMembers);
    }
  });
  return plan;
}
