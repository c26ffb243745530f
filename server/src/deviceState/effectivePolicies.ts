import type {
  DeviceFacts,
  IntendedPolicy,
  PolicyFacts,
  SharedFacts,
  StoredPolicy,
} from './facts';

const SOURCES_BY_PRECEDENCE = ['device', 'group', 'all_devices'];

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
  const intents = device.intendedPolicies.filter(
    intent => intent.policy_id === policyId,
  );
  return SOURCES_BY_PRECEDENCE.flatMap(source =>
    intents.filter(intent => intent.source === source),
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
