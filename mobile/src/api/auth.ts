import {
  accountSchema,
  type Account,
  type LoginRequest,
  type PasswordChange,
} from '@tabard/contract';
import { parseTokens, type ApiClient, type SessionTokens } from './client';
import { assertNoContent, parseBody } from './responses';

export async function logIn(
  api: ApiClient,
  request: LoginRequest,
): Promise<SessionTokens> {
  const response = await api.post('/auth/login', request);
  return parseTokens(response);
}

export async function logOut(api: ApiClient): Promise<void> {
  const response = await api.post('/auth/logout');
  assertNoContent(response);
}

export async function getAccount(api: ApiClient): Promise<Account> {
  const response = await api.get('/me');
  return parseBody(accountSchema, response);
}

export async function changePassword(
  api: ApiClient,
  change: PasswordChange,
): Promise<void> {
  const response = await api.put('/me/password', change);
  assertNoContent(response);
}
