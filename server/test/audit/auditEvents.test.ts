import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createMemberClient } from '../support/accounts';
import { listAllPages, listAuditEvents } from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { getData } from '../support/TestClient';

/** It is 00:30 on 11 March in the organisation's time zone. */
async function createServerWithMember() {
  const server = await createTestServer({
    timeZone: 'Europe/Berlin',
    startTime: '2027-03-10T23:30:00Z',
  });
  const memberClient = await createMemberClient(server.adminClient, {
    role: 'admin',
  });
  const userId = memberClient.account.user_id;
  const editMember = (update, client = server.adminClient) =>
    getData(client.patch(`/members/${userId}`, update));
  return { ...server, memberClient, userId, editMember };
}

function getSubjectNames(events) {
  return events.map(event => event.subject.name);
}

it('says who changed what, when, and from which value', async () => {
  const { adminClient, userId, editMember } = await createServerWithMember();
  await editMember({ display_name: 'Ada', password: randomUUID() });

  const [event] = await listAuditEvents(adminClient);

  expect(event).toEqual({
    id: expect.any(Number),
    actor: { user_id: adminClient.account.user_id, display_name: 'Test Admin' },
    action: 'member.update',
    kind: 'member',
    subject: { type: 'member', id: userId, name: 'Ada' },
    changes: [
      { field: 'display_name', old_value: 'Test Employee', new_value: 'Ada' },
      { field: 'password', old_value: null, new_value: 'changed' },
    ],
    command_counts: null,
    created_at: '2027-03-10T23:30:00.000Z',
  });
});

it("begins with the command line's creation of the organisation", async () => {
  const { adminClient } = await createTestServer();

  expect(await listAuditEvents(adminClient)).toMatchObject([
    { action: 'organisation.create', actor: null },
  ]);
});

it('pages through events of one millisecond, newest first', async () => {
  const { adminClient, editMember } = await createServerWithMember();
  for (const name of ['A', 'B', 'C', 'D']) {
    await editMember({ display_name: name });
  }

  const events = await listAllPages(adminClient, '/audit-events');

  expect(getSubjectNames(events)).toEqual([
    'D',
    'C',
    'B',
    'A',
    adminClient.account.organisation.name,
  ]);
});

it.each([
  ['actor_id', userId => userId, ['By the member']],
  ['subject_id', userId => userId, ['By the member', 'By the admin']],
  ['kind', () => 'member', ['Own name', 'By the member', 'By the admin']],
])('filters by %s', async (field, getValue, expectedNames) => {
  const { adminClient, memberClient, userId, editMember } =
    await createServerWithMember();
  await editMember({ display_name: 'By the admin' });
  await editMember({ display_name: 'By the member' }, memberClient);
  await adminClient.patch(`/members/${adminClient.account.user_id}`, {
    display_name: 'Own name',
  });

  const events = await listAuditEvents(adminClient, {
    [field]: getValue(userId),
  });

  expect(getSubjectNames(events)).toEqual(expectedNames);
});

it.each([
  [{ to: '2027-03-10' }, 0],
  [{ from: '2027-03-11', to: '2027-03-11' }, 1],
  [{ from: '2027-03-12' }, 0],
])(
  "reads %j in the organisation's time zone",
  async (filter, expectedCount) => {
    const { adminClient } = await createServerWithMember();

    expect(await listAuditEvents(adminClient, filter)).toHaveLength(
      expectedCount,
    );
  },
);

describe('a bulk command', () => {
  /** Of four tablets, one has not checked in, one has the command, one finished it and one failed. */
  async function createServerWithCommand() {
    const { adminClient } = await createTestServer();
    const [deliveredDevice, doneDevice, failedDevice] = await Promise.all(
      Array.from({ length: 4 }, () => createEnrolledDevice(adminClient)),
    );
    await adminClient.post('/commands', { type: 'inventory', filter: {} });
    const receiveCommandId = async device =>
      (await device.checkIn()).commands[0].id;
    await receiveCommandId(deliveredDevice);
    await doneDevice.checkIn({
      acked_command_ids: [await receiveCommandId(doneDevice)],
    });
    await failedDevice.checkIn({
      failed_commands: [
        { id: await receiveCommandId(failedDevice), reason: 'Timeout' },
      ],
    });
    return { adminClient };
  }

  it('is one event with its current counts', async () => {
    const { adminClient } = await createServerWithCommand();

    expect(
      await listAuditEvents(adminClient, { kind: 'command' }),
    ).toMatchObject([
      {
        subject: { id: null, name: '4 devices' },
        command_counts: {
          queued: 1,
          delivered: 1,
          done: 1,
          failed: 1,
          cancelled: 0,
        },
      },
    ]);
  });

  it('is exported with those counts', async () => {
    const { adminClient } = await createServerWithCommand();

    const { data } = await adminClient.get('/audit-events/export');

    expect(data).toContain('"1 queued, 1 delivered, 1 done, 1 failed"');
  });
});

describe('the export', () => {
  async function exportRows(adminClient, filter) {
    const csvText = await getData(
      adminClient.get('/audit-events/export', filter),
    );
    return parse(csvText, { bom: true, columns: true });
  }

  it('has a row for each matching event, in local time', async () => {
    const { adminClient, userId, editMember } = await createServerWithMember();
    await editMember({ display_name: 'Müller, "Zoë"', password: randomUUID() });

    expect(await exportRows(adminClient, { kind: 'member' })).toEqual([
      {
        'Time (Europe/Berlin)': '2027-03-11 00:30',
        Person: 'Test Admin',
        'E-mail': adminClient.account.email,
        Action: 'member.update',
        Description: 'Edited a member',
        Subject: 'Müller, "Zoë"',
        'Subject ID': userId,
        Changes:
          'display_name: Test Employee → Müller, "Zoë"; password: changed',
        Commands: '',
      },
    ]);
  });

  it('keeps a formula as text', async () => {
    const { adminClient, editMember } = await createServerWithMember();
    await editMember({ display_name: '=1+1' });

    const [row] = await exportRows(adminClient);

    expect(row.Subject).toBe("'=1+1");
  });

  it('has a header when no event matches', async () => {
    const { adminClient } = await createServerWithMember();

    const { data } = await adminClient.get('/audit-events/export', {
      kind: 'group',
    });

    expect(data).toMatch(/^\uFEFFTime .*,Commands\n$/);
  });

  it('is named after the local date', async () => {
    const { adminClient } = await createServerWithMember();

    const { headers } = await adminClient.get('/audit-events/export');

    expect(headers['content-disposition']).toContain('activity-2027-03-11.csv');
  });
});
