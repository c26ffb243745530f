import type { CodeValidation, EnrollmentCode } from '@tabard/contract';
import { sql } from 'kysely';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { selectCodeState } from './codeState';

const MAX_CODE_GUESSES = 20;

type EnteredCode = CodeValidation & Pick<EnrollmentCode, 'state'>;

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid', 'Code invalid or expired');
}

/**
 * Only a code that does not exist in the organisation counts as a guess, so that tablets that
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
      sql<boolean>`EXISTS (
        SELECT FROM enrollment_code_policies
        JOIN policies ON policies.id = enrollment_code_policies.policy_id
        WHERE enrollment_code_policies.code = enrollment_codes.code
          AND policies.location_interval_min IS NOT NULL
      )`.as('location_enabled'),
    ])
    .where('org_id', '=', session.orgId)
    .where('code', '=', code)
    .executeTakeFirst();
  const limits = [
    { key: `enrollment-code:${session.userId}`, maxFailures: MAX_CODE_GUESSES },
  ];
  // A guess is counted before the limit is checked, so that concurrent guesses cannot all pass.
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

export async function validateCode(
  context: ServerContext,
  session: Session,
  code: string,
): Promise<CodeValidation> {
  const enteredCode = await getEnteredCode(context, session, code);
  assertCodeActive(enteredCode);
  return enteredCode;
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
