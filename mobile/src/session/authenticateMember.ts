import type { Account } from '@tabard/contract';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { getAccount, logIn, logOut } from '../api/auth';
import {
  createAnonymousClient,
  createApiClient,
  type ApiClient,
  type SessionTokens,
} from '../api/client';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { createCodeError, prepareEnrollment } from './enrollment';
import { getServerHost } from './serverUrl';
import type { SessionRecord, SignedInRecord } from './sessionRecord';

export interface SignInRequest {
  /** As returned by `buildServerUrlSchema`. */
  serverUrl: string;
  email: string;
  password: string;
  /** An administrator needs none. It is not used when the tablet is already enrolled to this member. */
  code: string | null;
}

interface IssuedTokens {
  tokens: SessionTokens;
  isBoundToEnrollment: boolean;
}

/** Resumes `enrollmentId` when it is this member's, because enrolling again would erase their inbox and installs. */
async function requestTokens(
  client: ApiClient,
  { email, password, code }: SignInRequest,
  enrollmentId: string | null,
): Promise<IssuedTokens> {
  try {
    const request = { email, password, enrollment_id: enrollmentId };
    const tokens = await logIn(client, request);
    return { tokens, isBoundToEnrollment: enrollmentId !== null };
  } catch (error) {
    const isAnotherMember =
      enrollmentId !== null && hasErrorCode(error, 'not_found');
    if (code && (isAnotherMember || hasErrorCode(error, 'enrollment_closed'))) {
      const tokens = await logIn(client, { email, password });
      return { tokens, isBoundToEnrollment: false };
    }
    throw isAnotherMember
      ? createCodeError(
          'This tablet is enrolled to someone else. Enter an enrollment code to take it over.',
        )
      : error;
  }
}

function assertConsoleAccess(account: Account): void {
  if (account.role !== 'admin') {
    throw createCodeError(
      'Enter the enrollment code from your IT administrator.',
    );
  }
}

/** Stores nothing. Rejects with `ApiError`, whose code is `cancelled` when `isCancelled` returns true at the end. */
export async function authenticateMember(
  request: SignInRequest,
  currentRecord: SessionRecord | null,
  { buildConfig, inventoryCollector }: Services,
  isCancelled: () => boolean,
): Promise<SignedInRecord> {
  const { serverUrl, code } = request;
  if (currentRecord?.enrollmentId && currentRecord.serverUrl !== serverUrl) {
    throw new ApiError(
      'conflict',
      `This tablet is enrolled with ${getServerHost(currentRecord.serverUrl)}.`,
    );
  }
  const enrollmentId = currentRecord?.enrollmentId ?? null;
  const clientOptions = { serverUrl, timeoutMs: buildConfig.requestTimeoutMs };
  const { tokens, isBoundToEnrollment } = await requestTokens(
    createAnonymousClient(clientOptions),
    request,
    enrollmentId,
  );
  const api = createApiClient({ ...clientOptions, tokens });
  try {
    const account = await getAccount(api);
    if (!isBoundToEnrollment && !code) {
      assertConsoleAccess(account);
    }
    const pendingEnrollment =
      !isBoundToEnrollment && code
        ? await prepareEnrollment(api, inventoryCollector, code)
        : null;
    if (isCancelled()) {
      throw new ApiError('cancelled', 'The sign-in was cancelled.');
    }
    return {
      serverUrl,
      enrollmentId,
      login: { tokens, account, pendingEnrollment },
    };
  } catch (error) {
    // One attempt is enough, because `tokens` were never stored.
    logOut(api).catch(logError);
    throw error;
  }
}
