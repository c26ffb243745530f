import type { LoginRequest, TokenPair } from '@tabard/contract';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import type { FailureLimit } from './failureLimits';
import { verifyPassword } from './passwords';
import {
  assertEnrollmentOpen,
  createSession,
  limitSignInRate,
} from './sessions';

interface VerifiedMember {
  user_id: string;
  password_hash: string;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'Wrong e-mail or password');
}

/** An account's failures count against its current `passwordHash`, so a reset ends the lockout. */
function getLoginLimits(
  email: string,
  passwordHash: string,
  clientAddress: string,
): FailureLimit[] {
  return [
    { key: `login:${email}:${passwordHash}:${clientAddress}`, maxFailures: 10 },
    { key: `login-account:${email}:${passwordHash}`, maxFailures: 100 },
    // A whole site signs in from one address, so this limit leaves room for its typing errors.
    { key: `login-address:${clientAddress}`, maxFailures: 2000 },
  ];
}

async function verifyCredentials(
  { agentDb, clock, failureLimiter }: ServerContext,
  { email, password, enrollment_id: enrollmentId = null }: LoginRequest,
  clientAddress: string,
): Promise<VerifiedMember> {
  const member = await agentDb
    .selectFrom('members')
    .select(['user_id', 'password_hash'])
    .where('email', '=', email)
    .where('is_erased', '=', false)
    .executeTakeFirst();
  const passwordHash = member?.password_hash;
  const limits = getLoginLimits(email, passwordHash ?? '', clientAddress);
  await failureLimiter.assertBelowLimits(limits);
  if (member) {
    const owner = { userId: member.user_id, enrollmentId };
    await limitSignInRate(agentDb, owner, clock.now());
  }
  const isPasswordCorrect = await verifyPassword(passwordHash, password);
  // Concurrent attempts all pass the first check, so the limit is checked again before answering.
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
  const { enrollment_id: enrollmentId = null } = request;
  return context.agentDb.transaction().execute(async transaction => {
    if (enrollmentId !== null) {
      await assertEnrollmentOpen(transaction, {
        id: enrollmentId,
        user_id: member.user_id,
      });
    }
    await lockActiveMember(transaction, member);
    const owner = { userId: member.user_id, enrollmentId };
    return createSession(transaction, owner, context.clock.now());
  });
}
