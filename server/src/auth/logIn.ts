import type { LoginRequest, TokenPair } from '@tabard/contract';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { assertEnrollmentOpen } from '../enrollment/assertEnrollmentOpen';
import { ApiError } from '../http/ApiError';
import type { FailureLimit } from './failureLimits';
import { verifyPassword } from './passwords';
import { createTokenPair, getExpiryColumns, hashToken } from './tokens';

interface VerifiedMember {
  user_id: string;
  password_hash: string;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'Wrong e-mail or password');
}

function getLoginLimits(email: string, clientAddress: string): FailureLimit[] {
  return [
    { key: `login:${email}:${clientAddress}`, maxFailures: 10 },
    { key: `login-account:${email}`, maxFailures: 100 },
    // A whole site signs in from one address, so this limit leaves room for its typing errors.
    { key: `login-address:${clientAddress}`, maxFailures: 2000 },
  ];
}

async function verifyCredentials(
  { db, failureLimiter }: ServerContext,
  { email, password }: LoginRequest,
  clientAddress: string,
): Promise<VerifiedMember> {
  const limits = getLoginLimits(email, clientAddress);
  await failureLimiter.assertBelowLimits(limits);
  const member = await db
    .selectFrom('members')
    .select(['user_id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(
    member?.password_hash,
    password,
  );
  // Concurrent guesses all pass the first check, so the limit is checked again before answering.
  await failureLimiter.assertBelowLimits(limits);
  if (!member || !isPasswordCorrect) {
    await failureLimiter.recordFailure(limits);
    throw createInvalidCredentialsError();
  }
  return member;
}

/** A concurrent deactivation or password reset waits for this lock and then revokes the new session. */
async function lockActiveMember(
  transaction: DatabaseTransaction,
  member: VerifiedMember,
): Promise<void> {
  await transaction
    .selectFrom('members')
    .select('user_id')
    .where('user_id', '=', member.user_id)
    .where('password_hash', '=', member.password_hash)
    .where('is_active', '=', true)
    .forShare()
    .executeTakeFirstOrThrow(() => createInvalidCredentialsError());
}

export async function logIn(
  context: ServerContext,
  request: LoginRequest,
  clientAddress: string,
): Promise<TokenPair> {
  const member = await verifyCredentials(context, request, clientAddress);
  const tokens = createTokenPair();
  await context.db.transaction().execute(async transaction => {
    if (request.enrollment_id) {
      await assertEnrollmentOpen(transaction, {
        id: request.enrollment_id,
        user_id: member.user_id,
      });
    }
    await lockActiveMember(transaction, member);
    await transaction
      .insertInto('sessions')
      .values({
        user_id: member.user_id,
        enrollment_id: request.enrollment_id,
        access_token_hash: hashToken(tokens.access_token),
        refresh_token_hash: hashToken(tokens.refresh_token),
        ...getExpiryColumns(context.clock.now()),
      })
      .execute();
  });
  return tokens;
}
