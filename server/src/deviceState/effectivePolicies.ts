import type {
  DeviceFacts,
  IntendedPolicy,
  PolicyFacts,
  SharedFacts,
  StoredPolicy,
} from './facts';

/** The lowest rank names the source of a policy that reaches a device in several ways. */
const SOURCE_RANKS = { device: 0, group: 1, all_devices: 2 };

export interface EffectivePolicy {
  policy: PolicyFacts;
  intent: IntendedPolicy;
  /** Undefined when the policy is new to the device. */
  stored: StoredPolicy | undefined;
}

function findIntent(
  device: DeviceFacts,
  policyId: string,
): IntendedPolicy | undefined {
  return device.intendedPolicies
    .filter(intent => intent.policy_id === policyId)
    .sort(
      (first, second) =>
        SOURCE_RANKS[first.source] - SOURCE_RANKS[second.source],
    )[0];
}

/** The policies that the device should have, in the order in which they reached it. */
export function listEffectivePolicies(
  device: DeviceFacts,
  { policiesById }: SharedFacts,
): EffectivePolicy[] {
  const policyIds = new Set(
    [...device.storedPolicies, ...device.intendedPolicies].map(
      row => row.policy_id,
    ),
  );
  return [...policyIds].flatMap(policyId => {
    const policy = policiesById.get(policyId);
    const intent = findIntent(device, policyId);
    const stored = device.storedPolicies.find(
      row => row.policy_id === policyId,
    );
    return policy && intent ? [{ policy, intent, stored }] : [];
  });
}
