import { getUsageLevel, type UsageLevel } from '@tabard/contract';
import { formatExactMegabytes, formatNumber } from '../../utils/formatNumber';
import type { StatusBadgeProps } from '../status/StatusBadge';

interface UsageSummary {
  /** Null without a limit. It can exceed 100. */
  percent: number | null;
  /** "85%", or the amount when no percentage applies. */
  headline: string;
  /** "850 MB of 1 GB" */
  description: string;
  badge: StatusBadgeProps | null;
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
  const amountSummary = {
    headline: formatExactMegabytes(usedMb),
    description: 'used this period',
    badge,
  };
  if (limitMb === null) {
    return { ...amountSummary, percent: null };
  }
  if (limitMb === 0) {
    return { ...amountSummary, percent: usedMb > 0 ? 100 : 0 };
  }
  // Rounded down, so that the figure never shows a threshold that is not reached.
  const percent = Math.floor((usedMb * 100) / limitMb);
  return {
    percent,
    headline: `${formatNumber(percent)}%`,
    description: `${formatExactMegabytes(usedMb)} of ${formatExactMegabytes(limitMb)}`,
    badge,
  };
}
