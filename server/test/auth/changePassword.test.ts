import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { hashPassword } from '../../src/auth/passwords';
import { createSignedInClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries';

it('accepts the new password at the next sign-in', async () => {
  const { adminClient, anonymousClient } = await createTestServer();
  const { email, password } = adminClient.credentials;
  const newPassword = randomUUID();
  await adminClient.put('/me/password', {
    current_password: password,
    new_password: newPassword,
  });

  const response = await anonymousClient.post('/auth/login', {
    email,
    password: newPassword,
  });

  expect(response.status).toBe(200);
});

it('names the field when the current password is wrong', async () => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.put('/me/password', {
    current_password: 'wrong',
    new_password: randomUUID(),
  });

  expect(response.status).toBe(422);
  expect(response.data.field_errors).toHaveProperty('current_password');
});

it('ends every session except the one that changed the password', async () => {
  const { adminClient } = await createTestServer();
  const otherClient = await createSignedInClient(
    adminClient.server,
    adminClient.credentials,
  );

  await adminClient.put('/me/password', {
    current_password: adminClient.credentials.password,
    new_password: randomUUID(),
  });

  expect((await otherClient.get('/me')).status).toBe(401);
  expect((await adminClient.get('/me')).status).toBe(200);
});

it('does not overwrite a password reset that commits during the change', async () => {
  const { adminClient, context } = await createTestServer();
  const transaction = await context.db.startTransaction().execute();
  await transaction
    .updateTable('members')
    .set({ password_hash: await hashPassword(randomUUID()) })
    .where('user_id', '=', adminClient.account.user_id)
    .execute();

  const pendingResponse = adminClient.put('/me/password', {
    current_password: adminClient.credentials.password,
    new_password: randomUUID(),
  });
  await waitForBlockedQueries(context, 1);
  await transaction.commit().execute();

  expect((await pendingResponse).status).toBe(422);
});

it('applies the failure limit to concurrent attempts', async () => {
  const { adminClient } = await createTestServer();
  const body = { current_password: 'wrong', new_password: randomUUID() };

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => adminClient.put('/me/password', body)),
  );

  const nonRateLimitedResponses = responses.filter(
    ({ status }) => status !== 429,
  );
  expect(nonRateLimitedResponses.length).toBeLessThanOrEqual(10);
});

it('reports success when a change is repeated', async () => {
  const { adminClient } = await createTestServer();
  const change = {
    current_password: adminClient.credentials.password,
    new_password: randomUUID(),
  };
  await adminClient.put('/me/password', change);

  const response = await adminClient.put('/me/password', change);

  expect(response.status).toBe(204);
});

it('reports success for both of two concurrent equal changes', async () => {
  const { adminClient } = await createTestServer();
  const change = {
    current_password: adminClient.credentials.password,
    new_password: randomUUID(),
  };

  const responses = await Promise.all([
    adminClient.put('/me/password', change),
    adminClient.put('/me/password', change),
  ]);

  expect(responses.map(response => response.status)).toEqual([204, 204]);
});
