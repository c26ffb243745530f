import { parse } from 'plist';
import { createEnrolledDevice } from './devices';
import { createPolicy } from './policies';

/** Enrolls a tablet with a new policy that has one payload. Returns that payload and its download. */
export async function deliverPayload(adminClient, platform, policyFields) {
  const policy = await createPolicy(adminClient, {
    name: 'Depot',
    wifi: null,
    ...policyFields,
  });
  const device = await createEnrolledDevice(adminClient, {
    inventory: { platform },
    policyIds: [policy.id],
  });
  const [{ payload }] = (await device.checkIn()).action_items;
  return {
    payload,
    ...(await device.client.get(`/payloads/${payload.id}/file`)),
  };
}

/** The `PayloadContent` of the profile that an iPad receives. */
export async function deliverApplePayloads(adminClient, policyFields) {
  const { data } = await deliverPayload(adminClient, 'ios', policyFields);
  return parse(data).PayloadContent;
}
