import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/createTestServer';
import {
  createEnrolledDevice,
  createServerWithDevice,
} from '../support/devices';
import {
  assignGroup,
  createGroup,
  createGroupWithPolicy,
  enrollInGroup,
  listDevicePolicies,
} from '../support/groups';
import { getData } from '../support/TestClient';

/** The device is in Leeds. Each depot has a policy of its name. */
async function createDepots() {
  const { adminClient, device } = await createServerWithDevice();
  const leeds = await createGroupWithPolicy(adminClient, 'Leeds');
  const york = await createGroupWithPolicy(adminClient, 'York');
  await assignGroup(adminClient, leeds.id, device.id);
  return { adminClient, device, leeds, york };
}

async function listGroupEvents(adminClient, deviceId) {
  const { items } = await getData(
    adminClient.get(`/devices/${deviceId}/events`),
  );
  return items.filter(event => event.field === 'group');
}

describe('an admin', () => {
  it("exchanges the old group's policies for the new one's", async () => {
    const { adminClient, device, york } = await createDepots();

    await assignGroup(adminClient, york.id, device.id);

    expect(await listDevicePolicies(adminClient, device.id)).toEqual([
      { name: 'York', source: 'group' },
    ]);
  });

  it("removes the group's policies with the group", async () => {
    const { adminClient, device } = await createDepots();

    await assignGroup(adminClient, null, device.id);

    expect(await listDevicePolicies(adminClient, device.id)).toEqual([]);
  });

  it('is told how many devices moved', async () => {
    const { adminClient, leeds } = await createDepots();
    await createEnrolledDevice(adminClient);

    const response = await adminClient.post('/group-assignments', {
      filter: {},
      group_id: leeds.id,
    });

    expect(response.data).toEqual({ device_count: 2, changed_device_count: 1 });
  });

  it('writes one history event for each move', async () => {
    const { adminClient, device, york } = await createDepots();

    await assignGroup(adminClient, york.id, device.id);
    await assignGroup(adminClient, york.id, device.id);

    expect(await listGroupEvents(adminClient, device.id)).toMatchObject([
      {
        old_value: 'Leeds',
        new_value: 'York',
        actor: { display_name: 'Test Admin' },
      },
      { old_value: null, new_value: 'Leeds' },
    ]);
  });

  it("cannot use another organisation's group", async () => {
    const foreignGroup = await createGroup(
      (await createTestServer()).adminClient,
    );
    const { adminClient } = await createServerWithDevice();

    const response = await adminClient.post('/group-assignments', {
      filter: {},
      group_id: foreignGroup.id,
    });

    expect(response.status).toBe(404);
  });
});

describe("a code's group", () => {
  it('gives a new tablet its policies', async () => {
    const { adminClient, york } = await createDepots();

    const deviceId = await enrollInGroup(adminClient, york.id);

    expect(await listDevicePolicies(adminClient, deviceId)).toEqual([
      { name: 'York', source: 'group' },
    ]);
  });

  it('replaces the group at a hand-over', async () => {
    const { adminClient, device, york } = await createDepots();

    await enrollInGroup(adminClient, york.id, device.serial);

    expect(await listDevicePolicies(adminClient, device.id)).toMatchObject([
      { name: 'York' },
    ]);
  });

  it('leaves the group at a hand-over when it is null', async () => {
    const { adminClient, device } = await createDepots();

    await enrollInGroup(adminClient, null, device.serial);

    expect(await listDevicePolicies(adminClient, device.id)).toMatchObject([
      { name: 'Leeds' },
    ]);
  });

  it("appears in history as the work of the code's creator", async () => {
    const { adminClient, york } = await createDepots();

    const deviceId = await enrollInGroup(adminClient, york.id);

    expect(await listGroupEvents(adminClient, deviceId)).toMatchObject([
      { new_value: 'York', actor: { display_name: 'Test Admin' } },
    ]);
  });
});
