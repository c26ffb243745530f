import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { advanceDays } from '../fleet/fixtures';
import {
  getDeviceDetail,
  listAuditEvents,
  listEvents,
} from '../support/consoleQueries';
import { createServerWithDevice } from '../support/devices';
import { getData } from '../support/TestClient';
import { createAsset, listAssets } from './assetRequests';

async function createServerWithSpares() {
  const { adminClient, device } = await createServerWithDevice();
  const spareIds = [];
  for (const asset_tag of ['TAB-1', 'TAB-2', 'TAB-3']) {
    spareIds.push((await createAsset(adminClient, { asset_tag })).id);
  }
  const { asset_id } = await getDeviceDetail(adminClient, device.id);
  return { adminClient, device, spareIds, enrolledId: asset_id };
}

function setStates(adminClient, asset_ids, asset_state, request_id?) {
  return getData(
    adminClient.patch('/assets', { asset_ids, asset_state, request_id }),
  );
}

it('changes only the named assets', async () => {
  const { adminClient, spareIds } = await createServerWithSpares();

  await setStates(adminClient, spareIds.slice(0, 2), 'in_repair');

  expect(await listAssets(adminClient, { is_enrolled: false })).toMatchObject([
    { name: 'TAB-1', asset_state: 'in_repair' },
    { name: 'TAB-2', asset_state: 'in_repair' },
    { name: 'TAB-3', asset_state: 'in_stock' },
  ]);
});

it('counts only the assets that had another state', async () => {
  const { adminClient, spareIds, enrolledId } = await createServerWithSpares();

  const result = await setStates(
    adminClient,
    [...spareIds, enrolledId],
    'in_stock',
  );

  expect(result).toEqual({ changed_count: 1 });
});

it('counts a repeated id once', async () => {
  const { adminClient, spareIds } = await createServerWithSpares();

  const result = await setStates(
    adminClient,
    [...spareIds, ...spareIds],
    'lost',
  );

  expect(result).toEqual({ changed_count: 3 });
});

it('answers a repeated request with the first count', async () => {
  const { adminClient, spareIds } = await createServerWithSpares();
  const requestId = randomUUID();
  await setStates(adminClient, spareIds, 'lost', requestId);

  const result = await setStates(adminClient, spareIds, 'lost', requestId);

  expect(result).toEqual({ changed_count: 3 });
});

it("is one entry in each asset's Activity", async () => {
  const { adminClient, spareIds } = await createServerWithSpares();

  await setStates(adminClient, spareIds, 'lost');

  const [event] = await listAuditEvents(adminClient, {
    subject_id: spareIds[1],
  });
  expect(event).toMatchObject({
    subject: { name: '3 assets' },
    changes: [
      { field: 'asset_state', old_value: 'in_stock', new_value: 'lost' },
    ],
  });
});

it('records no old state when the assets had different ones', async () => {
  const { adminClient, spareIds, enrolledId } = await createServerWithSpares();

  await setStates(adminClient, [...spareIds, enrolledId], 'lost');

  const [event] = await listAuditEvents(adminClient, { kind: 'asset' });
  expect(event.changes).toMatchObject([{ old_value: null, new_value: 'lost' }]);
});

it("is recorded in the history of an asset's device", async () => {
  const { adminClient, device, enrolledId } = await createServerWithSpares();

  await setStates(adminClient, [enrolledId], 'in_repair');

  const [event] = await listEvents(adminClient, device.id);
  expect(event).toMatchObject({ old_value: 'in_use', new_value: 'in_repair' });
});

it("ends the overdue check-in of an asset's device", async () => {
  const { adminClient, device, enrolledId } = await createServerWithSpares();
  await advanceDays(adminClient, 8);

  await setStates(adminClient, [enrolledId], 'in_stock');

  expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
    compliance: 'compliant',
  });
});
