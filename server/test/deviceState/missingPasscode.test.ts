import { expect, it } from 'vitest';
import { listEventsOfType } from '../support/consoleQueries';
import { installActionItem } from '../support/policies';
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
