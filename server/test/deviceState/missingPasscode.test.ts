import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { getDeviceDetail, listEventsOfType } from '../support/consoleQueries';
import {
  editPolicy,
  installActionItem,
  setActionState,
} from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';

function createScenarioWithoutPasscode() {
  return createPolicyScenario(
    { name: 'Depot', passcode_required: true },
    { is_passcode_set: false },
  );
}

it('fails only the confirmed passcode item of a tablet that reports no passcode', async () => {
  const { device } = await createScenarioWithoutPasscode();
  for (const item of (await device.checkIn()).action_items) {
    await installActionItem(device, item.id);
  }

  const view = await device.checkIn();

  expect(view.device).toMatchObject({
    compliance: 'noncompliant',
    compliance_reasons: ["Passcode profile 'Depot' failed: No passcode is set"],
  });
});

it('leaves an unconfirmed passcode item pending', async () => {
  const { device } = await createScenarioWithoutPasscode();

  const view = await device.checkIn();

  expect(view.device.compliance).toBe('pending');
});

it('records the failure once over several check-ins', async () => {
  const { adminClient, device, item } = await createScenarioWithoutPasscode();
  await installActionItem(device, item.id);

  await device.checkIn();
  await device.checkIn();

  expect(
    await listEventsOfType(adminClient, device.id, 'payload_failed'),
  ).toMatchObject([{ new_value: 'passcode_missing', actor: null }]);
});

it('takes a confirmation on trust until the next check-in', async () => {
  const { adminClient, device, item } = await createScenarioWithoutPasscode();

  await installActionItem(device, item.id);

  expect(
    (await getDeviceDetail(adminClient, device.id)).action_items[0].state,
  ).toBe('installed');
});

describe('a passcode that was removed', () => {
  async function removePasscode() {
    const scenario = await createScenarioWithoutPasscode();
    await installActionItem(scenario.device, scenario.item.id);
    const { server_time: removedAt } = await scenario.device.checkIn();
    scenario.clock.advanceTime(MINUTE_MS);
    return { ...scenario, removedAt };
  }

  it.each([
    [
      'its item is opened',
      ({ device, item }) =>
        setActionState(device, item.id, 'awaiting_confirmation'),
    ],
    [
      'its item is confirmed again',
      ({ device, item }) => installActionItem(device, item.id),
    ],
    [
      'the policy is renamed',
      ({ adminClient, policy }) =>
        editPolicy(adminClient, policy, { name: 'Yard' }),
    ],
    [
      'the inventory is unreadable',
      ({ device }) => device.checkIn({ inventory: {} }),
    ],
  ])('keeps its reason and start when %s', async (_title, applyChange) => {
    const scenario = await removePasscode();

    await applyChange(scenario);

    const detail = await getDeviceDetail(
      scenario.adminClient,
      scenario.device.id,
    );
    expect(detail.compliance_details[0]).toMatchObject({
      code: 'payload_failed',
      message: expect.stringContaining('No passcode is set'),
      started_at: scenario.removedAt,
    });
  });

  it('leaves only its item pending once the tablet reports a new one', async () => {
    const { device, item } = await removePasscode();
    device.inventory.is_passcode_set = true;

    const view = await device.checkIn();

    expect(view.device.compliance).toBe('pending');
    expect(view.action_items[0]).toMatchObject({
      id: item.id,
      state: 'pending',
    });
  });
});
