import type {
  CodeValidation,
  CodeValidationRequest,
  EnrollmentCode,
} from '@tabard/contract';
import { sql } from 'kysely';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../db/database';
import { setDeviceGroup } from '../groups/groupAssignments';
import { ApiError } from '../http/ApiError';
import { selectCodeState } from './codes';

const MAX_FAILED_CODE_ATTEMPTS = 20;

type EnteredCode = Pick<CodeValidation, 'organisation_name'> &
  Pick<EnrollmentCode, 'state'>;

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid', 'Code invalid or expired');
}

/**
 * Only a code that does not exist in the organisation counts as a failure, so that tablets that
 * share an account are not locked out when their code is used up.
 */
export async function getEnteredCode(
  { db, clock, failureLimiter }: ServerContext,
  session: Session,
  code: string,
): Promise<EnteredCode> {
  const enteredCode = await db
    .selectFrom('enrollment_codes')
    .innerJoin('organisations', 'organisations.id', 'enrollment_codes.org_id')
    .select([
      selectCodeState(clock.now()).as('state'),
      'organisations.name as organisation_name',
    ])
    .where('org_id', '=', session.orgId)
    .where('code', '=', code)
    .executeTakeFirst();
  const limits = [
    {
      key: `enrollment-code:${session.userId}`,
      maxFailures: MAX_FAILED_CODE_ATTEMPTS,
    },
  ];
  // A failure is counted before the limit is checked, so that concurrent attempts cannot all pass.
  if (!enteredCode) {
    await failureLimiter.recordFailure(limits);
  }
  await failureLimiter.assertBelowLimits(limits);
  if (!enteredCode) {
    throw createInvalidCodeError();
  }
  return enteredCode;
}

export function assertCodeActive({ state }: EnteredCode): void {
  if (state !== 'active') {
    throw createInvalidCodeError();
  }
}

/** Whether any policy that the tablet will have after enrolling with `code` enables location. */
async function isLocationEnabled(
  db: Database,
  orgId: string,
  { code, serial = '' }: CodeValidationRequest,
): Promise<boolean> {
  const { rows } = await sql`
    WITH device AS (SELECT id AS device_id FROM devices WHERE org_id = ${orgId} AND upper(serial) = upper(${serial}))
    SELECT FROM policies WHERE location_interval_min IS NOT NULL AND id IN (
      SELECT policy_id FROM enrollment_code_policies WHERE code = ${code}
      UNION ALL
      SELECT policy_id FROM policy_assignments JOIN device USING (device_id)
      UNION ALL
      SELECT policy_id FROM policy_scopes WHERE org_id = ${orgId} AND (group_id IS NULL OR group_id = coalesce(
        (SELECT group_id FROM enrollment_codes WHERE code = ${code}),
        (SELECT group_id FROM group_assignments JOIN device USING (device_id))
      ))
    )
  `.execute(db);
  return rows.length > 0;
}

export async function validateCode(
  context: ServerContext,
  session: Session,
  request: CodeValidationRequest,
): Promise<CodeValidation> {
  const enteredCode = await getEnteredCode(context, session, request.code);
  assertCodeActive(enteredCode);
  return {
    organisation_name: enteredCode.organisation_name,
    location_enabled: await isLocationEnabled(
      context.db,
      session.orgId,
      request,
    ),
  };
}

/** A code without a group leaves the device in its own. The admin who created `code` is the actor. */
export async function assignCodeGroup(
  transaction: DatabaseTransaction,
  deviceId: string,
  code: string,
  now: Date,
): Promise<void> {
  const { group_id, created_by } = await transaction
    .selectFrom('enrollment_codes')
    .select(['group_id', 'created_by'])
    .where('code', '=', code)
    .executeTakeFirstOrThrow();
  if (group_id !== null) {
    await setDeviceGroup(
      { transaction, userId: created_by, now },
      [deviceId],
      group_id,
    );
  }
}

/**
 * Must be the last statement of its transaction: every other enrollment on `code` waits for this
 * row lock until the commit.
 */
export async function consumeCode(
  transaction: DatabaseTransaction,
  code: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('enrollment_codes')
    .set({ used: sql`used + 1` })
    .where('code', '=', code)
    .where(selectCodeState(now), '=', 'active')
    .returning('code')
    .executeTakeFirstOrThrow(() => createInvalidCodeError());
}
