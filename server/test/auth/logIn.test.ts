import { expect, it } from 'vitest';
import { createMemberClient, generateCredentials } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';

async function repeatLogin(client, credentials, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await client.post('/auth/login', credentials);
  }
}

it('returns an access token for one hour and a refresh token', async () => {
  const { adminClient, anonymousClient } = await createTestServer();

  const response = await anonymousClient.post(
    '/auth/login',
    adminClient.credentials,
  );

  expect(response.data).toEqual({
    access_token: expect.any(String),
    refresh_token: expect.any(String),
    expires_in: 3600,
  });
});

it('ignores case and surrounding spaces in the e-mail address', async () => {
  const { adminClient, anonymousClient } = await createTestServer();
  const { email, password } = adminClient.credentials;

  const response = await anonymousClient.post('/auth/login', {
    email: ` ${email.toUpperCase()} `,
    password,
  });

  expect(response.status).toBe(200);
});

it('answers an unknown account exactly like a wrong password', async () => {
  const { adminClient, anonymousClient } = await createTestServer();

  const unknownAccountResponse = await anonymousClient.post(
    '/auth/login',
    generateCredentials(),
  );
  const wrongPasswordResponse = await anonymousClient.post('/auth/login', {
    ...adminClient.credentials,
    password: 'wrong',
  });

  expect(wrongPasswordResponse.status).toBe(401);
  expect(unknownAccountResponse).toMatchObject({
    status: 401,
    data: wrongPasswordResponse.data,
  });
});

it('returns 422 with a message for each invalid field', async () => {
  const { anonymousClient } = await createTestServer();

  const response = await anonymousClient.post('/auth/login', {
    email: 'no-address',
    password: '',
  });

  expect(response.status).toBe(422);
  expect(response.data.field_errors).toEqual({
    email: 'Enter an e-mail address',
    password: 'Enter your password',
  });
});

it('returns 429 from another server instance after ten failures', async () => {
  const { adminClient, anonymousClient } = await createTestServer();
  const otherServer = await createTestServer();
  await repeatLogin(
    anonymousClient,
    { ...adminClient.credentials, password: 'wrong' },
    10,
  );

  const response = await otherServer.anonymousClient.post(
    '/auth/login',
    adminClient.credentials,
  );

  expect(response.status).toBe(429);
});

it('accepts a reset password at once after ten failures', async () => {
  const { adminClient, anonymousClient } = await createTestServer();
  const { account } = await createMemberClient(adminClient);
  const { email } = account;
  const { password } = generateCredentials();
  await repeatLogin(anonymousClient, { email, password: 'wrong' }, 10);
  await adminClient.patch(`/members/${account.user_id}`, { password });

  const response = await anonymousClient.post('/auth/login', {
    email,
    password,
  });

  expect(response.status).toBe(200);
});

it('does not count successful sign-ins towards the limit', async () => {
  const { adminClient, anonymousClient } = await createTestServer();
  await repeatLogin(anonymousClient, adminClient.credentials, 12);

  const response = await anonymousClient.post(
    '/auth/login',
    adminClient.credentials,
  );

  expect(response.status).toBe(200);
});

it('stores the password as an Argon2id hash', async () => {
  const { context } = await createTestServer();

  const member = await context.db
    .selectFrom('members')
    .select('password_hash')
    .executeTakeFirst();

  expect(member.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});
