import { expect, it } from 'vitest';
import { generateCredentials } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';

it('creates an active employee by default and returns no password', async () => {
  const { adminClient, clock } = await createTestServer();
  const credentials = generateCredentials();

  const response = await adminClient.post('/members', {
    ...credentials,
    display_name: ' Ada Okafor ',
  });

  expect(response.status).toBe(201);
  expect(response.data).toEqual({
    user_id: expect.any(String),
    org_id: adminClient.account.org_id,
    email: credentials.email,
    display_name: 'Ada Okafor',
    role: 'employee',
    is_active: true,
    is_erased: false,
    device_count: 0,
    created_at: clock.now().toISOString(),
  });
});

it('lets the new member sign in', async () => {
  const { adminClient, anonymousClient } = await createTestServer();
  const credentials = generateCredentials();
  await adminClient.post('/members', { ...credentials, display_name: 'Ada' });

  const response = await anonymousClient.post('/auth/login', credentials);

  expect(response.status).toBe(200);
});

it('returns 409 for an e-mail address that differs from a stored one only in case', async () => {
  const { adminClient } = await createTestServer();
  const { email, password } = adminClient.credentials;

  const response = await adminClient.post('/members', {
    email: email.toUpperCase(),
    password,
    display_name: 'Ada',
  });

  expect(response.status).toBe(409);
  expect(response.data.field_errors).toHaveProperty('email');
});

it.each([
  ['email', 'ada'],
  ['display_name', '  '],
  ['password', 'too short'],
  ['role', 'owner'],
])('names the field when %s is %j', async (field, value) => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.post('/members', {
    ...generateCredentials(),
    display_name: 'Ada',
    [field]: value,
  });

  expect(response.status).toBe(422);
  expect(Object.keys(response.data.field_errors)).toEqual([field]);
});
