import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createAsset,
  editDevice,
  enrollTablet,
  sendEnrollment,
} from '../assets/assetRequests';
import { applyImport } from '../imports/importRequests';
import { createCertificate } from '../support/certificates';
import { forceRetireDevice, listCommands } from '../support/commands';
import {
  getDeviceDetail,
  listAlerts,
  listAuditEvents,
  listEventsOfType,
} from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { createEnrollmentCode } from '../support/devices';
import { dumpDatabase } from '../support/dumpDatabase';
import { assignGroup, createGroup } from '../support/groups';
import { sendMessage } from '../support/messages';
import {
  assignPolicy,
  createPolicy,
  unassignPolicy,
} from '../support/policies';
import { getData } from '../support/TestClient';
import {
  createServerWithMember,
  eraseMember,
  handOverDevice,
} from './erasureScenario';

it.each([
  [
    'a message to it',
    ({ adminClient, device }) =>
      sendMessage(adminClient, { device_ids: [device.id] }),
  ],
  [
    'a cancelled message',
    async ({ adminClient, device }) => {
      await sendMessage(adminClient, {
        device_ids: [device.id],
        title: 'For Zoë Müller',
      });
      const [command] = await listCommands(adminClient, device);
      await getData(adminClient.post(`/commands/${command.id}/cancel`));
    },
  ],
  [
    "another device's claim to its tag",
    ({ adminClient }) => enrollTablet(adminClient, { asset_tag: 'TAB-7' }),
  ],
  [
    "another device's link to its asset",
    async ({ adminClient, device }) => {
      await forceRetireDevice(adminClient, device.id);
      const { asset_id } = await getDeviceDetail(adminClient, device.id);
      const { id } = await enrollTablet(adminClient);
      await getData(
        adminClient.post(`/devices/${id}/asset-link`, { asset_id }),
      );
    },
  ],
])(
  'leaves no name in Activity, alerts or messages when the tablet had the name, after %s',
  async (_title, recordName) => {
    const server = await createServerWithMember();
    const { adminClient, device } = server;
    await editDevice(adminClient, device, {
      name: "Zoë Müller's iPad",
      asset_tag: 'TAB-7',
    });
    await recordName(server);
    await forceRetireDevice(adminClient, device.id);

    await eraseMember(server);

    const pages = await Promise.all(
      ['/audit-events', '/alerts', '/messages'].map(path =>
        getData(adminClient.get(path)),
      ),
    );
    expect(JSON.stringify(pages)).not.toContain('Müller');
  },
);

it('replaces the name and address in the history and messages of a tablet that the member never had', async () => {
  const server = await createServerWithMember();
  const { adminClient, memberClient, device } = server;
  const otherDevice = await enrollTablet(adminClient);
  await editDevice(adminClient, otherDevice, { notes: 'Spare for Zoë Müller' });
  await editDevice(adminClient, otherDevice, { notes: null });
  await sendMessage(adminClient, {
    device_ids: [(await enrollTablet(adminClient)).id],
    body: `Ask ${memberClient.account.email}`,
  });
  await forceRetireDevice(adminClient, device.id);

  await eraseMember(server);

  const pages = await Promise.all(
    ['/audit-events', '/messages', `/devices/${otherDevice.id}/events`].map(
      path => getData(adminClient.get(path)),
    ),
  );
  expect(JSON.stringify(pages)).not.toMatch(
    new RegExp(`Müller|${memberClient.account.email}`),
  );
});

it.each([
  ["the member's tablet", ({ device }) => device],
  ["another member's tablet", ({ adminClient }) => enrollTablet(adminClient)],
])(
  'leaves no name in the database after a certificate, policy and group that had it left %s and were deleted',
  async (_title, getTablet) => {
    const server = await createServerWithMember('Ravi Kapoor');
    const { adminClient, device } = server;
    const tablet = await getTablet(server);
    const certificate = await createCertificate(adminClient, {
      name: 'Ravi Kapoor',
      commonName: 'Ravi Kapoor',
    });
    const policy = await createPolicy(adminClient, {
      name: 'VPN for Ravi Kapoor',
      cert_ids: [certificate.id],
    });
    const group = await createGroup(adminClient, "Ravi Kapoor's team");
    await assignPolicy(adminClient, policy.id, tablet.id);
    await assignGroup(adminClient, group.id, tablet.id);
    await assignGroup(adminClient, null, tablet.id);
    await unassignPolicy(adminClient, policy.id, tablet.id);
    await getData(adminClient.delete(`/policies/${policy.id}`));
    await getData(adminClient.delete(`/certificates/${certificate.id}`));
    await getData(adminClient.delete(`/groups/${group.id}`));
    await forceRetireDevice(adminClient, device.id);

    await eraseMember(server);

    const dump = await dumpDatabase(server.environment.DATABASE_URL);
    expect(dump.match(/.*kapoor.*/gi)).toBeNull();
  },
);

it("replaces a name that has quotation marks in an asset's Activity", async () => {
  const name = 'Robert "Bob" Lee';
  const server = await createServerWithMember(name);
  const { adminClient, device } = server;
  const asset = await createAsset(adminClient, { cost_centre: name });
  await forceRetireDevice(adminClient, device.id);

  await eraseMember(server);

  const [{ changes }] = await listAuditEvents(adminClient, {
    subject_id: asset.id,
  });
  expect(changes).toContainEqual({
    field: 'cost_centre',
    old_value: null,
    new_value: 'Erased member',
  });
});

it("replaces the name in the member's attempt to enroll a lost tablet, but not in a namesake's", async () => {
  const server = await createServerWithMember('Test Employee');
  const { adminClient, memberClient, device } = server;
  const { id, serial } = await enrollTablet(adminClient);
  await editDevice(adminClient, { id }, { asset_state: 'lost' });
  const { code } = await createEnrollmentCode(adminClient);
  await memberClient.post('/enroll', { code, serial });
  await sendEnrollment(adminClient, { serial });
  await forceRetireDevice(adminClient, device.id);

  await eraseMember(server);

  expect(await listAlerts(adminClient)).toMatchObject([
    { body: expect.stringMatching(/^Test Employee tried/) },
    { body: expect.stringMatching(/^Erased member tried/) },
  ]);
});

it.each(['Sam Lee', 'Sam'])(
  "keeps the tablet's history of its next user, %s, when Sam is erased",
  async nextName => {
    const server = await createServerWithMember('Sam');
    await handOverDevice(server, nextName);

    await eraseMember(server);

    expect(
      await listEventsOfType(server.adminClient, server.device.id, 'enrolled'),
    ).toMatchObject([{ subject: nextName }, { subject: 'Erased member' }]);
  },
);

it('leaves the member out of the passwords of a repeated import', async () => {
  const { adminClient } = await createTestServer();
  const lines = [
    'email,name',
    'ravi@erased.example,Ravi Kapoor',
    'ada@kept.example,Ada Okafor',
  ];
  const options = { request_id: randomUUID() };
  await applyImport(adminClient, 'members', lines, options);
  const { items } = await getData(
    adminClient.get('/members', { search: 'Ravi' }),
  );
  await eraseMember({
    adminClient,
    memberPath: `/members/${items[0].user_id}`,
  });

  const { passwords } = await applyImport(
    adminClient,
    'members',
    lines,
    options,
  );

  expect(passwords).toMatchObject([{ display_name: 'Ada Okafor' }]);
});
