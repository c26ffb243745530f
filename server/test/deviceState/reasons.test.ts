import { describe, expect, it } from 'vitest';
import { drainReconciliationQueue } from '../../src/deviceState/reconciliationQueue';
import { DAY_MS, MINUTE_MS } from '../../src/time';
import { forceRetireDevice } from '../support/commands';
import { getDeviceDetail } from '../support/consoleQueries';
import {
  installActionItem,
  MAIL,
  setActionState,
  unassignPolicy,
} from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';

it.each(['pending', 'downloaded', 'awaiting_confirmation'])(
  'is Pending while an item is %s',
  async state => {
    const { adminClient, clock, device, item } = await createPolicyScenario();
    const queuedAt = clock.now().toISOString();
    clock.advanceTime(MINUTE_MS);

    await setActionState(device, item.id, state);

    expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
      compliance: 'pending',
      compliance_details: [
        {
          code: 'action_pending',
          message: "Wi-Fi profile 'Warehouse' is not installed yet",
          remediation: 'Install it from Actions on the tablet.',
          started_at: queuedAt,
          action_item_id: item.id,
        },
      ],
    });
  },
);

it('is Non-compliant with a reason that names the damaged file', async () => {
  const { adminClient, device, item } = await createPolicyScenario();

  await setActionState(device, item.id, 'failed', {
    failure_reason: 'hash_mismatch',
  });

  expect(await getDeviceDetail(adminClient, device.id)).toMatchObject({
    compliance: 'noncompliant',
    compliance_details: [
      {
        code: 'payload_failed',
        message: "Wi-Fi profile 'Warehouse' failed: File damaged, retry",
        remediation: 'Download it again from Actions on the tablet.',
        action_item_id: item.id,
      },
    ],
  });
});

it('stays Pending until the last item is installed', async () => {
  const { adminClient, device, item } = await createPolicyScenario({
    mail: MAIL,
  });

  await installActionItem(device, item.id);

  expect((await getDeviceDetail(adminClient, device.id)).compliance).toBe(
    'pending',
  );
});

it.each([
  [15, 'denied', 'noncompliant', ['Location off – permission denied']],
  [15, 'undetermined', 'pending', ['Location is not turned on yet']],
  [15, 'granted', 'compliant', []],
  [null, 'denied', 'compliant', []],
])(
  'with location interval %s and permission %s is %s',
  async (
    location_interval_min,
    location_permission,
    compliance,
    compliance_reasons,
  ) => {
    const { device } = await createPolicyScenario({
      wifi: null,
      location_interval_min,
    });
    const { sync_version } = await device.checkIn({
      location_permission: 'denied',
    });

    await device.checkIn({ sync_version, location_permission });

    expect((await device.checkIn()).device).toMatchObject({
      compliance,
      compliance_reasons,
    });
  },
);

describe('a device with every kind of reason', () => {
  async function createNoncompliantDevice() {
    const scenario = await createPolicyScenario({
      mail: MAIL,
      location_interval_min: 15,
    });
    await scenario.device.checkIn({ location_permission: 'denied' });
    await setActionState(scenario.device, scenario.item.id, 'failed');
    scenario.clock.advanceTime(8 * DAY_MS);
    await drainReconciliationQueue(scenario.context);
    await scenario.adminClient.refreshTokens();
    return scenario;
  }

  it('lists the most severe reason first', async () => {
    const { adminClient, device } = await createNoncompliantDevice();

    const { compliance_details } = await getDeviceDetail(
      adminClient,
      device.id,
    );

    expect(compliance_details.map(reason => reason.code)).toEqual([
      'payload_failed',
      'checkin_overdue',
      'location_permission_denied',
      'action_pending',
    ]);
  });

  it('has no open reason once it is retired', async () => {
    const { adminClient, context, device } = await createNoncompliantDevice();

    await forceRetireDevice(adminClient, device.id);
    await drainReconciliationQueue(context);

    expect(
      (await getDeviceDetail(adminClient, device.id)).compliance_details,
    ).toEqual([]);
  });
});

it("keeps a reason's start when its stored text is not today's wording", async () => {
  const { context, clock, device } = await createPolicyScenario();
  const { compliance_details } = (await device.checkIn()).device;
  await context.db
    .updateTable('compliance_reasons')
    .set({ message: 'Older wording' })
    .where('device_id', '=', device.id)
    .execute();
  clock.advanceTime(MINUTE_MS);

  const view = await device.checkIn({ location_permission: 'granted' });

  expect(view.device.compliance_details).toEqual(compliance_details);
});

it.each([
  ['fixed', ({ device, item }) => installActionItem(device, item.id)],
  [
    'superseded',
    ({ device, item }) => setActionState(device, item.id, 'failed'),
  ],
  [
    'not_required',
    ({ adminClient, policy, device }) =>
      unassignPolicy(adminClient, policy.id, device.id),
  ],
  [
    'retired',
    ({ adminClient, device }) => forceRetireDevice(adminClient, device.id),
  ],
])('records that a reason ended as %s', async (resolution, endReason) => {
  const scenario = await createPolicyScenario();

  await endReason(scenario);

  const history = await scenario.adminClient.get(
    `/devices/${scenario.device.id}/compliance-history`,
  );
  expect(history.data.items.at(-1)).toMatchObject({
    code: 'action_pending',
    resolution,
  });
});
