import { expect, it } from 'vitest';
import { createMemberClient, generateCredentials } from '../support/accounts';
import { listAuditEvents } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { getData } from '../support/TestClient';
import { applyImport } from './importRequests';

/** Returns the changes of the import's Activity entry. */
async function importMember(adminClient, { email }, role, status) {
  await applyImport(adminClient, 'members', [
    'email,display_name,role,status',
    `${email},Ada Weiss,${role},${status}`,
  ]);
  const [event] = await listAuditEvents(adminClient);
  return event.changes;
}

it('names an administrator whom it added', async () => {
  const { adminClient } = await createTestServer();
  const account = generateCredentials();

  expect(
    await importMember(adminClient, account, 'admin', 'Active'),
  ).toContainEqual({
    field: 'new_administrators',
    old_value: null,
    new_value: account.email,
  });
});

it.each([
  {
    field: 'new_administrators',
    oldRole: 'employee',
    role: 'admin',
    status: 'Active',
  },
  {
    field: 'former_administrators',
    oldRole: 'admin',
    role: 'employee',
    status: 'Active',
  },
  {
    field: 'deactivated',
    oldRole: 'employee',
    role: 'employee',
    status: 'Suspended',
  },
])(
  'names a changed member under $field',
  async ({ field, oldRole, role, status }) => {
    const { adminClient } = await createTestServer();
    const { account } = await createMemberClient(adminClient, {
      role: oldRole,
    });

    const changes = await importMember(adminClient, account, role, status);

    expect(
      changes.filter(change => change.new_value === account.email),
    ).toMatchObject([{ field }]);
  },
);

it('no longer names a member who is erased', async () => {
  const { adminClient } = await createTestServer();
  const account = generateCredentials();
  await importMember(adminClient, account, 'admin', 'Active');
  await importMember(adminClient, account, 'admin', 'Suspended');
  const { items } = await getData(
    adminClient.get('/members', { search: account.email }),
  );

  await getData(adminClient.post(`/members/${items[0].user_id}/erase`));

  expect(JSON.stringify(await listAuditEvents(adminClient))).not.toContain(
    account.email,
  );
});
