import { expect, it } from 'vitest';
import { createAsset, editDevice } from '../assets/assetRequests';
import { createAdminClient } from '../support/accounts';
import { forceRetireDevice, sendCommand } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import {
  advanceDays,
  createDeviceWithCertificate,
  createNamedDevice,
  createNoncompliantDevice,
  listDeviceNames,
} from './fixtures';

async function createMixedFleet(adminClient) {
  await createNamedDevice(adminClient, 'Unreported', {
    inventory: { model: null, os_version: null },
  });
  await advanceDays(adminClient, 2);
  const fullDevice = await createNamedDevice(adminClient, 'Full', {
    inventory: { platform: 'android', storage_free_mb: 1 },
  });
  await adminClient.patch(`/devices/${fullDevice.id}`, {
    asset_state: 'in_repair',
  });
  await sendCommand(adminClient, fullDevice, 'retire');
  await createDeviceWithCertificate(adminClient, 'Two pending items', 20);
  const failedDevice = await createNoncompliantDevice(adminClient, 'Failed');
  await failedDevice.client.post('/unenroll-request');
  const retiredDevice = await createNoncompliantDevice(adminClient, 'Retired');
  await forceRetireDevice(adminClient, retiredDevice.id);
  await createNoncompliantDevice(
    await createAdminClient(adminClient.server),
    'Foreign',
  );
}

function listFiltersWithCounts(summary) {
  const countsByFilterName = {
    compliance: summary.by_compliance,
    status: summary.by_status,
    reason_code: summary.by_reason,
    warning_code: summary.by_warning,
    last_seen: summary.by_last_seen,
    asset_state: summary.by_asset_state,
  };
  return [
    { count: summary.total },
    { count: summary.retire_queued_count, is_retire_queued: true },
    ...summary.by_os_version,
    ...summary.by_model,
    ...Object.entries(countsByFilterName).flatMap(([filterName, counts]) =>
      Object.entries(counts).map(([value, count]) => ({
        [filterName]: value,
        count,
      })),
    ),
  ];
}

it("counts the organisation's devices", async () => {
  const { adminClient } = await createTestServer();
  await createMixedFleet(adminClient);

  const { data } = await adminClient.get('/devices/summary');

  expect(data).toMatchObject({
    total: 4,
    by_compliance: { compliant: 2, pending: 1, noncompliant: 1 },
    by_status: { enrolled: 3, retire_requested: 1, retired: 1 },
    retire_queued_count: 1,
    by_asset_state: { in_use: 3, in_stock: 0, in_repair: 1, lost: 0 },
    by_reason: {
      payload_failed: 1,
      checkin_overdue: 0,
      location_permission_denied: 0,
      action_pending: 1,
    },
    by_warning: {
      certificate_expiring: 1,
      certificate_expired: 0,
      storage_low: 1,
      no_policy_assigned: 2,
    },
    by_last_seen: { '24h': 3, '7d': 4, over_7d: 0, over_30d: 0 },
    by_os_version: [
      { platform: 'ios', os_version: '18.1', count: 2 },
      { platform: 'android', os_version: '14', count: 1 },
    ],
    by_model: [
      { model: 'iPad Air', count: 2 },
      { model: 'Galaxy Tab S9', count: 1 },
    ],
  });
});

it('gives each count the length of the list that it opens', async () => {
  const { adminClient } = await createTestServer();
  await createDeviceWithCertificate(adminClient, 'Abandoned', 10);
  await advanceDays(adminClient, 31);
  await createMixedFleet(adminClient);

  const { data: summary } = await adminClient.get('/devices/summary');

  for (const { count, ...filter } of listFiltersWithCounts(summary)) {
    const names = await listDeviceNames(adminClient, filter);
    expect(names, JSON.stringify(filter)).toHaveLength(count);
  }
});

it("counts the state and warranty of only an active device's asset", async () => {
  const { adminClient } = await createTestServer({
    startTime: '2026-03-31T12:00:00Z',
  });
  const fields = { asset_state: 'in_repair', warranty_end_date: '2026-04-30' };
  await createAsset(adminClient, fields);
  await editDevice(
    adminClient,
    await createNamedDevice(adminClient, 'Active'),
    fields,
  );
  const retiredDevice = await createNamedDevice(adminClient, 'Retired');
  await editDevice(adminClient, retiredDevice, fields);
  await forceRetireDevice(adminClient, retiredDevice.id);

  const { data } = await adminClient.get('/devices/summary');

  expect(data).toMatchObject({
    by_asset_state: { in_repair: 1 },
    by_warning: { warranty_expiring: 1 },
  });
});

it('returns zeros for an organisation without devices', async () => {
  const { adminClient } = await createTestServer();

  const { data } = await adminClient.get('/devices/summary');

  expect(data).toMatchObject({
    total: 0,
    by_compliance: { compliant: 0, pending: 0, noncompliant: 0 },
    by_model: [],
  });
});
