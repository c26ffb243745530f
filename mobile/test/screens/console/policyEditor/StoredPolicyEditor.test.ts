import type { Policy } from '@tabard/contract';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakes/standIn/http';
import { actAndFlush } from '../../../support/actAndFlush';
import { generateId } from '../../../support/builders';
import { fillField, pressButton } from '../../../support/interactions';
import { openPolicies } from '../policies/openPolicies';

jest.useFakeTimers();

const WIFI = {
  ssid: 'Old',
  security: 'WPA2',
  has_password: true,
  is_hidden: false,
  eap: null,
} as const;

/** Opens the policy and types the name "Depot". */
async function editPolicyName(overrides: Partial<Policy> = {}) {
  const context = await openPolicies(overrides);
  await pressButton(/^Warehouse/);
  await fillField('Policy name', 'Depot');
  return context;
}

async function deletePolicy() {
  await pressButton('Delete policy');
  await pressButton('Delete');
}

it('says how many devices an edit affects', async () => {
  await editPolicyName({ device_count: 12 });

  expect(screen.getByText('Save for 12 devices')).toBeOnTheScreen();
});

it('saves with the version that it read', async () => {
  const { server, policy } = await editPolicyName({ version: 3 });
  server.setResponse('PUT /policies/:id', { ...policy, version: 4 });

  await pressButton('Save');

  expect(server.getLastBody('PUT /policies/:id')).toMatchObject({
    name: 'Depot',
    version: 3,
  });
  expect(screen.queryByLabelText('Policy name')).not.toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await editPolicyName();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('asks before leaving during a slow save', async () => {
  const { server, policy } = await editPolicyName();
  server.setResponse('PUT /policies/:id', { ...policy, version: 2 });
  server.holdResponses('PUT /policies/:id');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});

it('closes no other screen when a save ends after the editor was left', async () => {
  const { server, policy } = await editPolicyName();
  server.setResponse('PUT /policies/:id', { ...policy, version: 2 });
  const releaseResponses = server.holdResponses('PUT /policies/:id');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Leave');
  await pressButton('New policy');

  await actAndFlush(releaseResponses);

  expect(screen.getByText('Create policy')).toBeOnTheScreen();
});

it.each([
  [12, 1],
  [0, 0],
])(
  'with %i devices, shows %i notes that a new Wi-Fi password needs the old network',
  async (deviceCount, expectedCount) => {
    await editPolicyName({ wifi: WIFI, device_count: deviceCount });

    await fillField('Wi-Fi password', generateId());

    expect(screen.queryAllByText(/need the old network/)).toHaveLength(
      expectedCount,
    );
  },
);

it("opens the policy's activity", async () => {
  const { server, policy } = await editPolicyName();

  await pressButton(/^Activity/);

  expect(server.getRequests('GET /audit-events').at(-1)?.query).toMatchObject({
    subject_id: policy.id,
  });
});

describe('after a version conflict', () => {
  async function saveOverNewerVersion(newerSettings: Partial<Policy>) {
    const { server, policy } = await editPolicyName({
      wifi: WIFI,
      cert_ids: [generateId()],
    });
    const password = generateId();
    await fillField('Wi-Fi password', password);
    server.setResponse('GET /policies/:id', {
      ...policy,
      ...newerSettings,
      version: 2,
    });
    server.setResponse(
      'PUT /policies/:id',
      buildErrorResponse(409, 'version_conflict', 'Changed'),
    );
    await pressButton('Save');
    return { server, password };
  }

  it('says that nothing was saved, and keeps the input', async () => {
    await saveOverNewerVersion({ name: 'Stores' });

    expect(
      screen.getByText('Not saved: this policy has changed'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Policy name')).toHaveDisplayValue('Depot');
  });

  it("saves both admins' changes on the next attempt", async () => {
    const certificateIds = [generateId()];
    const { server, password } = await saveOverNewerVersion({
      wifi: { ...WIFI, ssid: 'New' },
      cert_ids: certificateIds,
      home_limit_mb: 500,
    });

    await pressButton('Save');

    expect(server.getLastBody('PUT /policies/:id')).toMatchObject({
      version: 2,
      name: 'Depot',
      wifi: { ssid: 'New', password },
      cert_ids: certificateIds,
      home_limit_mb: 500,
    });
  });
});

it('leaves an edited form without asking once its policy is deleted', async () => {
  const { server } = await editPolicyName();
  server.setResponse('DELETE /policies/:id');

  await deletePolicy();

  expect(screen.getByRole('button', { name: 'New policy' })).toBeOnTheScreen();
});

it('leads from "Policy in use" to the assigned devices', async () => {
  const { server, policy } = await editPolicyName({ device_count: 1 });
  server.setResponse(
    'DELETE /policies/:id',
    buildErrorResponse(409, 'policy_in_use', 'Policy in use'),
  );
  await deletePolicy();

  await pressButton('View devices');

  expect(server.getRequests('GET /devices').at(-1)?.query).toMatchObject({
    policy_id: policy.id,
  });
});

it('leads from "Policy in use" to the scope of a policy for all devices', async () => {
  const { server } = await editPolicyName({ includes_all_devices: true });
  server.setResponse(
    'DELETE /policies/:id',
    buildErrorResponse(409, 'policy_in_use', 'Policy in use'),
  );
  await deletePolicy();

  await pressButton('Change groups');

  expect(screen.getByRole('checkbox', { name: /All devices/ })).toBeChecked();
});
