import { getUsageLevel, type Usage, type UsageLevel } from '@tabard/contract';
import { formatExactMegabytes, formatNumber } from '../../utils/formatNumber';
import type { IconName } from '../icons/Icon';
import type { StatusBadgeProps } from '../status/StatusBadge';

interface UsageSummary {
  /** Null without a limit. It can exceed 100. */
  percent: number | null;
  /** "85%", or the amount when no percentage applies. */
  headline: string;
  /** "850 MB of 1 GB" */
  description: string;
  /** The amount and the limit, for use without `headline`. */
  sentence: string;
  badge: StatusBadgeProps | null;
}

export interface NetworkUsage {
  title: string;
  icon: IconName;
  limitMb: number | null;
  /** Null while there is no figure. */
  summary: UsageSummary | null;
}

const LEVEL_BADGES: Record<UsageLevel, StatusBadgeProps | null> = {
  normal: null,
  warning: { label: 'Near limit', tone: 'warning' },
  limit_reached: { label: 'Limit reached', tone: 'danger' },
};

export function formatLimit(limitMb: number | null): string {
  if (limitMb === null) {
    return 'No limit';
  }
  return limitMb === 0
    ? 'Not allowed'
    : `${formatExactMegabytes(limitMb)} limit`;
}

export function summarizeUsage(
  usedMb: number,
  limitMb: number | null,
): UsageSummary {
  const badge = LEVEL_BADGES[getUsageLevel(usedMb, limitMb)];
  const usedAmount = formatExactMegabytes(usedMb);
  const amountSummary = {
    headline: usedAmount,
    description: 'used this period',
    badge,
  };
  if (limitMb === null) {
    return { ...amountSummary, percent: null, sentence: `${usedAmount} used.` };
  }
  if (limitMb === 0) {
    return {
      ...amountSummary,
      percent: usedMb > 0 ? 100 : 0,
      sentence: `${usedAmount} used, and none is allowed.`,
    };
  }
  // Rounded down, so that the figure never shows a threshold that is not reached.
  const percent = Math.floor((usedMb * 100) / limitMb);
  const description = `${usedAmount} of ${formatExactMegabytes(limitMb)}`;
  return {
    percent,
    headline: `${formatNumber(percent)}%`,
    description,
    sentence: `${description} used.`,
    badge,
  };
}

function buildNetworkFigures(
  usedMb: number | null,
  limitMb: number | null,
): Pick<NetworkUsage, 'limitMb' | 'summary'> {
  return {
    limitMb,
    summary: usedMb === null ? null : summarizeUsage(usedMb, limitMb),
  };
}

export function listNetworkUsage(
  usage: Usage,
): [home: NetworkUsage, roaming: NetworkUsage] {
  return [
    {
      title: 'Home data',
      icon: 'home-outline',
      ...buildNetworkFigures(usage.home_mb, usage.home_limit_mb),
    },
    {
      title: 'Roaming data',
      icon: 'airplane-outline',
      ...buildNetworkFigures(usage.roaming_mb, usage.roaming_limit_mb),
    },
  ];
}
