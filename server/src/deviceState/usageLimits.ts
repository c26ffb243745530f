import {
  getUsageLevel,
  type DeviceWarning,
  type EffectiveSettings,
} from '@tabard/contract';
import {
  DEFAULT_PERIOD_START_DAY,
  getStoredStartDay,
  type DeviceFacts,
  type DeviceRow,
  type SharedFacts,
  type UsageColumns,
  type UsagePeriod,
} from './facts';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

const NO_USAGE: UsageColumns = {
  home_mb: null,
  roaming_mb: null,
  usage_source: null,
  usage_recorded_at: null,
};

const LIMITS = [
  {
    totalColumn: 'home_mb',
    limitColumn: 'home_limit_mb',
    title: 'Home data limit reached',
  },
  {
    totalColumn: 'roaming_mb',
    limitColumn: 'roaming_limit_mb',
    title: 'Roaming data limit reached',
  },
] as const;

type UsageTotals = Pick<DeviceRow, 'home_mb' | 'roaming_mb'>;
type UsageLimits = Pick<DeviceRow, 'home_limit_mb' | 'roaming_limit_mb'>;

interface ReachedLimit {
  limitColumn: keyof UsageLimits;
  title: string;
  amountText: string;
  /** Use was under this limit when the device was last reconciled. */
  isNew: boolean;
}

export interface UsageState {
  period: UsagePeriod;
  /** The stored totals belong to a period that has ended. */
  hasPeriodEnded: boolean;
  totals: UsageColumns;
  limits: UsageLimits;
  reachedLimits: ReachedLimit[];
}

/** Whether a total moves across 80% or 100% of its limit, in either direction. */
export function isThresholdCrossed(
  device: UsageTotals & UsageLimits,
  newTotals: UsageTotals,
): boolean {
  return LIMITS.some(
    ({ totalColumn, limitColumn }) =>
      getUsageLevel(device[totalColumn], device[limitColumn]) !==
      getUsageLevel(newTotals[totalColumn], device[limitColumn]),
  );
}

/** A policy with another start day moves the period, but does not end it: the totals are kept. */
function getCurrentTotals(
  device: DeviceFacts,
  suppliedUsage: UsageColumns | null,
  { getUsagePeriod }: SharedFacts,
): Pick<UsageState, 'hasPeriodEnded' | 'totals'> {
  const { start_date, starts_at } = getUsagePeriod(
    device.org_id,
    getStoredStartDay(device),
  );
  const hasPeriodEnded =
    device.usage_period_start !== null &&
    device.usage_period_start < start_date;
  // Supplied totals can still be in the queue when their period ends.
  if (
    suppliedUsage?.usage_recorded_at &&
    new Date(suppliedUsage.usage_recorded_at) >= new Date(starts_at)
  ) {
    return { hasPeriodEnded, totals: suppliedUsage };
  }
  return { hasPeriodEnded, totals: hasPeriodEnded ? NO_USAGE : device.usage };
}

export function getUsageState(
  device: DeviceFacts,
  settings: EffectiveSettings,
  suppliedUsage: UsageColumns | null,
  sharedFacts: SharedFacts,
): UsageState {
  const { hasPeriodEnded, totals } = getCurrentTotals(
    device,
    suppliedUsage,
    sharedFacts,
  );
  const limits = {
    home_limit_mb: settings.homeLimitMb?.value ?? null,
    roaming_limit_mb: settings.roamingLimitMb?.value ?? null,
  };
  const reachedLimits = LIMITS.flatMap(
    ({ totalColumn, limitColumn, title }) => {
      const usedMb = totals[totalColumn];
      const limitMb = limits[limitColumn];
      if (
        usedMb === null ||
        limitMb === null ||
        getUsageLevel(usedMb, limitMb) !== 'limit_reached'
      ) {
        return [];
      }
      return {
        limitColumn,
        title,
        amountText: `${NUMBER_FORMAT.format(usedMb)} MB of ${NUMBER_FORMAT.format(limitMb)} MB`,
        isNew: hasPeriodEnded || !device.reached_limits.includes(limitColumn),
      };
    },
  );
  const startDay = settings.periodStartDay?.value ?? DEFAULT_PERIOD_START_DAY;
  const period = sharedFacts.getUsagePeriod(device.org_id, startDay);
  return { period, hasPeriodEnded, totals, limits, reachedLimits };
}

export function describeReachedLimit({
  title,
  amountText,
}: ReachedLimit): DeviceWarning {
  return {
    code: 'limit_reached',
    message: `${title}: ${amountText}`,
    remediation:
      "Ask the user to stay on Wi-Fi until the period ends, or raise the policy's limit.",
  };
}
