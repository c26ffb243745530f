import { expect, it } from 'vitest';
import { enrollTablet } from '../assets/assetRequests';
import { deliverCommand, forceRetireDevice } from '../support/commands';
import { getDeviceDetail, listAuditEvents } from '../support/consoleQueries';
import { dumpDatabase } from '../support/dumpDatabase';
import { sendMessage } from '../support/messages';
import { getData } from '../support/TestClient';
import {
  createServerWithMember,
  eraseMember,
  handOverDevice,
} from './erasureScenario';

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
