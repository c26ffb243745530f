import { addMilliseconds, DAY_MS } from '../../src/time';
import { createCertificate } from './certificates';
import { createTestServer } from './createTestServer';
import { createEnrolledDevice } from './devices';
import { createPolicy } from './policies';

async function enrollWithPolicy(server, policyFields, inventory) {
  const { adminClient } = server;
  const policy = await createPolicy(adminClient, policyFields);
  const device = await createEnrolledDevice(adminClient, {
    inventory,
    policyIds: [policy.id],
  });
  const { action_items } = await device.checkIn();
  return { ...server, policy, device, item: action_items[0] };
}

/** Starts a server with one tablet that has one policy (Wi-Fi by default). `item` is its first action item. */
export async function createPolicyScenario(policyFields = {}, inventory = {}) {
  return enrollWithPolicy(await createTestServer(), policyFields, inventory);
}

/** The same, with a policy that holds only a certificate, which expires after exactly `lifetimeMs`. */
export async function createCertificateScenario(lifetimeMs = DAY_MS) {
  const server = await createTestServer({ startTime: '2030-03-01T12:00:00Z' });
  const certificate = await createCertificate(server.adminClient, {
    expiresAt: addMilliseconds(server.clock.now(), lifetimeMs),
  });
  const policyFields = { wifi: null, cert_ids: [certificate.id] };
  return { ...(await enrollWithPolicy(server, policyFields, {})), certificate };
}
