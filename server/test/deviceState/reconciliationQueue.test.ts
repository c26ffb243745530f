import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { closeEnrollments } from '../../src/deviceState/lifecycle';
import { lockDevices } from '../../src/deviceState/locks';
import { reconcileDevices } from '../../src/deviceState/reconcileDevices';
import { drainReconciliationQueue } from '../../src/deviceState/reconciliationQueue';
import { insertDevices } from '../fleet/fixtures';
import { getDeviceDetail } from '../support/consoleQueries';
import { editPolicy, setActionState, WIFI } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries';

const NEW_WIFI = { ...WIFI, ssid: 'New network' };
const NEW_ITEMS = [{ state: 'pending', payload: { subject: NEW_WIFI.ssid } }];

/** The policy reaches 1,001 devices, which is one more than a request reconciles itself. */
async function createLargeFleet() {
  const scenario = await createPolicyScenario();
  const { adminClient, context, clock, policy } = scenario;
  await insertDevices(adminClient, 1000);
  await sql`
    INSERT INTO policy_scopes (policy_id, org_id, assigned_at) VALUES (${policy.id}, ${policy.org_id}, ${clock.now()})
  `.execute(context.db);
  return scenario;
}

describe('an edit for more than 1,000 devices', () => {
  it('is answered while one of its devices is locked', async () => {
    const { adminClient, context, policy, device } = await createLargeFleet();

    const editedPolicy = await context.db
      .transaction()
      .execute(async transaction => {
        await lockDevices(transaction, [device.id]);
        return editPolicy(adminClient, policy, { wifi: NEW_WIFI });
      });

    expect(editedPolicy).toMatchObject({
      version: 2,
      queued_device_count: 1001,
    });
  });

  it('has reached every device once the queue is drained', async () => {
    const { adminClient, context, policy } = await createLargeFleet();
    await editPolicy(adminClient, policy, { wifi: NEW_WIFI });

    await drainReconciliationQueue(context);

    expect(
      await getData(adminClient.get(`/policies/${policy.id}`)),
    ).toMatchObject({
      device_count: 1001,
      queued_device_count: 0,
    });
  });

  it('reaches a tablet that checks in before the queue is drained', async () => {
    const { adminClient, policy, device } = await createLargeFleet();
    const { sync_version } = await device.checkIn();
    await editPolicy(adminClient, policy, { wifi: NEW_WIFI });

    const view = await device.checkIn({ sync_version });

    expect(view.action_items).toMatchObject(NEW_ITEMS);
  });

  it('shows on a device that an admin opens before the queue is drained', async () => {
    const { adminClient, policy, device } = await createLargeFleet();
    await editPolicy(adminClient, policy, { wifi: NEW_WIFI });

    const detail = await getDeviceDetail(adminClient, device.id);

    expect(detail.action_items).toMatchObject(NEW_ITEMS);
  });

  it('refuses a confirmation of the old item before the queue is drained', async () => {
    const { adminClient, policy, device, item } = await createLargeFleet();
    await setActionState(device, item.id, 'awaiting_confirmation');
    await editPolicy(adminClient, policy, { wifi: NEW_WIFI });

    await expect(setActionState(device, item.id, 'installed')).rejects.toThrow(
      'got 409',
    );
  });
});

it('keeps a change that commits while its device is being reconciled', async () => {
  const { adminClient, context, clock, policy, device } =
    await createLargeFleet();

  await context.db.transaction().execute(async transaction => {
    await lockDevices(transaction, [device.id]);
    await reconcileDevices(transaction, [device.id], clock.now());
    await editPolicy(adminClient, policy, { wifi: NEW_WIFI });
  });

  expect((await device.checkIn()).action_items).toMatchObject(NEW_ITEMS);
});

it("answers 410 when the enrollment closes while a tablet's write waits for its device", async () => {
  const { context, device, item } = await createPolicyScenario();
  let pendingResponse;

  await context.db.transaction().execute(async transaction => {
    await lockDevices(transaction, [device.id]);
    pendingResponse = device.client.post(`/actions/${item.id}/state`, {
      state: 'failed',
    });
    await waitForBlockedQueries(context, 1);
    await closeEnrollments(
      transaction,
      [device.id],
      'Closed by the test',
      context.clock.now(),
    );
  });

  expect((await pendingResponse).status).toBe(410);
});
