import { createMemberClient } from '../support/accounts';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { createPolicy } from '../support/policies';
import { getData } from '../support/TestClient';

/** The member has a tablet that reports its location. */
export async function createServerWithMember(displayName = 'Zoë Müller') {
  const server = await createTestServer();
  const { adminClient } = server;
  const memberClient = await createMemberClient(adminClient, {
    display_name: displayName,
  });
  const policy = await createPolicy(adminClient, { location_interval_min: 30 });
  const device = await createEnrolledDevice(adminClient, {
    memberClient,
    policyIds: [policy.id],
  });
  return {
    ...server,
    memberClient,
    device,
    memberPath: `/members/${memberClient.account.user_id}`,
  };
}

export async function handOverDevice({ adminClient, device }, displayName) {
  const memberClient = await createMemberClient(adminClient, {
    display_name: displayName,
  });
  return createEnrolledDevice(adminClient, {
    memberClient,
    serial: device.serial,
  });
}

export async function eraseMember({ adminClient, memberPath }) {
  await getData(adminClient.patch(memberPath, { is_active: false }));
  return getData(adminClient.post(`${memberPath}/erase`));
}
