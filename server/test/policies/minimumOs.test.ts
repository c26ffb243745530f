import { expect, it } from 'vitest';
import { editPolicy } from '../support/policies';
import { createPolicyScenario } from '../support/policyScenario';

async function listReasonCodes(device) {
  const { compliance_details } = (await device.checkIn()).device;
  return compliance_details.map(reason => reason.code);
}

it.each([
  [{ min_ios_version: '17.10' }, { os_version: '17.9' }, ['os_outdated']],
  [{ min_ios_version: '17.9' }, { os_version: '17.10' }, []],
  [{ min_android_version: '15' }, { platform: 'android' }, ['os_outdated']],
  [{ min_ios_version: '18' }, { platform: 'android' }, []],
])(
  '%j gives a tablet with %j the reasons %j',
  async (minimum, inventory, expectedCodes) => {
    const { device } = await createPolicyScenario(
      { wifi: null, ...minimum },
      inventory,
    );

    expect(await listReasonCodes(device)).toEqual(expectedCodes);
  },
);

it('ends the reason when the minimum is removed', async () => {
  const { adminClient, policy, device } = await createPolicyScenario({
    wifi: null,
    min_ios_version: '26',
  });

  await editPolicy(adminClient, policy, { min_ios_version: null });

  expect(await listReasonCodes(device)).toEqual([]);
});
