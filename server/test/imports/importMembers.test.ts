import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listRefusals } from '../../src/imports/ImportReport';
import { createAdminClient, createMemberClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { applyImport, previewImport } from './importRequests';

const HEADER = 'email,display_name,role';

let adminClient;
// E-mail addresses are unique across organisations, and the tests share a database.
let domain;
let email;

beforeEach(async () => {
  ({ adminClient } = await createTestServer());
  domain = `${randomUUID()}.example`;
  email = `ines@${domain}`;
});

function importMembers(content) {
  return applyImport(adminClient, 'members', content);
}

function previewMembers(content) {
  return previewImport(adminClient, 'members', content);
}

async function listImportedMembers() {
  return (await adminClient.get('/members', { search: domain })).data.items;
}

describe('new members', () => {
  it('adds them as employees unless the role says otherwise', async () => {
    await importMembers([
      HEADER,
      `Ada@${domain},Ada,Administrator`,
      `bo@${domain},Bo,`,
    ]);

    expect(await listImportedMembers()).toMatchObject([
      { email: `ada@${domain}`, display_name: 'Ada', role: 'admin' },
      { email: `bo@${domain}`, display_name: 'Bo', role: 'employee' },
    ]);
  });

  it('returns a password with which the member can sign in', async () => {
    const { passwords } = await importMembers([HEADER, `${email},Inès,`]);

    const response = await adminClient.post('/auth/login', passwords[0]);

    expect(response.status).toBe(200);
  });

  it.each([
    [
      'Google Workspace',
      'First Name [Required],Last Name [Required],Email Address [Required],Org Unit Path [Required]',
      'Inès,Weiß,EMAIL,/',
    ],
    [
      'Microsoft 365',
      'Block credential,Display name,First name,User principal name',
      'False,Inès Weiß,Inès,EMAIL',
    ],
    [
      'Entra ID, without a mailbox',
      'mail,displayName,userPrincipalName',
      ',Inès Weiß,EMAIL',
    ],
    [
      'Active Directory, without a display name',
      '#TYPE ADUser\r\n"DisplayName","Name","EmailAddress"',
      '"","Inès Weiß","EMAIL"',
    ],
    [
      'a German list, where Name is the surname',
      'Name;Vorname;E-Mail',
      'Weiß;Inès;EMAIL',
    ],
    [
      'a list where Name is the first name',
      'Name,Surname,Email',
      'Inès,Weiß,EMAIL',
    ],
    [
      'a list where Name is the whole name',
      'Name,First name,Email',
      'Inès Weiß,Inès,EMAIL',
    ],
  ])('reads the name and address from %s', async (_source, header, row) => {
    await importMembers([header, row.replace('EMAIL', email)]);

    expect(await listImportedMembers()).toMatchObject([
      { email, display_name: 'Inès Weiß' },
    ]);
  });

  it.each([
    ['accountEnabled', 'False'],
    ['Enabled', 'FALSCH'],
    ['Block credential', 'True'],
    ['Status [READ ONLY]', 'Suspended'],
  ])('adds no account whose %s is %s', async (heading, cell) => {
    await importMembers([`mail,name,${heading}`, `${email},Inès,${cell}`]);

    expect(await listImportedMembers()).toEqual([]);
  });

  it('does not refuse a disabled account without an address', async () => {
    const { counts } = await previewMembers([
      'Name,EmailAddress,Enabled',
      'Guest,,False',
      'Service,,False',
    ]);

    expect(counts).toMatchObject({ unchanged: 2, refused: 0 });
  });

  it('makes nobody an admin by their job title', async () => {
    await importMembers([
      'Email,Name,Role',
      `a@${domain},A,Driver`,
      `b@${domain},B,Packer`,
      `c@${domain},C,Administrator`,
    ]);

    const members = await listImportedMembers();
    expect(members.map(member => member.role)).toEqual([
      'employee',
      'employee',
      'employee',
    ]);
  });

  it('lists the columns that it used and ignored', async () => {
    const preview = await previewMembers([
      'Name,Depot,Email,Role',
      `Inès,Leeds,${email},Driver`,
    ]);

    expect(preview).toMatchObject({
      used_columns: [
        { heading: 'Name', label: 'Name' },
        { heading: 'Email', label: 'E-mail' },
      ],
      ignored_columns: ['Depot', 'Role'],
    });
  });
});

describe('existing members', () => {
  it('changes nothing when the same file is imported again', async () => {
    const lines = [HEADER, `${email},Inès,admin`];
    await importMembers(lines);

    const result = await importMembers(lines);

    expect(result).toEqual({
      counts: { added: 0, changed: 0, unchanged: 1, refused: 0 },
      passwords: [],
    });
  });

  it('updates the name and role', async () => {
    await createMemberClient(adminClient, { email });

    await importMembers([HEADER, `${email},Inès,admin`]);

    expect(await listImportedMembers()).toMatchObject([
      { display_name: 'Inès', role: 'admin' },
    ]);
  });

  it('does not replace a whole name with a surname', async () => {
    await createMemberClient(adminClient, { email, display_name: 'Inès Weiß' });

    await importMembers(['Vorname;Name;E-Mail', `;Weiß;${email}`]);

    expect(await listImportedMembers()).toMatchObject([
      { display_name: 'Inès Weiß' },
    ]);
  });

  it.each([
    ['column is absent', 'email,display_name'],
    ['cell is empty', HEADER],
  ])('demotes nobody when the role %s', async (_title, header) => {
    await createMemberClient(adminClient, { email, role: 'admin' });

    await importMembers([header, `${email},Inès`]);

    expect(await listImportedMembers()).toMatchObject([
      { display_name: 'Inès', role: 'admin' },
    ]);
  });

  it('signs out a member whose account is disabled', async () => {
    const memberClient = await createMemberClient(adminClient, { email });

    await importMembers(['mail,name,accountEnabled', `${email},Inès,False`]);

    expect(await listImportedMembers()).toMatchObject([{ is_active: false }]);
    expect((await memberClient.get('/me')).status).toBe(401);
  });

  it('does not reactivate a member', async () => {
    const { account } = await createMemberClient(adminClient, { email });
    await adminClient.patch(`/members/${account.user_id}`, {
      is_active: false,
    });

    await importMembers(['mail,name,accountEnabled', `${email},Inès,True`]);

    expect(await listImportedMembers()).toMatchObject([{ is_active: false }]);
  });

  it.each([
    ['role', 'employee'],
    ['enabled', 'false'],
  ])('refuses the %s %j for the last active admin', async (heading, cell) => {
    const preview = await previewMembers([
      `email,name,${heading}`,
      `${adminClient.account.email},Ada,${cell}`,
    ]);

    expect(listRefusals(preview)).toEqual([
      expect.stringContaining('would leave no active administrator'),
    ]);
  });

  it('demotes the last admin when the file adds another', async () => {
    await importMembers([
      HEADER,
      `${adminClient.account.email},Ada,employee`,
      `${email},Inès,admin`,
    ]);

    expect((await adminClient.get('/me')).data.role).toBe('employee');
  });
});

it('gives the reason for each refused row', async () => {
  const { account: otherAccount } = await createAdminClient(adminClient.server);

  const preview = await previewMembers([
    HEADER,
    `ada@${domain},Ada,employee`,
    `ADA@${domain},Ada,`,
    `${otherAccount.email},Bo,`,
    'cy,Cy,',
    `di@${domain},,`,
    `ed@${domain},Ed,owner`,
  ]);

  expect(listRefusals(preview)).toEqual([
    `Line 3: email "ADA@${domain}" is already on line 2`,
    `Line 4: email "${otherAccount.email}" belongs to another organisation`,
    'Line 5: email "cy": Enter an e-mail address',
    'Line 6: display_name "": Enter a name',
    expect.stringContaining('Line 7: role "owner": Choose employee or admin'),
  ]);
});
