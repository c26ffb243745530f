import { expect, it } from 'vitest';
import { editDevice, enrollTablet } from '../assets/assetRequests';
import { createMemberClient } from '../support/accounts';
import { forceRetireDevice } from '../support/commands';
import {
  getDeviceDetail,
  listAlerts,
  listAuditEvents,
} from '../support/consoleQueries';
import {
  createServerWithMember,
  eraseMember,
  handOverDevice,
} from './erasureScenario';

it.each([
  ['is a single word', 'Van', 'Van 7'],
  ['another member has', 'Test Employee', "Test Employee's iPad"],
  ['another member has in other case', 'test employee', "Test Employee's iPad"],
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

it.each([
  ['山田太郎', '山田太郎のiPad', 'Erased memberのiPad'],
  ['김민수', '김민수의 iPad', 'Erased member의 iPad'],
])(
  "replaces the full name %s on another member's tablet",
  async (erasedName, name, expectedName) => {
    const server = await createServerWithMember(erasedName);
    const { adminClient, device } = server;
    const { id } = await enrollTablet(adminClient, { name });
    await forceRetireDevice(adminClient, device.id);

    await eraseMember(server);

    expect(await getDeviceDetail(adminClient, id)).toMatchObject({
      name: expectedName,
    });
  },
);

it("keeps another member's address that ends with the erased one", async () => {
  const server = await createServerWithMember();
  const { adminClient, memberClient, device } = server;
  const email = `lee.${memberClient.account.email}`;
  await createMemberClient(adminClient, { email });
  await editDevice(adminClient, device, { notes: `Ask ${email}` });
  await forceRetireDevice(adminClient, device.id);

  await eraseMember(server);

  expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
    notes: `Ask ${email}`,
  });
});

it("keeps other tablets' Activity when another member's name is the erased one's address", async () => {
  const server = await createServerWithMember('Sam');
  const { adminClient, memberClient, device } = server;
  await createMemberClient(adminClient, {
    display_name: memberClient.account.email,
  });
  const { id } = await enrollTablet(adminClient);
  await editDevice(adminClient, { id }, { notes: 'Cracked screen' });
  await forceRetireDevice(adminClient, device.id);

  await eraseMember(server);

  expect(await listAuditEvents(adminClient, { subject_id: id })).toMatchObject([
    { subject: { name: 'Van 7' }, changes: [{ new_value: 'Cracked screen' }] },
  ]);
});
