import { describe, expect, it } from 'vitest';
import { createAdminClient } from '../support/accounts';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import {
  assignPolicy,
  createPolicy,
  installActionItem,
  MAIL,
  setActionState,
} from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';

function getPolicy(adminClient, policyId) {
  return getData(adminClient.get(`/policies/${policyId}`));
}

it('pages through policies by case-insensitive name', async () => {
  const { adminClient } = await createTestServer();
  for (const name of ['Cargo', 'bay', 'Bay', 'annex']) {
    await createPolicy(adminClient, { name });
  }

  const firstPage = await getData(adminClient.get('/policies', { limit: 2 }));
  const lastPage = await getData(
    adminClient.get('/policies', { limit: 2, cursor: firstPage.next_cursor }),
  );

  const names = [...firstPage.items, ...lastPage.items].map(policy =>
    policy.name.toLowerCase(),
  );
  expect(names).toEqual(['annex', 'bay', 'bay', 'cargo']);
  expect(lastPage.next_cursor).toBeNull();
});

it("leaves out another organisation's policies", async () => {
  const { adminClient } = await createTestServer();
  await createPolicy(await createAdminClient(adminClient.server));

  const response = await adminClient.get('/policies');

  expect(response.data.items).toEqual([]);
});

describe('rollout', () => {
  it('counts each device once, by its worst item', async () => {
    const { adminClient } = await createTestServer();
    const policy = await createPolicy(adminClient, { mail: MAIL });
    for (const secondState of ['installed', 'installed', 'pending', 'failed']) {
      const device = await createEnrolledDevice(adminClient, {
        policyIds: [policy.id],
      });
      const [firstItem, secondItem] = (await device.checkIn()).action_items;
      await installActionItem(device, firstItem.id);
      await setActionState(device, secondItem.id, 'awaiting_confirmation');
      await setActionState(device, secondItem.id, secondState);
    }

    const response = await adminClient.get('/policies');

    expect(response.data.items).toMatchObject([
      { device_count: 4, rollout: { installed: 2, pending: 1, failed: 1 } },
    ]);
  });

  it("ignores the items of a device's other policy", async () => {
    const { adminClient, device, item } = await createPolicyScenario();
    const limitPolicy = await createPolicy(adminClient, {
      wifi: null,
      home_limit_mb: 500,
    });
    await assignPolicy(adminClient, limitPolicy.id, device.id);

    await setActionState(device, item.id, 'failed');

    const { rollout } = await getPolicy(adminClient, limitPolicy.id);
    expect(rollout).toEqual({ installed: 1, pending: 0, failed: 0 });
  });

  it('counts a device as pending until it reports its platform', async () => {
    const { adminClient, policy } = await createPolicyScenario(
      {},
      { platform: null },
    );

    const { rollout } = await getPolicy(adminClient, policy.id);

    expect(rollout).toEqual({ installed: 0, pending: 1, failed: 0 });
  });

  it('leaves out a retired device', async () => {
    const { adminClient, policy, device } = await createPolicyScenario();

    await forceRetireDevice(adminClient, device.id);

    expect((await getPolicy(adminClient, policy.id)).device_count).toBe(0);
  });

  it('counts a retired device again once it re-enrolls', async () => {
    const { adminClient, policy, device } = await createPolicyScenario();
    await forceRetireDevice(adminClient, device.id);

    await createEnrolledDevice(adminClient, { serial: device.serial });

    const { rollout } = await getPolicy(adminClient, policy.id);
    expect(rollout).toEqual({ installed: 0, pending: 1, failed: 0 });
  });
});
