import { expect, it } from 'vitest';
import { editDevice, enrollTablet } from '../assets/assetRequests';
import { createMemberClient } from '../support/accounts';
import {
  deliverCommand,
  forceRetireDevice,
  listCommands,
} from '../support/commands';
import {
  getDeviceDetail,
  listAlerts,
  listAuditEvents,
  listEventsOfType,
} from '../support/consoleQueries';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { dumpDatabase } from '../support/dumpDatabase';
import { sendMessage } from '../support/messages';
import { createPolicy } from '../support/policies';
import { getData } from '../support/TestClient';

/** The member has a tablet that reports its location. */
async function createServerWithMember(displayName = 'Zoë Müller') {
  const server = await createTestServer();
  const { adminClient } = server;
  const memberClient = await createMemberClient(adminClient, {
    display_name: displayName,
  });
  const policy = await createPolicy(adminClient, { location_interval_min: 30 });
  const device = await createEnrolledDevice(adminClient, {
    memberClient,
    policyIds: [policy.id],
  });
  return {
    ...server,
    memberClient,
    device,
    memberPath: `/members/${memberClient.account.user_id}`,
  };
}

async function handOverDevice({ adminClient, device }, displayName) {
  const memberClient = await createMemberClient(adminClient, {
    display_name: displayName,
  });
  return createEnrolledDevice(adminClient, {
    memberClient,
    serial: device.serial,
  });
}

async function eraseMember({ adminClient, memberPath }) {
  await getData(adminClient.patch(memberPath, { is_active: false }));
  return getData(adminClient.post(`${memberPath}/erase`));
}

async function createServerWithErasedMember() {
  const server = await createServerWithMember();
  await forceRetireDevice(server.adminClient, server.device.id);
  return { ...server, erasedMember: await eraseMember(server) };
}

it.each([
  [
    'retired',
    ({ adminClient, device }) => forceRetireDevice(adminClient, device.id),
  ],
  ['handed over', server => handOverDevice(server, 'Ada Okafor')],
])(
  'leaves no name, address, network or location in the database once the tablet is %s',
  async (_title, releaseDevice) => {
    const server = await createServerWithMember('Siân O’Neil (Depot)');
    const { adminClient, memberClient, memberPath, device, clock } = server;
    await adminClient.patch(memberPath, { display_name: 'Siân Price' });
    await device.client.post('/unenroll-request');
    await adminClient.patch(memberPath, {
      display_name: 'Siân Wójcik',
      email: 'wojcik+work@example.com',
    });
    await adminClient.patch(`/devices/${device.id}`, {
      notes: `Ask ${memberClient.account.email.toUpperCase()}.`,
    });
    await sendMessage(adminClient, {
      device_ids: [device.id],
      title: 'For Siân Wójcik',
      body: 'Dear Siân Wójcik,',
    });
    const command = await deliverCommand(adminClient, device, 'inventory');
    await device.checkIn({
      inventory: {
        ...device.inventory,
        name: "Siân Wójcik's iPad",
        wifi_ssid: 'Home network',
        ip: '198.51.100.77',
      },
      acked_command_ids: [command.id],
      location_permission: 'granted',
      locations: [
        {
          lat: 51.4816543,
          lng: -3.18,
          accuracy_m: 20,
          recorded_at: clock.now(),
        },
      ],
    });
    const findPersonalData = async () =>
      (await dumpDatabase(server.environment.DATABASE_URL)).match(
        new RegExp(
          `Siân|wojcik|${memberClient.account.email}|Home network|198\\.51\\.100|51\\.4816543`,
          'gi',
        ),
      );
    expect(await findPersonalData()).toEqual(
      expect.arrayContaining(['Home network', '51.4816543']),
    );
    await releaseDevice(server);

    await eraseMember(server);

    expect(await findPersonalData()).toBeNull();
  },
);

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
  ['is a single word', 'Van', 'Van 7'],
  ['another member has', 'Test Employee', "Test Employee's iPad"],
])(
  "keeps a name that %s on another member's tablet",
  async (_title, erasedName, name) => {
    const server = await createServerWithMember(erasedName);
    const { adminClient, device } = server;
    const { id } = await enrollTablet(adminClient, { name });
    await forceRetireDevice(adminClient, device.id);

    await eraseMember(server);

    expect(await getDeviceDetail(adminClient, id)).toMatchObject({ name });
  },
);

it("keeps another member's longer name in the alert of another device", async () => {
  const server = await createServerWithMember('Test');
  const { adminClient, device } = server;
  await enrollTablet(adminClient, { asset_tag: 'TAB-7' });
  await forceRetireDevice(adminClient, device.id);

  await eraseMember(server);

  expect(await listAlerts(adminClient)).toMatchObject([
    { body: expect.stringMatching(/^Test Employee enrolled/) },
  ]);
});

it('leaves no network details after a hand-over without an inventory', async () => {
  const server = await createServerWithMember();
  const { adminClient, device } = server;
  await enrollTablet(adminClient, {
    serial: device.serial,
    inventory: undefined,
  });

  await eraseMember(server);

  expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
    ip: null,
    wifi_ssid: null,
  });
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

it.each([
  ['Sam', 'Sam Lee'],
  ['Lee', 'Sam Lee'],
  ['Sam Lee', 'Sam'],
  ['Ed', 'Eddie'],
])('replaces %s but not %s in an alert', async (erasedName, nextName) => {
  const server = await createServerWithMember(erasedName);
  await handOverDevice(server, nextName);

  await eraseMember(server);

  expect(await listAlerts(server.adminClient)).toMatchObject([
    {
      body: `${nextName} enrolled Test tablet, which was assigned to Erased member.`,
    },
  ]);
});

it("keeps the network details of the tablet's next user", async () => {
  const server = await createServerWithMember();
  const { id, inventory } = await handOverDevice(server, 'Ada Okafor');

  await eraseMember(server);

  expect(await getDeviceDetail(server.adminClient, id)).toMatchObject({
    ip: inventory.ip,
    wifi_ssid: inventory.wifi_ssid,
  });
});

it('keeps the Activity entries, without the name', async () => {
  const { adminClient, erasedMember } = await createServerWithErasedMember();

  const events = await listAuditEvents(adminClient, {
    subject_id: erasedMember.user_id,
  });

  expect(events).toMatchObject([
    { action: 'member.erase', subject: { name: 'Erased member' } },
    {
      action: 'member.update',
      subject: { name: 'Erased member' },
      changes: [{ field: 'is_active', old_value: 'true', new_value: 'false' }],
    },
  ]);
});

it.each([
  ['is active', true, 'Deactivate this member first.'],
  [
    'has an active device',
    false,
    "Retire this member's devices or hand them over first.",
  ],
])('refuses a member who %s', async (_title, isActive, message) => {
  const { adminClient, memberPath } = await createServerWithMember();
  await adminClient.patch(memberPath, { is_active: isActive });

  const response = await adminClient.post(`${memberPath}/erase`);

  expect(response).toMatchObject({ status: 409, data: { message } });
});

it('reports success when repeated', async () => {
  const { adminClient, memberPath, erasedMember } =
    await createServerWithErasedMember();

  const response = await adminClient.post(`${memberPath}/erase`);

  expect(response.data).toEqual({ ...erasedMember, is_erased: true });
});

it('refuses to reactivate an erased member', async () => {
  const { adminClient, memberPath } = await createServerWithErasedMember();

  const response = await adminClient.patch(memberPath, { is_active: true });

  expect(response.status).toBe(409);
});

it("refuses a sign-in with an erased member's placeholder address", async () => {
  const { memberClient, erasedMember } = await createServerWithErasedMember();

  const response = await memberClient.post('/auth/login', {
    ...memberClient.credentials,
    email: erasedMember.email,
  });

  expect(response.status).toBe(401);
});

it('leaves an erased member out of the list', async () => {
  const { adminClient } = await createServerWithErasedMember();

  const { items } = await getData(adminClient.get('/members'));

  expect(items).toMatchObject([{ display_name: 'Test Admin' }]);
});
