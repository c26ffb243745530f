import { expect, it } from 'vitest';
import { createAdminClient } from '../support/accounts';
import { deliverCommand, listCommands } from '../support/commands';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';
import {
  createRecords,
  createServerWithRecords,
} from '../support/routeScenario';
import { getData } from '../support/TestClient';
import { buildValidRequest, sendRequest } from '../support/validRequests';

async function createTwoOrganisations() {
  const server = await createServerWithRecords();
  const foreignRecords = await createRecords(await createAdminClient(server));
  return { ...server, foreignRecords };
}

function readOrganisation({ adminClient, device }) {
  const paths = [
    `/devices/${device.id}`,
    `/devices/${device.id}/commands`,
    '/assets',
    '/policies',
    '/enrollment-codes',
    '/messages',
  ];
  return Promise.all(paths.map(path => getData(adminClient.get(path))));
}

it.each([
  ['POST /commands', 'device_ids', 'device'],
  ['POST /messages', 'device_ids', 'device'],
  ['POST /devices/retirement-preview', 'device_ids', 'device'],
  ['POST /devices/target-preview', 'device_ids', 'device'],
  ['POST /asset-state-changes', 'device_ids', 'device'],
  ['PATCH /assets', 'asset_ids', 'asset'],
  ['POST /group-assignments', 'device_ids', 'device'],
  ['PUT /policies/:id/scope', 'group_ids', 'group'],
  ['POST /policy-assignments', 'device_ids', 'device'],
  ['POST /policy-assignments', 'add_policy_ids', 'unusedPolicy'],
  ['POST /policy-assignments', 'remove_policy_ids', 'policy'],
  ['POST /enrollment-codes', 'policy_ids', 'policy'],
  ['POST /policies', 'cert_ids', 'certificate'],
  ['PUT /policies/:id', 'cert_ids', 'certificate'],
])(
  'refuses all of %s when %s holds one foreign id',
  async (route, field, recordName) => {
    const { adminClient, records, foreignRecords } =
      await createTwoOrganisations();
    const organisations = [records, foreignRecords];
    const expectedStates = await Promise.all(
      organisations.map(readOrganisation),
    );
    const { id, body } = await buildValidRequest(route, records, adminClient);
    const ids = organisations.map(organisation => organisation[recordName].id);

    const response = await sendRequest(adminClient, route, {
      id,
      body: { ...body, filter: undefined, [field]: ids },
    });

    expect(response.status).toBe(404);
    expect(await Promise.all(organisations.map(readOrganisation))).toEqual(
      expectedStates,
    );
  },
);

it.each([
  ['POST /group-assignments', 'group_id', 'group'],
  ['POST /enrollment-codes', 'group_id', 'group'],
  ['POST /certificates/:id/replace', 'replacement_id', 'certificate'],
  ['POST /devices/:id/asset-link', 'asset_id', 'asset'],
])('refuses %s with a foreign %s', async (route, field, recordName) => {
  const { adminClient, records, foreignRecords } =
    await createTwoOrganisations();
  const { id, body } = await buildValidRequest(route, records, adminClient);

  const response = await sendRequest(adminClient, route, {
    id,
    body: { ...body, [field]: foreignRecords[recordName].id },
  });

  expect(response.status).toBe(404);
});

it.each([
  ['policy_id', ({ policy }) => policy.id],
  ['user_id', ({ userId }) => userId],
  ['search', ({ device }) => device.serial],
])('matches no device with a foreign %s filter', async (field, getValue) => {
  const { adminClient, foreignRecords } = await createTwoOrganisations();
  const filter = { [field]: getValue(foreignRecords) };

  const page = await getData(adminClient.get('/devices', filter));
  const csvText = await getData(adminClient.get('/devices/export', filter));
  const creation = await getData(
    adminClient.post('/commands', { type: 'retire', filter }),
  );

  expect(page.items).toEqual([]);
  expect(csvText.trim().split('\n')).toHaveLength(1);
  expect(creation).toEqual({ created_count: 0, retired_count: 0 });
});

it.each([
  ['acked_command_ids', 'employee', id => id, server => server.adminClient],
  ['acked_command_ids', 'organisation', id => id, createAdminClient],
  [
    'failed_commands',
    'employee',
    id => ({ id, reason: 'Timeout' }),
    server => server.adminClient,
  ],
  [
    'failed_commands',
    'organisation',
    id => ({ id, reason: 'Timeout' }),
    createAdminClient,
  ],
])(
  "ignores %s that name another %s's command",
  async (field, _owner, buildEntry, getAdminClient) => {
    const server = await createServerWithDevice();
    const otherAdminClient = await getAdminClient(server);
    const otherDevice = await createEnrolledDevice(otherAdminClient);
    const { id } = await deliverCommand(
      otherAdminClient,
      otherDevice,
      'checkin',
    );

    await server.device.checkIn({
      sync_version: server.syncVersion,
      [field]: [buildEntry(id)],
    });

    expect(await listCommands(otherAdminClient, otherDevice)).toMatchObject([
      { id, state: 'delivered' },
    ]);
  },
);
