import { parse } from 'csv-parse/sync';
import { addMilliseconds, DAY_MS } from '../../src/time';
import { createCertificate } from '../support/certificates';
import { createEnrolledDevice } from '../support/devices';
import { createPolicy, setActionState } from '../support/policies';
import { getData } from '../support/TestClient';

export function createNamedDevice(adminClient, name, options = {}) {
  return createEnrolledDevice(adminClient, {
    ...options,
    inventory: { name, ...options.inventory },
  });
}

export async function createPendingDevice(adminClient, name) {
  const policy = await createPolicy(adminClient, { name: 'Warehouse' });
  const device = await createNamedDevice(adminClient, name, {
    policyIds: [policy.id],
  });
  const { action_items } = await device.checkIn();
  return Object.assign(device, { actionItemId: action_items[0].id });
}

export async function createNoncompliantDevice(adminClient, name) {
  const device = await createPendingDevice(adminClient, name);
  await setActionState(device, device.actionItemId, 'failed', {
    failure_reason: 'hash_mismatch',
  });
  return device;
}

export async function createDeviceWithCertificate(
  adminClient,
  name,
  validityDays,
) {
  const certificate = await createCertificate(adminClient, {
    name: 'Company root',
    expiresAt: addMilliseconds(
      adminClient.server.clock.now(),
      validityDays * DAY_MS,
    ),
  });
  const policy = await createPolicy(adminClient, {
    cert_ids: [certificate.id],
  });
  return createNamedDevice(adminClient, name, { policyIds: [policy.id] });
}

/** Also refreshes the admin's access token, which the jump may have expired. */
export async function setTime(adminClient, isoTime) {
  adminClient.server.clock.setTime(isoTime);
  await adminClient.refreshTokens();
}

export function advanceDays(adminClient, dayCount) {
  const now = adminClient.server.clock.now();
  return setTime(
    adminClient,
    addMilliseconds(now, dayCount * DAY_MS).toISOString(),
  );
}

export async function listDeviceNames(adminClient, query) {
  const { items } = await getData(adminClient.get('/devices', query));
  return items.map(device => device.name);
}

/** Returns one object per CSV row, keyed by header. */
export async function exportRecords(adminClient, query) {
  const csvText = await getData(adminClient.get('/devices/export', query));
  return parse(csvText, { bom: true, columns: true });
}

/** Inserts bare rows, for tests that need many devices and none of their behaviour. */
export async function insertDevices(
  { server, account },
  deviceCount,
  notes = null,
) {
  await server.context.pool.query(
    `INSERT INTO devices (org_id, user_id, serial, serial_source, notes, enrolled_at, last_checkin)
     SELECT $1, $2, 'BULK' || index, 'hardware', $5, $3, $3 FROM generate_series(1, $4) AS index`,
    [account.org_id, account.user_id, server.clock.now(), deviceCount, notes],
  );
}
