import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { drainReconciliationQueue } from '../../src/deviceState/reconciliationQueue';
import { forceRetireDevice } from '../support/commands';
import { createTestServer } from '../support/createTestServer';
import { createEnrolledDevice } from '../support/devices';
import { createPolicy, editPolicy, MAIL, WIFI } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';
import { runOverlappingRequests } from '../support/waitForBlockedQueries';

const NEW_WIFI = { ...WIFI, ssid: 'New network' };

/** Runs `firstRequest` until it writes to the queue, holds it there, and then starts `secondRequest`. */
function interleaveRequests(context, firstRequest, secondRequest) {
  return runOverlappingRequests(
    context,
    sql`LOCK TABLE reconciliation_queue IN SHARE MODE`,
    firstRequest,
    secondRequest,
  );
}

describe.each([
  ['a new tablet', ({ policy }) => ({ policyIds: [policy.id] })],
  ['a retired tablet', ({ device }) => ({ serial: device.serial })],
])('the enrollment of %s', (_description, getEnrollmentOptions) => {
  it.each([
    ['edit', 'enrollment'],
    ['enrollment', 'edit'],
  ])(
    'ends with the new version when the %s is still running as the %s starts',
    async (first, second) => {
      const scenario = await createPolicyScenario();
      const { adminClient, context, policy } = scenario;
      await forceRetireDevice(adminClient, scenario.device.id);
      const requests = {
        edit: () => editPolicy(adminClient, policy, { wifi: NEW_WIFI }),
        enrollment: () =>
          createEnrolledDevice(adminClient, getEnrollmentOptions(scenario)),
      };

      const results = await interleaveRequests(
        context,
        requests[first],
        requests[second],
      );

      const device = results[first === 'enrollment' ? 0 : 1];
      expect((await device.checkIn()).action_items).toMatchObject([
        { payload: { subject: NEW_WIFI.ssid } },
      ]);
    },
  );

  it('blocks a deletion of the policy that starts meanwhile', async () => {
    const scenario = await createPolicyScenario();
    const { adminClient, context, policy, device } = scenario;
    await forceRetireDevice(adminClient, device.id);

    const [, response] = await interleaveRequests(
      context,
      () => createEnrolledDevice(adminClient, getEnrollmentOptions(scenario)),
      () => adminClient.delete(`/policies/${policy.id}`),
    );

    expect(response.status).toBe(409);
  });
});

it('refuses the second of two overlapping edits', async () => {
  const { adminClient, context, policy } = await createPolicyScenario();
  const savePolicy = () =>
    adminClient.put(`/policies/${policy.id}`, {
      ...policy,
      name: randomUUID(),
    });

  const responses = await interleaveRequests(context, savePolicy, savePolicy);

  expect(responses.map(response => response.status)).toEqual([200, 409]);
});

it(
  'leaves one item per device and section after editing 5,000 devices during 200 check-ins',
  { timeout: 180_000 },
  async () => {
    const { adminClient, context, clock } = await createTestServer();
    const { org_id, user_id } = adminClient.account;
    const devices = await Promise.all(
      Array.from({ length: 200 }, () => createEnrolledDevice(adminClient)),
    );
    await sql`
    INSERT INTO devices (org_id, user_id, serial, serial_source, platform, enrolled_at, last_checkin)
    SELECT ${org_id}, ${user_id}, 'SN' || number, 'hardware', 'ios', ${clock.now()}, ${clock.now()}
    FROM generate_series(1, 4800) AS number
  `.execute(context.db);
    const policy = await createPolicy(adminClient, { mail: MAIL });
    await getData(
      adminClient.post('/policy-assignments', {
        filter: {},
        add_policy_ids: [policy.id],
      }),
    );

    await Promise.all([
      editPolicy(adminClient, policy, { wifi: NEW_WIFI }),
      ...devices.map(device => device.checkIn()),
    ]);

    await drainReconciliationQueue(context);

    const { rows } = await sql`
    SELECT type, policy_version, count(*) AS item_count, count(DISTINCT device_id) AS device_count
    FROM action_items JOIN payloads ON payloads.id = payload_id
    WHERE policy_id = ${policy.id} AND state <> 'cancelled'
    GROUP BY type, policy_version
    ORDER BY type
  `.execute(context.db);
    expect(rows).toEqual([
      { type: 'mail', policy_version: 2, item_count: 5000, device_count: 5000 },
      { type: 'wifi', policy_version: 2, item_count: 5000, device_count: 5000 },
    ]);
  },
);
