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
import { createPolicy, setPolicyScope } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';

const ONE_HOUR_CODE = { lifetime_min: 60, max_uses: 1 };
const LOCATION_POLICY = { location_interval_min: 15 };

it("counts lifetime_min from the server's time", async () => {
  const { adminClient } = await createTestServer({
    startTime: '2026-03-02T09:00:00Z',
  });

  const response = await adminClient.post('/enrollment-codes', ONE_HOUR_CODE);

  expect(response.data.expires_at).toBe('2026-03-02T10:00:00.000Z');
});

it.each([
  ['neither', { max_uses: 1 }],
  ['both', { ...ONE_HOUR_CODE, expires_at: '2099-01-01T00:00:00Z' }],
])('refuses %s of expires_at and lifetime_min', async (_count, body) => {
  const { adminClient } = await createTestServer();

  const response = await adminClient.post('/enrollment-codes', body);

  expect(response.data.field_errors).toHaveProperty('expires_at');
});

it('returns the first code for a repeated request_id', async () => {
  const { adminClient } = await createTestServer();
  const body = { ...ONE_HOUR_CODE, request_id: 'new-code' };
  const code = await getData(adminClient.post('/enrollment-codes', body));

  const response = await adminClient.post('/enrollment-codes', body);

  expect(response.data).toEqual(code);
});

it("returns the code's group", async () => {
  const { adminClient } = await createTestServer();
  const { id, name } = await createGroup(adminClient);

  const code = await createEnrollmentCode(adminClient, { group_id: id });

  expect(code).toMatchObject({ group_id: id, group: { id, name } });
});

it("refuses another organisation's group", async () => {
  const { id } = await createGroup((await createTestServer()).adminClient);
  const { adminClient } = await createTestServer();

  const response = await adminClient.post('/enrollment-codes', {
    ...ONE_HOUR_CODE,
    group_id: id,
  });

  expect(response.status).toBe(404);
});

describe('location_enabled of a validated code', () => {
  async function isLocationEnabled(adminClient, { group_id, serial } = {}) {
    const { code } = await createEnrollmentCode(adminClient, { group_id });
    const validation = await getData(
      adminClient.post('/enrollment-codes/validate', { code, serial }),
    );
    return validation.location_enabled;
  }

  async function createTrackedGroupDevice() {
    const { adminClient, device } = await createServerWithDevice();
    const group = await createGroupWithPolicy(
      adminClient,
      'Vans',
      LOCATION_POLICY,
    );
    await assignGroup(adminClient, group.id, device.id);
    return { adminClient, group, serial: device.serial };
  }

  it('includes a policy for all devices', async () => {
    const { adminClient } = await createTestServer();
    const policy = await createPolicy(adminClient, LOCATION_POLICY);
    await setPolicyScope(adminClient, policy.id, {
      includes_all_devices: true,
    });

    expect(await isLocationEnabled(adminClient)).toBe(true);
  });

  it("includes a policy of the code's group", async () => {
    const { adminClient, group } = await createTrackedGroupDevice();

    expect(await isLocationEnabled(adminClient, { group_id: group.id })).toBe(
      true,
    );
  });

  it('includes a policy that the tablet keeps in a hand-over', async () => {
    const { adminClient, device } = await createPolicyScenario(LOCATION_POLICY);

    expect(
      await isLocationEnabled(adminClient, {
        serial: device.serial.toUpperCase(),
      }),
    ).toBe(true);
  });

  it('includes the group that the tablet keeps in a hand-over', async () => {
    const { adminClient, serial } = await createTrackedGroupDevice();

    expect(await isLocationEnabled(adminClient, { serial })).toBe(true);
  });

  it("excludes the group that the code's group replaces", async () => {
    const { adminClient, serial } = await createTrackedGroupDevice();
    const office = await createGroup(adminClient, 'Office');

    expect(
      await isLocationEnabled(adminClient, { serial, group_id: office.id }),
    ).toBe(false);
  });

  it("excludes another organisation's tablet with the same serial", async () => {
    const { device } = await createPolicyScenario(LOCATION_POLICY);
    const { adminClient } = await createTestServer();

    expect(
      await isLocationEnabled(adminClient, { serial: device.serial }),
    ).toBe(false);
  });
});
