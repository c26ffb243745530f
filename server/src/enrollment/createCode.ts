import { randomInt } from 'node:crypto';
import {
  ENROLLMENT_CODE_LENGTH,
  type EnrollmentCode,
  type NewEnrollmentCode,
} from '@tabard/contract';
import type { Insertable } from 'kysely';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { DatabaseTransaction, Tables } from '../db/database';
import { lockAssignments } from '../deviceState/locks';
import { createInvalidInputError } from '../http/ApiError';
import { listPolicyNames } from '../policies/assignments';
import { getCode } from './listCodes';

/** Omits 0, O, 1, I and L, which are misread as each other. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateCode(): string {
  return Array.from({ length: ENROLLMENT_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Generates another code when the first collides with an existing one. */
async function insertCode(
  transaction: DatabaseTransaction,
  columns: Omit<Insertable<Tables['enrollment_codes']>, 'code'>,
): Promise<string> {
  const row = await transaction
    .insertInto('enrollment_codes')
    .values({ ...columns, code: generateCode() })
    .onConflict(conflict => conflict.doNothing())
    .returning('code')
    .executeTakeFirst();
  return row?.code ?? insertCode(transaction, columns);
}

export async function createCode(
  context: ServerContext,
  session: Pick<Session, 'orgId' | 'userId'>,
  input: NewEnrollmentCode,
): Promise<EnrollmentCode> {
  const now = context.clock.now();
  const expiresAt = new Date(input.expires_at);
  if (expiresAt <= now) {
    throw createInvalidInputError({
      expires_at: 'Choose a time in the future',
    });
  }
  const policyIds = [...new Set(input.policy_ids)];
  const newCode = await context.db.transaction().execute(async transaction => {
    await lockAssignments(transaction, session.orgId, 'shared');
    await listPolicyNames(transaction, session.orgId, policyIds);
    const code = await insertCode(transaction, {
      org_id: session.orgId,
      expires_at: expiresAt,
      max_uses: input.max_uses,
      created_by: session.userId,
      created_at: now,
    });
    if (policyIds.length > 0) {
      await transaction
        .insertInto('enrollment_code_policies')
        .values(
          policyIds.map((policyId, index) => ({
            code,
            policy_id: policyId,
            policy_index: index,
          })),
        )
        .execute();
    }
    return code;
  });
  return getCode(context, session.orgId, newCode);
}
