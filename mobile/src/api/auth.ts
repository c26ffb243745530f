import {
  accountSchema,
  tokenPairSchema,
  type Account,
  type LoginRequest,
  type PasswordChange,
  type TokenPair,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function logIn(
  api: ApiClient,
  request: LoginRequest,
): Promise<TokenPair> {
  const response = await api.post('/auth/login', request);
  return parseBody(tokenPairSchema, response);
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
