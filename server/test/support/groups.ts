import { randomUUID } from 'node:crypto';
import { createMemberClient } from './accounts';
import { createEnrollmentCode } from './devices';
import { createPolicy, setPolicyScope } from './policies';
import { getData } from './TestClient';

export function createGroup(adminClient, name = 'Leeds') {
  return getData(adminClient.post('/groups', { name }));
}

/** Returns the group. Its policy has the same name. */
export async function createGroupWithPolicy(adminClient, name, policyFields) {
  const group = await createGroup(adminClient, name);
  const policy = await createPolicy(adminClient, { name, ...policyFields });
  await setPolicyScope(adminClient, policy.id, { group_ids: [group.id] });
  return group;
}

export function assignGroup(adminClient, groupId, deviceId) {
  return getData(
    adminClient.post('/group-assignments', {
      device_ids: [deviceId],
      group_id: groupId,
    }),
  );
}

/** A new employee enrolls the tablet with a code that has `groupId`. Returns the device's id. */
export async function enrollInGroup(
  adminClient,
  groupId,
  serial = randomUUID(),
) {
  const { code } = await createEnrollmentCode(adminClient, {
    group_id: groupId,
  });
  const memberClient = await createMemberClient(adminClient);
  const { device } = await getData(
    memberClient.post('/enroll', { code, serial }),
  );
  return device.id;
}

export async function listDevicePolicies(adminClient, deviceId) {
  const { policies } = await getData(adminClient.get(`/devices/${deviceId}`));
  return policies.map(({ name, source }) => ({ name, source }));
}
