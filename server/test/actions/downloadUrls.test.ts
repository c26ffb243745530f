import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../../src/time';
import { forceRetireDevice } from '../support/commands';
import { createEnrolledDevice } from '../support/devices';
import {
  createDownloadUrl,
  editPolicy,
  MAIL,
  unassignPolicy,
} from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';

it('returns a URL under PUBLIC_URL that expires after 5 minutes', async () => {
  const { clock, device, item } = await createPolicyScenario();

  const response = await device.client.post(
    `/payloads/${item.payload.id}/download-url`,
  );

  expect(response.data).toEqual({
    url: expect.stringContaining('https://mdm.example.com/downloads/'),
    expires_at: addMilliseconds(clock.now(), 5 * MINUTE_MS).toISOString(),
  });
});

it('serves the same bytes without a bearer token until the URL expires', async () => {
  const scenario = await createPolicyScenario();
  const url = await createDownloadUrl(scenario);
  scenario.clock.advanceTime(5 * MINUTE_MS - 1);

  const response = await scenario.anonymousClient.get(url);

  expect(response.headers['content-type']).toBe(
    'application/x-apple-aspen-config',
  );
  expect(hash('sha256', response.bytes)).toBe(scenario.item.payload.sha256);
});

it.each([
  ['5 minutes pass', ({ clock }) => clock.advanceTime(5 * MINUTE_MS)],
  [
    'the policy is edited',
    ({ adminClient, policy }) =>
      editPolicy(adminClient, policy, { name: 'Renamed' }),
  ],
  [
    'the policy is unassigned',
    ({ adminClient, policy, device }) =>
      unassignPolicy(adminClient, policy.id, device.id),
  ],
  [
    'the device is retired',
    ({ adminClient, device }) => forceRetireDevice(adminClient, device.id),
  ],
  [
    'the device re-enrolls',
    ({ adminClient, device }) =>
      createEnrolledDevice(adminClient, { serial: device.serial }),
  ],
])('returns 404 once %s', async (_cause, invalidateUrl) => {
  const scenario = await createPolicyScenario();
  const url = await createDownloadUrl(scenario);
  await invalidateUrl(scenario);

  const response = await scenario.anonymousClient.get(url);

  expect(response.status).toBe(404);
});

it.each([
  ['expires', '9999999999999', 404],
  ['signature', '0'.repeat(64), 404],
  ['signature', 'abc', 422],
])(
  'refuses a URL whose %s was changed to %s',
  async (parameter, value, expectedStatus) => {
    const scenario = await createPolicyScenario();
    const url = new URL(await createDownloadUrl(scenario));
    url.searchParams.set(parameter, value);

    const response = await scenario.anonymousClient.get(url.href);

    expect(response.status).toBe(expectedStatus);
  },
);

it("refuses one item's signature for another item", async () => {
  const scenario = await createPolicyScenario({ mail: MAIL });
  const [item, otherItem] = (await scenario.device.checkIn()).action_items;
  const url = await createDownloadUrl(scenario);

  const response = await scenario.anonymousClient.get(
    url.replace(item.id, otherItem.id),
  );

  expect(response.status).toBe(404);
});
