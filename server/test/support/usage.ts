import { createTestServer } from './createTestServer';
import { createEnrolledDevice } from './devices';
import { createPolicy } from './policies';
import { getData } from './TestClient';

/** The server has one device, whose policy allows 1,000 MB at home and 100 MB roaming by default. */
export async function createServerWithDataLimit({
  timeZone,
  startTime = '2027-03-20T12:00:00Z',
  ...policyOverrides
} = {}) {
  const server = await createTestServer({ timeZone, startTime });
  const policy = await createPolicy(server.adminClient, {
    home_limit_mb: 1000,
    roaming_limit_mb: 100,
    ...policyOverrides,
  });
  const device = await createEnrolledDevice(server.adminClient, {
    policyIds: [policy.id],
  });
  return { ...server, policy, device };
}

/** A total that `totals` omits is 0. */
export function enterUsage(adminClient, device, totals) {
  return getData(
    adminClient.put(`/devices/${device.id}/usage`, {
      home_mb: 0,
      roaming_mb: 0,
      ...totals,
    }),
  );
}
