import type { LoginRequest, TokenPair } from '@tabard/contract';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { getAccount, logIn } from '../api/auth';
import {
  createAnonymousClient,
  createApiClient,
  type ApiClient,
} from '../api/client';
import { createCodeError, prepareEnrollment } from './enrollment';
import { revokeTokens } from './revokeTokens';
import { getServerHost } from './serverUrl';
import type { SessionRecord, SignedInRecord } from './sessionRecord';

export interface SignInRequest {
  /** As returned by `buildServerUrlSchema`. */
  serverUrl: string;
  email: string;
  password: string;
  /** Null for an administrator's sign-in, and to sign in again on an enrolled tablet. */
  code: string | null;
}

async function requestTokens(
  client: ApiClient,
  request: LoginRequest,
): Promise<TokenPair> {
  try {
    return await logIn(client, request);
  } catch (error) {
    if (request.enrollment_id && hasErrorCode(error, 'not_found')) {
      throw createCodeError(
        'This tablet is enrolled to someone else. Enter an enrollment code to take it over.',
      );
    }
    throw error;
  }
}

/** Stores nothing. Rejects with `ApiError`. */
export async function authenticateMember(
  { serverUrl, email, password, code }: SignInRequest,
  currentRecord: SessionRecord | null,
  timeoutMs: number,
): Promise<SignedInRecord> {
  if (currentRecord?.enrollmentId && currentRecord.serverUrl !== serverUrl) {
    throw new ApiError(
      'conflict',
      `This tablet is enrolled with ${getServerHost(currentRecord.serverUrl)}.`,
    );
  }
  const enrollmentId = currentRecord?.enrollmentId ?? null;
  const tokens = await requestTokens(
    createAnonymousClient({ serverUrl, timeoutMs }),
    {
      email,
      password,
      enrollment_id: code ? null : enrollmentId,
    },
  );
  try {
    const api = createApiClient({ serverUrl, timeoutMs, tokens });
    const account = await getAccount(api);
    if (!code && enrollmentId === null && account.role !== 'admin') {
      throw createCodeError(
        'Enter the enrollment code from your IT administrator.',
      );
    }
    const pendingEnrollment = code ? await prepareEnrollment(api, code) : null;
    return {
      serverUrl,
      enrollmentId,
      login: { tokens, account, pendingEnrollment },
    };
  } catch (error) {
    revokeTokens(serverUrl, tokens, timeoutMs);
    throw error;
  }
}
