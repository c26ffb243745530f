import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { beforeEach, expect, it } from 'vitest';
import { importMembers } from '../../src/imports/importMembers';
import { createAdminClient, createMemberClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createImportRequest } from './createImportRequest';

const HEADER = 'email,display_name,role';

let adminClient;
let passwordFilePath;
// E-mail addresses are unique across organisations, and the tests share a database.
let domain;

beforeEach(async () => {
  ({ adminClient } = await createTestServer());
  passwordFilePath = join(await createTemporaryDirectory(), 'passwords.csv');
  domain = `${randomUUID()}.example`;
});

function runImport(lines, overrides) {
  const request = createImportRequest(adminClient, lines, overrides);
  return importMembers(adminClient.server.context, request, passwordFilePath);
}

async function listImportedMembers() {
  return (await adminClient.get('/members', { search: domain })).data.items;
}

async function readPasswordFile() {
  return parse(await readFile(passwordFilePath), { bom: true, columns: true });
}

async function expectNothingWritten() {
  expect(await listImportedMembers()).toEqual([]);
  expect(existsSync(passwordFilePath)).toBe(false);
}

it('adds members, as employees unless the role says otherwise', async () => {
  await runImport([
    HEADER,
    `Ada@${domain},Ada,Administrator`,
    `bo@${domain},Bo,`,
  ]);

  expect(await listImportedMembers()).toMatchObject([
    { email: `ada@${domain}`, display_name: 'Ada', role: 'admin' },
    { email: `bo@${domain}`, display_name: 'Bo', role: 'employee' },
  ]);
});

it('reads a spreadsheet export like the clean file', async () => {
  const cleanPlan = await runImport([HEADER, `jo@${domain},Jörg,admin`], {
    isDryRun: true,
  });

  const plan = await runImport([
    '\uFEFFStaff list;;',
    '',
    'E-Mail;Display Name;Role',
    ';;',
    `jo@${domain};Jörg;Admin`,
    '',
  ]);

  expect(plan.additions).toHaveLength(1);
  expect(plan).toEqual(cleanPlan);
});

it('refuses a Windows-1252 file', async () => {
  const csvBytes = Buffer.from(`E-Mail;Name\r\njo@${domain};Jörg`, 'latin1');

  await expect(runImport([], { csvBytes })).rejects.toThrow('Save it as UTF-8');

  await expectNothingWritten();
});

it('writes a password with which the new member can sign in', async () => {
  await runImport([HEADER, `ada@${domain},Ada,`]);
  const [credentials] = await readPasswordFile();

  const response = await adminClient.post('/auth/login', credentials);

  expect(response.status).toBe(200);
});

it('lets only its owner read the password file', async () => {
  await runImport([HEADER, `ada@${domain},Ada,`]);

  expect((await stat(passwordFilePath)).mode & 0o777).toBe(0o600);
});

it('writes no cell that a spreadsheet would evaluate', async () => {
  await runImport([HEADER, `ada@${domain},=1+1,`]);

  expect(await readPasswordFile()).toMatchObject([
    {
      display_name: "'=1+1",
      password: expect.stringMatching(/^[a-z][a-z-]+$/),
    },
  ]);
});

it('never overwrites an existing password file', async () => {
  await writeFile(passwordFilePath, 'earlier passwords');

  await expect(runImport([HEADER, `ada@${domain},Ada,`])).rejects.toThrow(
    'file already exists',
  );

  expect(await readFile(passwordFilePath, 'utf8')).toBe('earlier passwords');
});

it('adds no member when the password file cannot be written', async () => {
  passwordFilePath = join(
    passwordFilePath,
    'missing-directory',
    'passwords.csv',
  );

  await expect(runImport([HEADER, `ada@${domain},Ada,`])).rejects.toThrow(
    'password file cannot be created',
  );

  await expectNothingWritten();
});

it('changes nothing when the same file is imported again', async () => {
  const lines = [HEADER, `ada@${domain},Ada,admin`];
  const membersQuery = adminClient.server.context.db
    .selectFrom('members')
    .selectAll()
    .orderBy('user_id');
  await runImport(lines);
  await rm(passwordFilePath);
  const expectedMembers = await membersQuery.execute();

  const plan = await runImport(lines);

  expect(plan).toEqual({ additions: [], updates: [], unchangedCount: 1 });
  expect(await membersQuery.execute()).toEqual(expectedMembers);
  expect(existsSync(passwordFilePath)).toBe(false);
});

it('updates the name and role of an existing member', async () => {
  const memberClient = await createMemberClient(adminClient);

  await runImport([HEADER, `${memberClient.account.email},Ada,admin`]);

  expect((await memberClient.get('/me')).data).toMatchObject({
    display_name: 'Ada',
    role: 'admin',
  });
});

it.each([
  ['column is absent', 'email,display_name'],
  ['cell is empty', HEADER],
])('demotes nobody when the role %s', async (_title, header) => {
  const email = `ada@${domain}`;
  await createMemberClient(adminClient, { email, role: 'admin' });

  await runImport([header, `${email},Ada`]);

  expect(await listImportedMembers()).toMatchObject([
    { display_name: 'Ada', role: 'admin' },
  ]);
});

it('does not reactivate a member', async () => {
  const { account } = await createMemberClient(adminClient, {
    email: `ada@${domain}`,
  });
  await adminClient.patch(`/members/${account.user_id}`, { is_active: false });

  await runImport([HEADER, `${account.email},Ada,`]);

  expect(await listImportedMembers()).toMatchObject([{ is_active: false }]);
});

it('refuses to demote the last active admin', async () => {
  const result = runImport([
    HEADER,
    `${adminClient.account.email},Ada,employee`,
  ]);

  await expect(result).rejects.toThrow(
    'Line 2: role "employee" would leave no active administrator',
  );
});

it('demotes the last admin when the file adds another', async () => {
  await runImport([
    HEADER,
    `${adminClient.account.email},Ada,employee`,
    `bo@${domain},Bo,admin`,
  ]);

  expect((await adminClient.get('/me')).data.role).toBe('employee');
});

it('reports every bad row and imports none of the good ones', async () => {
  const { account: otherAccount } = await createAdminClient(adminClient.server);

  const result = runImport([
    HEADER,
    `ada@${domain},Ada,`,
    `ADA@${domain},Ada,`,
    `${otherAccount.email},Bo,`,
    'cy,Cy,',
    `di@${domain},,owner`,
  ]);

  await expect(result).rejects.toThrow(
    [
      `Line 3: email "ada@${domain}" is already on line 2`,
      `Line 4: email "${otherAccount.email}" belongs to another organisation`,
      'Line 5: email "cy": Enter an e-mail address',
      'Line 6: display_name "": Enter a name',
      'Line 6: role "owner": Choose employee or admin',
    ].join('\n'),
  );
  await expectNothingWritten();
});

it('writes nothing in a dry run', async () => {
  await runImport([HEADER, `ada@${domain},Ada,`], { isDryRun: true });

  await expectNothingWritten();
});
