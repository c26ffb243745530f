import type { DeviceListItem, Page } from '@tabard/contract';
import type { PolicyRequest } from '../../simulation/PolicyRequest';
import { enrollTablet } from './flows';
import type { Tablet } from './Tablet';
import type { TestOrganisation } from './TestOrganisation';

/** Enrolls the organisation's only tablet with a code that carries a new policy, and returns its device id. */
export async function enrollWithPolicy(
  tablet: Tablet,
  organisation: TestOrganisation,
  policyOverrides: Partial<PolicyRequest> = {},
): Promise<string> {
  const policy = await organisation.createPolicy(policyOverrides);
  const { code } = await organisation.createEnrollmentCode({
    policy_ids: [policy.id],
  });
  await enrollTablet(tablet, await organisation.createMember(), code);
  const { items } =
    await organisation.adminClient.get<Page<DeviceListItem>>('/devices');
  if (!items[0]) {
    throw new Error('GET /devices returned no device after enrollment');
  }
  return items[0].id;
}
