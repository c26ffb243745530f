import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/createTestServer';
import {
  createEnrollmentCode,
  createServerWithDevice,
} from '../support/devices';
import {
  assignGroup,
  createGroup,
  createGroupWithPolicy,
} from '../support/groups';
import { getData } from '../support/TestClient';

async function createGroupWithDevice() {
  const { adminClient, device } = await createServerWithDevice();
  const group = await createGroupWithPolicy(adminClient, 'Leeds');
  await assignGroup(adminClient, group.id, device.id);
  return { adminClient, device, group };
}

function retireDevice(adminClient, device) {
  return getData(
    adminClient.post('/commands', {
      type: 'retire',
      force: true,
      device_ids: [device.id],
    }),
  );
}

it('lists groups with their numbers in order', async () => {
  const { adminClient } = await createTestServer();
  await createGroup(adminClient, 'Depot 10');
  await createGroup(adminClient, 'Depot 2');

  const response = await adminClient.get('/groups');

  expect(response.data.items).toMatchObject([
    { name: 'Depot 2' },
    { name: 'Depot 10' },
  ]);
});

it("lists a group's device count and policies", async () => {
  const { adminClient } = await createGroupWithDevice();

  const response = await adminClient.get('/groups');

  expect(response.data.items).toMatchObject([
    { device_count: 1, policies: [{ name: 'Leeds' }] },
  ]);
});

it('does not count a retired device', async () => {
  const { adminClient, device } = await createGroupWithDevice();

  await retireDevice(adminClient, device);

  expect((await adminClient.get('/groups')).data.items).toMatchObject([
    { device_count: 0 },
  ]);
});

it('refuses a name that differs only in case', async () => {
  const { adminClient } = await createTestServer();
  await createGroup(adminClient, 'Étage');

  const response = await adminClient.post('/groups', { name: ' étage ' });

  expect(response.status).toBe(409);
  expect(response.data.field_errors).toHaveProperty('name');
});

it('returns the first group for a repeated request_id', async () => {
  const { adminClient } = await createTestServer();
  const body = { name: 'Leeds', request_id: 'new-group' };
  const group = await getData(adminClient.post('/groups', body));

  const response = await adminClient.post('/groups', body);

  expect(response.data).toEqual(group);
});

describe('renaming', () => {
  it('accepts the record that was read', async () => {
    const { adminClient } = await createTestServer();
    const renamedGroup = {
      ...(await createGroup(adminClient)),
      name: 'Leeds North',
    };

    const response = await adminClient.patch(
      `/groups/${renamedGroup.id}`,
      renamedGroup,
    );

    expect(response.data).toEqual(renamedGroup);
  });

  it("refuses another group's name", async () => {
    const { adminClient } = await createTestServer();
    await createGroup(adminClient, 'York');
    const group = await createGroup(adminClient);

    const response = await adminClient.patch(`/groups/${group.id}`, {
      name: 'York',
    });

    expect(response.status).toBe(409);
  });
});

describe('deleting', () => {
  it('is refused while the group has a device', async () => {
    const { adminClient, group } = await createGroupWithDevice();

    const response = await adminClient.delete(`/groups/${group.id}`);

    expect(response.status).toBe(409);
    expect(response.data.message).toContain('Move its devices');
  });

  it('is refused while an active code has the group', async () => {
    const { adminClient } = await createTestServer();
    const group = await createGroup(adminClient);
    const { code } = await createEnrollmentCode(adminClient, {
      group_id: group.id,
    });

    const response = await adminClient.delete(`/groups/${group.id}`);

    expect(response.data.message).toContain(
      `Revoke the enrollment code ${code}`,
    );
  });

  it('succeeds with a policy, a retired device and a revoked code', async () => {
    const { adminClient, group, device } = await createGroupWithDevice();
    const { code } = await createEnrollmentCode(adminClient, {
      group_id: group.id,
    });
    await adminClient.post(`/enrollment-codes/${code}/revoke`);
    await retireDevice(adminClient, device);

    await adminClient.delete(`/groups/${group.id}`);

    expect((await adminClient.get('/groups')).data.items).toEqual([]);
  });
});
