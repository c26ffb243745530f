import {
  getEffectiveSettings,
  type AssignedPolicy,
  type Usage,
} from '@tabard/contract';

export const DEFAULT_PERIOD_START_DAY = 1;

interface UsageSettings extends Pick<
  Usage,
  'home_limit_mb' | 'roaming_limit_mb'
> {
  period_start_day: number;
}

/** `policies` must be in assignment order. Without a limit, a period is a calendar month. */
export function getUsageSettings(
  policies: readonly AssignedPolicy[],
): UsageSettings {
  const { periodStartDay, homeLimitMb, roamingLimitMb } =
    getEffectiveSettings(policies);
  return {
    period_start_day: periodStartDay?.value ?? DEFAULT_PERIOD_START_DAY,
    home_limit_mb: homeLimitMb?.value ?? null,
    roaming_limit_mb: roamingLimitMb?.value ?? null,
  };
}
