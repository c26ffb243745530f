import { HOUR_MS } from '../../src/time';
import { createAsset } from '../assets/assetRequests';
import { createAdminClient, generateCredentials } from './accounts';
import { createCertificate } from './certificates';
import { deliverCommand, forceRetireDevice, sendCommand } from './commands';
import { listAlerts } from './consoleQueries';
import { createTestServer } from './createTestServer';
import { createEnrolledDevice, createEnrollmentCode } from './devices';
import { createGroup } from './groups';
import { sendMessage } from './messages';
import { createDownloadUrl, createPolicy, VPN } from './policies';
import { getData, TestClient } from './TestClient';

/** Gives the admin's organisation one record of each kind that a request can name. */
export async function createRecords(adminClient) {
  const policy = await createPolicy(adminClient, {
    vpn: VPN,
    home_limit_mb: 1000,
    location_interval_min: 30,
  });
  const device = await createEnrolledDevice(adminClient, {
    policyIds: [policy.id],
  });
  const failedCommand = await deliverCommand(adminClient, device, 'checkin');
  const {
    action_items: [item],
    usage,
    sync_version: syncVersion,
  } = await device.checkIn({
    failed_commands: [{ id: failedCommand.id, reason: 'Timeout' }],
  });
  await getData(device.client.post('/unenroll-request'));
  const usedCertificate = await createCertificate(adminClient);
  await createPolicy(adminClient, { cert_ids: [usedCertificate.id] });
  const [alert] = await listAlerts(adminClient);
  return {
    adminClient,
    policy,
    device,
    failedCommand,
    item,
    usage,
    syncVersion,
    alert,
    now: adminClient.server.clock.now(),
    userId: device.client.account.user_id,
    formerMember: await getData(
      adminClient.post('/members', {
        ...generateCredentials(),
        display_name: 'Former Employee',
        is_active: false,
      }),
    ),
    unusedPolicy: await createPolicy(adminClient),
    certificate: await createCertificate(adminClient),
    usedCertificate,
    asset: await createAsset(adminClient),
    group: await createGroup(adminClient),
    code: (await createEnrollmentCode(adminClient, { max_uses: 10_000 })).code,
    queuedCommand: await sendCommand(adminClient, device, 'inventory'),
    message: await sendMessage(adminClient, { device_ids: [device.id] }),
    downloadUrl: new URL(await createDownloadUrl({ device, item })),
  };
}

export async function createServerWithRecords() {
  const server = await createTestServer();
  return { ...server, records: await createRecords(server.adminClient) };
}

/** The admin is signed in on an enrolled tablet, so that agent routes get as far as looking up the record. */
async function createForeignAdminClient(server) {
  const adminClient = await createAdminClient(server);
  const { client } = await createEnrolledDevice(adminClient, {
    memberClient: adminClient,
  });
  return client;
}

/** `callers.employee` owns `records.device`. Those who may change the records come last. */
export async function createServerWithCallers() {
  const server = await createTestServer();
  const { adminClient, clock } = server;

  const expiredDevice = await createEnrolledDevice(adminClient, {
    memberClient: adminClient,
  });
  clock.advanceTime(HOUR_MS);
  await adminClient.refreshTokens();

  const deactivatedDevice = await createEnrolledDevice(adminClient);
  await getData(
    adminClient.patch(`/members/${deactivatedDevice.client.account.user_id}`, {
      role: 'admin',
      is_active: false,
    }),
  );

  const retiredDevice = await createEnrolledDevice(adminClient, {
    memberClient: adminClient,
  });
  await forceRetireDevice(adminClient, retiredDevice.id);

  const records = await createRecords(adminClient);
  const callers = {
    noToken: Object.assign(new TestClient(server), {
      credentials: generateCredentials(),
    }),
    expiredToken: expiredDevice.client,
    deactivatedMember: deactivatedDevice.client,
    closedEnrollment: retiredDevice.client,
    foreignAdmin: await createForeignAdminClient(server),
    otherEmployee: (await createEnrolledDevice(adminClient)).client,
    employee: records.device.client,
    admin: adminClient,
  };
  return { ...server, records, callers };
}
