import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { getDeviceDetail, listEventsOfType } from '../support/consoleQueries';
import { createEnrolledDevice } from '../support/devices';
import {
  editPolicy,
  installActionItem,
  setActionState,
} from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';

function postState(device, item, state) {
  return device.client.post(`/actions/${item.id}/state`, { state });
}

it('returns the updated item as the next check-in lists it', async () => {
  const { clock, device, item } = await createPolicyScenario();
  const { sync_version } = await device.checkIn();
  clock.advanceTime(MINUTE_MS);

  const updatedItem = await setActionState(device, item.id, 'downloaded');

  expect(updatedItem).toEqual({
    ...item,
    state: 'downloaded',
    updated_at: clock.now().toISOString(),
  });
  expect((await device.checkIn({ sync_version })).action_items).toEqual([
    updatedItem,
  ]);
});

it.each([
  [undefined, 'user'],
  ['system', 'system'],
])('stores confirmed_by %s as %s', async (confirmed_by, expectedSource) => {
  const { device, item } = await createPolicyScenario();
  await setActionState(device, item.id, 'awaiting_confirmation');

  await setActionState(device, item.id, 'installed', { confirmed_by });

  expect((await device.checkIn()).action_items).toMatchObject([
    { state: 'installed', confirmed_by: expectedSource },
  ]);
});

it('accepts a confirmation again after its response was lost, with one event', async () => {
  const { adminClient, clock, device, item } = await createPolicyScenario();
  const installedItem = await installActionItem(device, item.id);
  clock.advanceTime(MINUTE_MS);

  const response = await postState(device, item, 'installed');

  expect(response.data).toEqual(installedItem);
  expect(
    await listEventsOfType(adminClient, device.id, 'payload_installed'),
  ).toMatchObject([
    {
      subject: "Wi-Fi profile 'Warehouse'",
      new_value: 'user',
      actor: { display_name: 'Test Employee' },
    },
  ]);
  expect((await getDeviceDetail(adminClient, device.id)).compliance).toBe(
    'compliant',
  );
});

it('records one event for concurrent reports of the same failure', async () => {
  const { adminClient, device, item } = await createPolicyScenario();

  await Promise.all(
    Array.from({ length: 5 }, () => setActionState(device, item.id, 'failed')),
  );

  expect(
    await listEventsOfType(adminClient, device.id, 'payload_failed'),
  ).toMatchObject([{ new_value: 'install_failed' }]);
});

it('replaces the failure reason when a retry fails differently', async () => {
  const { device, item } = await createPolicyScenario();
  await setActionState(device, item.id, 'failed', {
    failure_reason: 'hash_mismatch',
  });

  await setActionState(device, item.id, 'failed', {
    failure_reason: 'install_failed',
  });

  expect((await device.checkIn()).device.compliance_reasons).toEqual([
    "Wi-Fi profile 'Warehouse' failed: Could not be installed",
  ]);
});

it('clears the failure when a failed item is retried', async () => {
  const { device, item } = await createPolicyScenario();
  await setActionState(device, item.id, 'failed');

  await setActionState(device, item.id, 'downloaded');

  expect(await device.checkIn()).toMatchObject({
    action_items: [{ failure_reason: null }],
    device: { compliance: 'pending' },
  });
});

it('refuses to confirm an item that was never opened', async () => {
  const { device, item } = await createPolicyScenario();

  const response = await postState(device, item, 'installed');

  expect(response.status).toBe(409);
  expect(response.data.code).toBe('invalid_transition');
});

it('lets an installed item be started again', async () => {
  const { device, item } = await createPolicyScenario();
  await installActionItem(device, item.id);

  const response = await postState(device, item, 'awaiting_confirmation');

  expect(response.data.state).toBe('awaiting_confirmation');
});

it('does not let a late confirmation satisfy a newer version', async () => {
  const { adminClient, policy, device, item } = await createPolicyScenario();
  await setActionState(device, item.id, 'awaiting_confirmation');
  await editPolicy(adminClient, policy, { name: 'Renamed' });

  const response = await postState(device, item, 'installed');

  expect(response.status).toBe(409);
  expect((await device.checkIn()).device.compliance).toBe('pending');
});

it("returns 404 for another tablet's item", async () => {
  const { adminClient, policy, item } = await createPolicyScenario();
  const otherDevice = await createEnrolledDevice(adminClient, {
    policyIds: [policy.id],
  });

  const response = await postState(otherDevice, item, 'failed');

  expect(response.status).toBe(404);
});
