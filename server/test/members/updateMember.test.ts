import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { updateMember } from '../../src/members/saveMember';
import {
  createAdminClient,
  createMemberClient,
  generateCredentials,
} from '../support/accounts';
import { createTestServer } from '../support/createTestServer';

const ADMIN_REMOVALS = [{ role: 'employee' }, { is_active: false }];

function patchMember(adminClient, memberClient, update) {
  return adminClient.patch(`/members/${memberClient.account.user_id}`, update);
}

async function createServerWithMember(overrides) {
  const server = await createTestServer();
  const memberClient = await createMemberClient(server.adminClient, overrides);
  return { ...server, memberClient };
}

it.each([
  { display_name: 'Ada Okafor' },
  { role: 'admin' },
  { is_active: false },
  {},
])('changes only the fields of %j', async update => {
  const { adminClient, memberClient } = await createServerWithMember();
  const { organisation, enrollment_id, ...member } = memberClient.account;

  const response = await patchMember(adminClient, memberClient, update);

  expect(response.data).toMatchObject({
    ...member,
    is_active: true,
    ...update,
  });
});

it('keeps the member signed in after a change of name', async () => {
  const { adminClient, memberClient } = await createServerWithMember();

  await patchMember(adminClient, memberClient, { display_name: 'Ada' });

  expect((await memberClient.get('/me')).status).toBe(200);
});

it('closes the console to a demoted admin at once', async () => {
  const { adminClient, memberClient } = await createServerWithMember({
    role: 'admin',
  });

  await patchMember(adminClient, memberClient, { role: 'employee' });

  expect((await memberClient.get('/members')).status).toBe(403);
});

it.each([
  ['deactivation', { is_active: false }],
  ['a password reset', { password: randomUUID() }],
])('revokes both tokens on %s', async (_title, update) => {
  const { adminClient, memberClient } = await createServerWithMember();

  await patchMember(adminClient, memberClient, update);

  expect((await memberClient.get('/me')).status).toBe(401);
  await expect(memberClient.refreshTokens()).rejects.toThrow('got 401');
});

it('accepts the new e-mail address and password at the next sign-in', async () => {
  const { adminClient, memberClient } = await createServerWithMember();
  const credentials = generateCredentials();
  await patchMember(adminClient, memberClient, credentials);

  const response = await memberClient.post('/auth/login', credentials);

  expect(response.status).toBe(200);
});

it('makes a reactivated member sign in again', async () => {
  const { adminClient, memberClient } = await createServerWithMember();
  await patchMember(adminClient, memberClient, { is_active: false });

  await patchMember(adminClient, memberClient, { is_active: true });

  expect((await memberClient.get('/me')).status).toBe(401);
  const login = await memberClient.post(
    '/auth/login',
    memberClient.credentials,
  );
  expect(login.status).toBe(200);
});

it("returns 409 for another member's e-mail address", async () => {
  const { adminClient, memberClient } = await createServerWithMember();

  const response = await patchMember(adminClient, memberClient, {
    email: adminClient.account.email,
  });

  expect(response.status).toBe(409);
  expect(response.data.field_errors).toHaveProperty('email');
});

it("returns 404 for another organisation's member", async () => {
  const { memberClient } = await createServerWithMember();
  const otherAdminClient = await createAdminClient(memberClient.server);

  const response = await patchMember(otherAdminClient, memberClient, {
    is_active: false,
  });

  expect(response.status).toBe(404);
  expect((await memberClient.get('/me')).status).toBe(200);
});

it.each(ADMIN_REMOVALS)(
  'refuses %j for the last active admin',
  async update => {
    const { adminClient, memberClient } = await createServerWithMember({
      role: 'admin',
    });
    await patchMember(adminClient, memberClient, { is_active: false });

    const response = await patchMember(adminClient, adminClient, update);

    expect(response).toMatchObject({
      status: 409,
      data: { code: 'last_admin' },
    });
    expect((await adminClient.get('/members')).status).toBe(200);
  },
);

it.each(ADMIN_REMOVALS)(
  'keeps one admin when %j is applied to all of them concurrently',
  async update => {
    const { adminClient, context } = await createTestServer();
    const otherClients = await Promise.all(
      Array.from({ length: 7 }, () =>
        createMemberClient(adminClient, { role: 'admin' }),
      ),
    );

    const results = await Promise.allSettled(
      [adminClient, ...otherClients].map(({ account }) =>
        updateMember(
          context,
          { orgId: account.org_id, userId: null },
          account.user_id,
          update,
        ),
      ),
    );

    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([{ reason: { body: { code: 'last_admin' } } }]);
  },
);

describe('with expected_values', () => {
  const RENAME = {
    display_name: 'Ada Okafor',
    expected_values: { display_name: 'Test Employee' },
  };

  it('refuses to overwrite a field that another admin changed', async () => {
    const { adminClient, memberClient } = await createServerWithMember();
    await patchMember(adminClient, memberClient, { display_name: 'Ada Lee' });

    const response = await patchMember(adminClient, memberClient, RENAME);

    expect(response.status).toBe(409);
    expect(response.data).toMatchObject({
      code: 'version_conflict',
      field_errors: {
        display_name: 'Another administrator changed this to "Ada Lee".',
      },
    });
    expect((await memberClient.get('/me')).data.display_name).toBe('Ada Lee');
  });

  it.each([{ role: 'admin' }, { display_name: 'Ada Okafor' }])(
    'saves after another admin set %j',
    async otherUpdate => {
      const { adminClient, memberClient } = await createServerWithMember();
      await patchMember(adminClient, memberClient, otherUpdate);

      const response = await patchMember(adminClient, memberClient, RENAME);

      expect(response.data).toMatchObject({
        ...otherUpdate,
        display_name: 'Ada Okafor',
      });
    },
  );

  it('names a field that a member does not have', async () => {
    const { adminClient, memberClient } = await createServerWithMember();

    const response = await patchMember(adminClient, memberClient, {
      expected_values: { name: 'Ada' },
    });

    expect(response.data.field_errors).toEqual({
      'expected_values.name': 'Unknown field',
    });
  });
});
