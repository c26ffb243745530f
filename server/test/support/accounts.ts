import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/auth/passwords';
import { insertMember } from '../../src/members/saveMember';
import { createOrganisation } from '../../src/organisations/createOrganisation';
import { getData, TestClient } from './TestClient';

export function generateCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

/** The returned client also has `credentials` and `account`, the body of `GET /me`. */
export async function createSignedInClient(server, credentials) {
  const client = new TestClient(server);
  client.tokens = await getData(client.post('/auth/login', credentials));
  client.credentials = credentials;
  client.account = await getData(client.get('/me'));
  return client;
}

/** Creates an organisation and signs in as its admin. */
export async function createAdminClient(server, timeZone = 'UTC') {
  const credentials = generateCredentials();
  await createOrganisation(server.context, {
    name: `Organisation ${randomUUID()}`,
    timeZone,
    admin: { ...credentials, display_name: 'Test Admin' },
  });
  return createSignedInClient(server, credentials);
}

/** Adds a member to the admin's organisation and signs in as that member. */
export async function createMemberClient({ server, account }, overrides = {}) {
  const { password, ...member } = {
    ...generateCredentials(),
    display_name: 'Test Employee',
    role: 'employee',
    ...overrides,
  };
  await insertMember(server.context.db, {
    ...member,
    org_id: account.org_id,
    password_hash: await hashPassword(password),
    created_at: server.clock.now(),
  });
  return createSignedInClient(server, { email: member.email, password });
}
