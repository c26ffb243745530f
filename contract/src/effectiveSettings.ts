import type { PolicySettings } from './policies';

type PolicyLimits = Pick<
  PolicySettings,
  | 'name'
  | 'passcode_required'
  | 'min_passcode_len'
  | 'home_limit_mb'
  | 'roaming_limit_mb'
  | 'period_start_day'
  | 'location_interval_min'
>;

interface EffectiveSetting {
  value: number;
  policyName: string;
}

/** A setting is null when no assigned policy sets it. */
export interface EffectiveSettings {
  minPasscodeLength: EffectiveSetting | null;
  homeLimitMb: EffectiveSetting | null;
  roamingLimitMb: EffectiveSetting | null;
  periodStartDay: EffectiveSetting | null;
  locationIntervalMin: EffectiveSetting | null;
}

function listSettingsAscending(
  policies: readonly PolicyLimits[],
  getValue: (policy: PolicyLimits) => number | null,
): EffectiveSetting[] {
  return policies
    .flatMap(policy => {
      const value = getValue(policy);
      return value === null ? [] : [{ value, policyName: policy.name }];
    })
    .sort((first, second) => first.value - second.value);
}

/** Selects the strictest value of each setting. `policies` must be in assignment order, oldest first. */
export function getEffectiveSettings(
  policies: readonly PolicyLimits[],
): EffectiveSettings {
  const passcodeLengths = listSettingsAscending(policies, policy =>
    policy.passcode_required ? policy.min_passcode_len : null,
  );
  const homeLimits = listSettingsAscending(
    policies,
    policy => policy.home_limit_mb,
  );
  const roamingLimits = listSettingsAscending(
    policies,
    policy => policy.roaming_limit_mb,
  );
  const locationIntervals = listSettingsAscending(
    policies,
    policy => policy.location_interval_min,
  );
  const periodPolicy = policies
    .filter(
      policy =>
        policy.home_limit_mb !== null || policy.roaming_limit_mb !== null,
    )
    .at(-1);

  return {
    minPasscodeLength: passcodeLengths.at(-1) ?? null,
    homeLimitMb: homeLimits[0] ?? null,
    roamingLimitMb: roamingLimits[0] ?? null,
    periodStartDay: periodPolicy
      ? { value: periodPolicy.period_start_day, policyName: periodPolicy.name }
      : null,
    locationIntervalMin: locationIntervals[0] ?? null,
  };
}
