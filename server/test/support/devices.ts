import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../src/time';
import { createMemberClient, createSignedInClient } from './accounts';
import { createTestServer } from './createTestServer';
import { getData } from './TestClient';

const IPAD_INVENTORY = {
  platform: 'ios',
  name: 'Test tablet',
  manufacturer: 'Apple',
  model: 'iPad Air',
  os_version: '18.1',
  app_version: '1.0.0',
  storage_total_mb: 128_000,
  storage_free_mb: 64_000,
  memory_total_mb: 8000,
  battery_pct: 80,
  is_charging: false,
  is_passcode_set: true,
  connection_type: 'wifi',
  wifi_ssid: 'Office',
  ip: '192.0.2.10',
  carrier: null,
};

const ANDROID_INVENTORY = {
  ...IPAD_INVENTORY,
  platform: 'android',
  manufacturer: 'Samsung',
  model: 'Galaxy Tab S9',
  os_version: '14',
};

/** A simulated tablet. It sends `inventory` at each check-in, and `sync_version` only when told to. */
class TestDevice {
  constructor(client, enrollment, inventory) {
    this.id = enrollment.device.id;
    this.enrollmentId = enrollment.enrollment_id;
    this.serial = enrollment.device.serial;
    this.inventory = inventory;
    this.client = client;
  }

  /** Returns the response body. Like the app, it answers a 401 with one token refresh. */
  async checkIn(bodyOverrides = {}) {
    const body = { inventory: this.inventory, ...bodyOverrides };
    const response = await this.client.post('/checkin', body);
    if (response.status !== 401) {
      return getData(response);
    }
    await this.client.refreshTokens();
    return getData(this.client.post('/checkin', body));
  }
}

/** By default the code has one use and expires after a day. */
export function createEnrollmentCode(adminClient, overrides = {}) {
  return getData(
    adminClient.post('/enrollment-codes', {
      expires_at: addMilliseconds(adminClient.server.clock.now(), DAY_MS),
      max_uses: 1,
      ...overrides,
    }),
  );
}

/**
 * `inventory` overrides single fields. The tablet signs in with tokens of its own, as the member of
 * `memberClient` or else as a new employee, so agent routes are called through `device.client`.
 */
export async function createEnrolledDevice(
  adminClient,
  { serial = randomUUID(), inventory = {}, policyIds, memberClient } = {},
) {
  const { code } = await createEnrollmentCode(adminClient, {
    policy_ids: policyIds,
  });
  const client = memberClient
    ? await createSignedInClient(memberClient.server, memberClient.credentials)
    : await createMemberClient(adminClient);
  const fullInventory = {
    ...(inventory.platform === 'android' ? ANDROID_INVENTORY : IPAD_INVENTORY),
    ...inventory,
  };
  const enrollment = await getData(
    client.post('/enroll', { code, serial, inventory: fullInventory }),
  );
  return new TestDevice(client, enrollment, fullInventory);
}

/** Starts a server with one tablet that has checked in. `syncVersion` is that of its current view. */
export async function createServerWithDevice(deviceOptions) {
  const server = await createTestServer();
  const device = await createEnrolledDevice(server.adminClient, deviceOptions);
  const { sync_version: syncVersion } = await device.checkIn();
  return { ...server, device, syncVersion };
}
